import type { ArchiveRecord } from '@lagan/domain/archive/record';
import type { ApiClient, RecordFacts } from './ApiClient';
import { expeditions } from './expeditions';
import { buildEnduranceModel } from './model/buildEnduranceModel';
import { galleries } from './pictures/galleries';
import { captionOf, renderPicture } from './pictures/Picture';
import { trades } from './trades';
import { wellKnownWrecks } from './wellKnownWrecks';

async function publishOnce(curator: ApiClient, facts: RecordFacts): Promise<ArchiveRecord> {
  const matches = await curator.search(facts.title);
  const existing = matches.find(record => record.title === facts.title);
  return existing === undefined ? curator.publish(facts) : curator.read(existing.id);
}

export function findByTitle<Found extends { title: string }>(
  records: Found[],
  title: string,
): Found {
  const found = records.find(record => record.title === title);
  if (found === undefined) {
    throw new Error(`The seed has no record titled "${title}".`);
  }
  return found;
}

async function publishRecords(curator: ApiClient): Promise<ArchiveRecord[]> {
  const records: ArchiveRecord[] = [];
  for (const wreck of wellKnownWrecks) {
    records.push(await publishOnce(curator, { ...wreck, type: 'wreck' }));
  }
  for (const { wreckTitle, ...expedition } of expeditions) {
    const wreckIds = [findByTitle(records, wreckTitle).id];
    records.push(await publishOnce(curator, { ...expedition, type: 'expedition', wreckIds }));
  }
  for (const { route: routeFacts, ...story } of trades) {
    const route = await publishOnce(curator, { ...routeFacts, type: 'route' });
    const trade = await publishOnce(curator, { ...story, type: 'trade', routeIds: [route.id] });
    records.push(route, trade);
  }
  return records;
}

async function uploadMissingPictures(curator: ApiClient, record: ArchiveRecord): Promise<void> {
  const pictures = galleries[record.title];
  for (let position = record.images.length; position < pictures.length; position++) {
    const picture = pictures[position];
    const bytes = await renderPicture(picture, `${record.title} ${position}`);
    await curator.upload({
      recordId: record.id,
      bytes,
      caption: captionOf(picture),
      credit: 'Illustration by Lagan',
      position,
    });
  }
}

/** Publishes the sample records with their media, leaving out whatever is there already. */
export async function seedArchive(curator: ApiClient): Promise<void> {
  const records = await publishRecords(curator);

  const illustrated = Object.keys(galleries).map(title => findByTitle(records, title));
  await Promise.all(illustrated.map(record => uploadMissingPictures(curator, record)));

  const endurance = findByTitle(records, 'Endurance');
  if (endurance.model === null) {
    await curator.upload({
      recordId: endurance.id,
      bytes: await buildEnduranceModel(),
      caption: 'A simplified model of the ship, not a scan of the wreck.',
    });
  }
}
