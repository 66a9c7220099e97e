import { ColorUtils, Document, NodeIO, type vec4 } from '@gltf-transform/core';
import { deck, planking } from './hull';
import { cabin, pole, yard } from './shapes';

const [FORE, MAIN, MIZZEN] = [11, 0, -12];

// A barquentine: yards across the foremast, and a boom and gaff on each of the other two.
const spars = [
  pole([FORE, 4], [FORE, 28], 0.26),
  pole([MAIN, 4], [MAIN, 29], 0.26),
  pole([MIZZEN, 4], [MIZZEN, 26], 0.24),
  pole([19, 6.2], [29, 8.8], 0.22),
  yard(FORE, 12, 15),
  yard(FORE, 16.5, 13),
  yard(FORE, 20.5, 11),
  yard(FORE, 24.5, 8),
  pole([MAIN, 8.5], [MAIN - 6, 8.8], 0.15),
  pole([MAIN, 18], [MAIN - 7, 22], 0.13),
  pole([MIZZEN, 8.5], [MIZZEN - 10, 9], 0.15),
  pole([MIZZEN, 17], [MIZZEN - 6.5, 21], 0.13),
];

const stays = [
  pole([29, 8.8], [FORE, 27], 0.05),
  pole([25, 7.8], [FORE, 21], 0.05),
  pole([FORE, 27], [MAIN, 28], 0.05),
  pole([FORE, 8], [MAIN, 19], 0.05),
  pole([MAIN, 28], [MIZZEN, 25], 0.05),
  pole([MAIN, 28], [MAIN - 7, 22], 0.05),
  pole([MIZZEN, 25], [MIZZEN - 6.5, 21], 0.05),
  pole([MIZZEN - 6.5, 21], [MIZZEN - 10, 9], 0.05),
];

const cabins = [cabin([-10, 4.8], [13, 2.5, 4.4]), cabin([5.5, 4.8], [5, 2.1, 3.4])];

const parts = [
  { name: 'Bottom', colour: 0x8a3324, shapes: [planking(0, 0.5)] },
  { name: 'Topsides', colour: 0x2b3038, shapes: [planking(0.5, 0.95)] },
  { name: 'Rail and cabins', colour: 0xf2efe6, shapes: [planking(0.95, 1), ...cabins] },
  { name: 'Deck', colour: 0xc2a071, shapes: [deck(0.87)] },
  { name: 'Funnel', colour: 0xd9b36a, shapes: [pole([-7.5, 7], [-7.8, 12], 0.75)] },
  { name: 'Spars', colour: 0xa9743f, shapes: spars },
  { name: 'Stays', colour: 0x8c8578, shapes: stays },
];

/** Gives a GLB file. */
export function buildEnduranceModel(): Promise<Uint8Array> {
  const model = new Document();
  const buffer = model.createBuffer();
  const mesh = model.createMesh();

  for (const { name, colour, shapes } of parts) {
    const corners = model
      .createAccessor(name, buffer)
      .setType('VEC3')
      .setArray(new Float32Array(shapes.flat(2)));
    const paint = model
      .createMaterial(name)
      .setBaseColorFactor(ColorUtils.hexToFactor<vec4>(colour, [0, 0, 0, 1]))
      .setMetallicFactor(0)
      .setRoughnessFactor(0.8)
      .setDoubleSided(true);
    mesh.addPrimitive(model.createPrimitive().setAttribute('POSITION', corners).setMaterial(paint));
  }

  const scene = model.createScene().addChild(model.createNode('Endurance').setMesh(mesh));
  model.getRoot().setDefaultScene(scene);
  return new NodeIO().writeBinary(model);
}
