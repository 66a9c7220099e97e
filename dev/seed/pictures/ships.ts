/** Side views in `currentColor`, about 600 long, with the bow right and the waterline at y = 0. */
export interface Ship {
  body: string;
  sails: string;
}

function solid(path: string): string {
  return `<path d="${path}" fill="currentColor"/>`;
}

function lines(path: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="currentColor" stroke-width="${width}" stroke-linecap="round"/>`;
}

function windows(path: string, size: number): string {
  return `<path d="${path}" fill="none" stroke="#fff" opacity="0.3" stroke-width="${size}" stroke-dasharray="${size} ${size * 2.5}"/>`;
}

function mast(x: number, height: number): string {
  const shrouds = [-44, -30, -16, 22].map(foot => `M${x} ${-height * 0.72} L${x + foot} -30`);
  return lines(`M${x} 0 V${-height}`, 7) + lines(shrouds.join(' '), 1.5);
}

function squareSail(x: number, top: number, width: number, drop: number): Ship {
  const left = x - width / 2;
  return {
    body: lines(`M${left - 8} ${top} h${width + 16}`, 5),
    sails: `M${left} ${top + 3} h${width} q30 ${drop / 2} 10 ${drop} q${-width / 2} -24 ${-width - 10} 0 q18 ${-drop / 2} 0 ${-drop}Z`,
  };
}

function funnel(x: number, foot: number): string {
  return solid(`M${x} ${foot} l-9 -76 h32 l9 76Z`);
}

function ship(parts: string[], rig: Ship[] = []): Ship {
  return {
    body: [...parts, ...rig.map(part => part.body)].join(''),
    sails: rig.map(part => part.sails).join(' '),
  };
}

export const ships = {
  galleon: ship(
    [
      solid(
        'M-275 -150 l85 14 v30 l75 10 v34 Q20 -46 140 -62 v-36 l80 -8 -4 44 80 -14 -82 50 Q195 40 130 50 H-215 Q-250 -30 -275 -150Z',
      ),
      windows('M-200 -34 Q0 -8 180 -34', 12),
      windows('M-246 -112 l48 8 M-234 -78 l104 12', 8),
      mast(-165, 310) + mast(-10, 430) + mast(155, 360),
      lines('M200 -85 L335 -165', 6),
      lines('M335 -165 L155 -345 L-10 -410 L-165 -300 L-272 -150', 1.5),
      solid('M-10 -432 q35 -8 78 10 q-40 2 -78 14Z'),
    ],
    [
      squareSail(-10, -375, 104, 96),
      squareSail(-10, -268, 156, 150),
      squareSail(155, -318, 80, 74),
      squareSail(155, -234, 116, 108),
      { body: lines('M-255 -315 L-105 -140', 5), sails: 'M-255 -310 L-112 -138 L-236 -160Z' },
    ],
  ),
  barquentine: ship(
    [
      solid('M-280 -62 Q0 -36 265 -72 Q240 20 200 50 H-230 V0 Q-272 -14 -280 -62Z'),
      solid('M-205 -45 v-34 h150 v34Z M50 -45 v-32 h60 v32Z') + funnel(-108, -70),
      windows('M-210 -26 Q0 -16 210 -34', 7),
      mast(-160, 350) + mast(0, 400) + mast(150, 390),
      lines('M245 -66 L345 -104', 6),
      lines('M345 -104 L150 -375 L0 -390 L-160 -340 L-278 -62', 1.5),
    ],
    [
      squareSail(150, -348, 72, 62),
      squareSail(150, -278, 100, 76),
      squareSail(150, -194, 128, 96),
      { body: lines('M0 -260 l-84 -56', 5), sails: 'M-6 -258 l-78 -52 q-4 90 -22 154 l100 44Z' },
      {
        body: lines('M-160 -230 l-76 -52', 5),
        sails: 'M-166 -228 l-70 -48 q-12 100 -46 176 h116Z',
      },
    ],
  ),
  ancient: ship(
    [
      solid('M-250 -95 Q-190 -42 0 -42 T245 -105 l16 4 Q225 45 90 50 H-100 Q-235 40 -250 -95Z'),
      lines('M-238 -70 C-275 -140 -255 -190 -218 -172', 15),
      lines('M-180 -100 L-255 40', 9),
      windows('M-170 -22 Q0 0 180 -26', 7),
      mast(0, 350),
      lines('M-240 -90 L0 -340 L250 -102 M-150 -298 L0 -345 L150 -298', 1.5),
    ],
    [squareSail(0, -298, 290, 200)],
  ),
  liner: ship([
    solid('M-335 -56 H230 l105 -12 -14 113 H-295 V-8 Q-332 -20 -335 -56Z'),
    solid('M-235 -54 v-26 h22 v-22 h410 v22 h18 v26Z'),
    ...[-160, -70, 20, 110].map(x => funnel(x, -100)),
    windows('M-200 -90 H190 M-222 -68 H205 M-300 -38 H305 M-280 -20 H295', 5),
    lines('M-268 -56 l-14 -180 M262 -56 l-14 -195', 5),
    lines('M-333 -56 L-282 -232 L248 -247 L333 -68', 1.2),
  ]),
  steamer: ship([
    solid('M-305 -72 h105 v22 H205 v-22 l100 -10 -22 130 H-262 V-8 Q-302 -24 -305 -72Z'),
    solid('M-100 -48 v-48 h130 v-36 h58 v36 h12 v48Z') + funnel(-34, -94),
    windows('M40 -117 H84 M-86 -76 H92 M-255 -28 H265', 8),
    mast(-170, 250) + mast(175, 270),
    lines('M-170 -66 l62 -92 M175 -66 l-66 -100', 4),
    lines('M-302 -72 L-170 -245 L175 -265 L303 -82', 1.2),
  ]),
  warship: ship([
    solid('M-335 -34 H150 L340 -56 L300 45 H-300Z'),
    solid('M-135 -32 v-44 H25 v-64 h14 v-42 h34 v42 h20 v58 h32 v50Z') + funnel(-42, -72),
    solid(
      'M-255 -32 l8 -28 h50 v28Z M-190 -32 l8 -48 h44 v48Z M130 -32 v-54 h44 l10 54Z M195 -36 v-30 h46 l10 30Z',
    ),
    lines('M-245 -50 l-58 -8 M-180 -70 l-58 -10 M170 -76 l62 -12 M240 -58 l58 -14', 6),
    lines('M55 -180 v-76 M30 -222 h50 M-95 -76 v-160 M-120 -196 h50', 4),
    windows('M34 -124 H88 M-120 -56 H115 M-280 -16 H285', 5),
  ]),
  submarine: ship([
    solid('M-325 -4 Q-200 -32 0 -34 L320 -46 Q310 30 220 45 H-150 Q-270 34 -325 -4Z'),
    solid('M-70 -30 l8 -40 h32 v-34 h74 l12 74Z'),
    lines('M8 -104 v-62 h12 M-10 -104 v-38 M115 -36 v-26 l44 -10', 5),
    lines('M-290 -12 L-30 -100 M44 -100 L312 -46', 1.2),
    windows('M-190 -14 L260 -26', 6),
  ]),
};
