import type { CaseContents } from '@lagan/domain/cases/CaseContents';
import { newestFirst } from '@lagan/domain/cases/times';
import type { Position } from '@lagan/domain/positions';
import type { Camera } from '../../device/MapView';
import { openingCamera } from '../../map/openingCamera';
import { cameraAround, cameraShowing } from '../../services/pins/cameras';
import type { IndexedPage } from '../../services/pins/indexedPage';
import { noFilter } from '../../services/pins/mapFilter';
import type { PinQuery } from '../../services/pins/pinQueries';
import { wholeWorld, type Frame } from '../../services/pins/world';

// What a small phone has left between the controls and the card, less room to tap around it.
const SHAPE_FRAME: Frame = { width: 240, height: 240 };

export const cameraOnShape = (vertices: Position[]) => cameraAround(vertices, SHAPE_FRAME);

export function everyWreck(pages: IndexedPage[]): PinQuery {
  return { pages, filter: noFilter, area: wholeWorld };
}

interface Scene {
  vertices: Position[];
  contents: CaseContents | undefined;
  pages: IndexedPage[];
}

/** The shape so far, or else the case's newest zone, its dossier's wrecks, or all wrecks. */
export async function startingCamera({ vertices, contents, pages }: Scene): Promise<Camera> {
  if (vertices.length > 0) {
    return cameraOnShape(vertices);
  }
  const zones = newestFirst(contents?.allOf('zone') ?? []);
  if (zones.length > 0) {
    return cameraOnShape(zones[0].polygon);
  }
  const wrecks = everyWreck(pages);
  const dossierIds = new Set(contents?.allOf('dossier').map(({ recordId }) => Number(recordId)));
  const viewOfDossier = await cameraShowing({
    ...wrecks,
    where: (page, row) => dossierIds.has(page.id[row]),
  });
  return viewOfDossier ?? (await cameraShowing(wrecks)) ?? openingCamera;
}
