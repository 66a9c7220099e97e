import { PassThrough, type Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { FileStore } from '../media/FileStore';
import type { ExportedCase } from './ExportedCase';
import { writeGeoJson } from './maps/geoJson';
import { writeKml } from './maps/kml';
import { placesOf } from './maps/places';
import { writeReport } from './report/writeReport';

/** Opens one evidence file at a time, as the ZIP is read. Destroying `content` closes it. */
export async function zipCase(files: FileStore, exported: ExportedCase) {
  const zip = new ZipFile();
  const content = zip.outputStream.pipe(new PassThrough());
  const fail = (error: Error) => content.destroy(error);
  let openFile: Readable | undefined;
  zip.on('error', fail);
  content.on('close', () => openFile?.destroy());

  // Only without compression is the size known before the first byte is sent.
  const options = { compress: false, mtime: exported.exportedAt };
  const places = placesOf(exported);
  zip.addBuffer(Buffer.from(writeReport(exported)), 'report.html', options);
  zip.addBuffer(Buffer.from(writeGeoJson(exported.title, places)), 'case.geojson', options);
  zip.addBuffer(Buffer.from(writeKml(exported.title, places)), 'case.kml', options);

  for (const file of exported.evidence.flatMap(evidence => evidence.file ?? [])) {
    zip.addReadStreamLazy(file.pathInZip, { ...options, size: file.sizeBytes }, provide => {
      if (!content.destroyed) {
        openFile = files.read(file.pathInStore).on('error', fail);
        provide(null, openFile);
      }
    });
  }

  // yazl's types leave out the size that it passes, so the parameter has to be optional.
  const sizeBytes = await new Promise<number | undefined>(resolve =>
    zip.end(undefined, (size?: number) => resolve(size)),
  );
  return { sizeBytes, content };
}
