import { boxAround, insideTest } from '@lagan/domain/geometry/insideRing';
import type { Position } from '@lagan/domain/positions';

const TILES_EACH_WAY = 8;

type InsideTest = (position: Position) => boolean;

/** What lies on the box's edge, or just beyond it, belongs to the nearest tile. */
function tileAt(tilesFromEdge: number): number {
  return Math.min(Math.max(Math.floor(tilesFromEdge), 0), TILES_EACH_WAY - 1);
}

/**
 * Cuts a ring into tiles, so that each position is tested against a short piece of outline.
 * `endStep` is awaited after each cut.
 */
export async function tiledInsideTest(
  ring: Position[],
  endStep: () => Promise<void>,
): Promise<InsideTest> {
  const box = boxAround(ring);
  const width = (box.east - box.west) / TILES_EACH_WAY;
  const height = (box.north - box.south) / TILES_EACH_WAY;

  const tiles: InsideTest[] = [];
  for (let row = 0; row < TILES_EACH_WAY; row++) {
    for (let column = 0; column < TILES_EACH_WAY; column++) {
      const west = box.west + column * width;
      const south = box.south + row * height;
      tiles.push(insideTest(ring, { west, south, east: west + width, north: south + height }));
      await endStep();
    }
  }

  function isInsideItsTile(position: Position): boolean {
    const row = tileAt((position.lat - box.south) / height);
    const column = tileAt((position.lon - box.west) / width);
    return tiles[row * TILES_EACH_WAY + column](position);
  }

  return ({ lat, lon }) => {
    const westernmost = lon - 360 * Math.floor((lon - box.west) / 360);
    // A zone that spirals round the Earth passes a meridian more than once.
    for (let unwrapped = westernmost; unwrapped <= box.east; unwrapped += 360) {
      if (isInsideItsTile({ lat, lon: unwrapped })) {
        return true;
      }
    }
    return false;
  };
}
