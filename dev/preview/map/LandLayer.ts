import { geoMercator, geoPath } from 'd3-geo';
import { GridLayer, type Coords } from 'leaflet';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';
import atlasJson from 'world-atlas/land-50m.json?raw';
import { colors } from '../../../src/styles/colors';

const TILE_SIZE = 256;

const atlas: Topology = JSON.parse(atlasJson);
const worldInOneTile = geoMercator().fitSize([TILE_SIZE, TILE_SIZE], { type: 'Sphere' });
const land = new Path2D(geoPath(worldInOneTile)(feature(atlas, atlas.objects.land)) ?? '');

/** Draws Natural Earth's land as tiles, which Leaflet repeats across the 180th meridian. */
export class LandLayer extends GridLayer {
  protected createTile({ x, y, z }: Coords): HTMLElement {
    const tile = document.createElement('canvas');
    tile.width = TILE_SIZE * devicePixelRatio;
    tile.height = TILE_SIZE * devicePixelRatio;

    const context = tile.getContext('2d');
    if (context) {
      context.scale(devicePixelRatio, devicePixelRatio);
      context.translate(-x * TILE_SIZE, -y * TILE_SIZE);
      context.scale(2 ** z, 2 ** z);
      context.fillStyle = colors.land;
      context.fill(land);
    }
    return tile;
  }
}
