import { backdrop, HEIGHT, repeat, swellPath, WIDTH, type Random } from './drawing';
import type { Ship } from './ships';

export const waters = {
  blue: { surface: '#5bc4f5', depths: '#1259ad', wreck: '#0a2850', bed: '#061a38' },
  lagoon: { surface: '#3fdad2', depths: '#0871a3', wreck: '#07344f', bed: '#052338' },
  green: { surface: '#63c4a0', depths: '#11605c', wreck: '#082f38', bed: '#051f27' },
  abyss: { surface: '#0a1c42', depths: '#24569a', wreck: '#06142e', bed: '#040c1f' },
};

type Water = (typeof waters)[keyof typeof waters];

const fadingLight = `
  <linearGradient id="light" x2="0" y2="1">
    <stop stop-color="#fff" stop-opacity="0.55"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
  </linearGradient>`;

function sunbeams(random: Random): string {
  return repeat(6, index => {
    const top = 250 + index * 130 + random(-40, 40);
    const foot = top * 1.9 - 620;
    return `<path d="M${top} 0 h${random(20, 70)} L${foot + 170} ${HEIGHT} H${foot}Z" fill="url(#light)" opacity="${random(0.15, 0.45)}"/>`;
  });
}

function shoal(colour: string, random: Random): string {
  const centre = random(200, 1000);
  return repeat(16, () => {
    const place = `translate(${centre + random(-170, 170)} ${random(70, 220)}) scale(${random(0.5, 1.1)})`;
    return `<path d="M0 0 q16 -12 34 0 q-18 12 -34 0 l-10 7 v-14Z" transform="${place}" fill="${colour}" opacity="0.4"/>`;
  });
}

function robotWithLamp(random: Random): string {
  return `
    <g transform="translate(${random(780, 880)} 130) rotate(20)">
      <path d="M-12 24 h24 L260 640 H-260Z" fill="url(#light)" opacity="0.7"/>
      <path d="M0 -24 Q-50 -120 -10 -260 M-46 26 h92 M-30 0 v26 M30 0 v26" fill="none" stroke="#9db4d6" stroke-width="3"/>
      <rect x="-44" y="-26" width="88" height="36" rx="10" fill="#ffb627"/>
      <circle cy="22" r="10" fill="#fff"/>
    </g>`;
}

function specks(random: Random): string {
  return repeat(70, () => {
    return `<circle cx="${random(0, WIDTH)}" cy="${random(0, HEIGHT)}" r="${random(1, 3)}" fill="#fff" opacity="${random(0.05, 0.3)}"/>`;
  });
}

function weeds(colour: string, random: Random): string {
  return repeat(14, index => {
    const x = index < 7 ? random(10, 190) : random(1010, 1190);
    const bend = random(35, 85);
    return `<path d="M${x} 760 q${random(-30, 30)} ${-bend / 2} 0 ${-bend} t0 ${-bend} t0 ${-bend}" fill="none" stroke="${colour}" stroke-width="${random(6, 12)}" stroke-linecap="round"/>`;
  });
}

export function drawUnderwater(ship: Ship, water: Water, random: Random): string {
  const isSunlit = water !== waters.abyss;
  return `
    ${backdrop(water.surface, water.depths)}
    ${fadingLight}
    <path d="${swellPath({ level: 590, length: 420, height: 70 }, random)}" fill="${water.wreck}" opacity="0.25"/>
    ${isSunlit ? sunbeams(random) + shoal(water.wreck, random) : robotWithLamp(random)}
    <g color="${water.wreck}" transform="translate(590 655) rotate(${random(-6, 6)}) scale(1.1)">${ship.body}</g>
    <path d="${swellPath({ level: 685, length: 380, height: 30 }, random)}" fill="${water.bed}"/>
    ${isSunlit ? weeds(water.bed, random) : ''}
    ${specks(random)}`;
}
