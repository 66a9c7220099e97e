import { backdrop, HEIGHT, repeat, swellPath, WIDTH, type Random } from './drawing';
import type { Ship } from './ships';

export const skies = {
  noon: { top: '#3d9be0', horizon: '#dff3fb', sea: '#1672b8', ship: '#1b2c45', sail: '#fffaf0' },
  dawn: { top: '#7fa6d6', horizon: '#ffd9b0', sea: '#3a7fa0', ship: '#26304a', sail: '#fff6e6' },
  dusk: { top: '#45407f', horizon: '#ffa05e', sea: '#35467f', ship: '#1c1733', sail: '#ffe2bd' },
  night: { top: '#0b1a40', horizon: '#4775ad', sea: '#16386b', ship: '#07122b', sail: '#c3d3ec' },
};

type Sky = (typeof skies)[keyof typeof skies];

const HORIZON = 550;

function sunOrMoon(x: number, y: number): string {
  return repeat(4, ring => {
    return `<circle cx="${x}" cy="${y}" r="${48 + ring * ring * 14}" fill="#fff8e1" opacity="${ring === 0 ? 0.95 : 0.09}"/>`;
  });
}

function clouds(random: Random): string {
  return repeat(5, index => {
    const place = `translate(${index * 250 + random(-80, 40)} ${random(90, 360)}) scale(${random(0.6, 1.3)})`;
    return `<path d="M0 0 q14 -28 50 -22 q26 -44 78 -14 q44 -10 58 18 q30 0 40 18Z" transform="${place}" fill="#fff" opacity="${random(0.12, 0.35)}"/>`;
  });
}

function glitter(x: number, random: Random): string {
  return repeat(9, row => {
    const width = random(40, 110) + row * 10;
    return `<rect x="${x - width / 2 + random(-20, 20)}" y="${HORIZON + 6 + row * 9}" width="${width}" height="3" rx="1.5" fill="#fff8e1" opacity="0.45"/>`;
  });
}

function waves(sky: Sky, random: Random): string {
  return repeat(4, row => {
    const swell = { level: 636 + row * 42, length: 70 + row * 35, height: 12 + row * 6 };
    const path = swellPath(swell, random);
    return `
      <path d="${path}" fill="${sky.sea}" stroke="#fff" stroke-opacity="0.25" stroke-width="4"/>
      <path d="${path}" fill="${sky.ship}" opacity="${0.12 + row * 0.15}"/>`;
  });
}

export function drawAfloat(ship: Ship, sky: Sky, random: Random): string {
  const sunX = random(900, 1060);
  return `
    ${backdrop(sky.top, sky.horizon)}
    ${sunOrMoon(sunX, random(150, 380))}
    ${clouds(random)}
    <rect y="${HORIZON}" width="${WIDTH}" height="${HEIGHT - HORIZON}" fill="${sky.sea}"/>
    ${glitter(sunX, random)}
    <g color="${sky.ship}" transform="translate(585 622) rotate(${random(-2, 1)}) scale(1.1)">
      ${ship.body}
      <path d="${ship.sails}" fill="${sky.sail}" stroke="currentColor" stroke-opacity="0.3" stroke-width="1.5"/>
    </g>
    ${waves(sky, random)}`;
}
