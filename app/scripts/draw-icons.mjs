// Redraws assets/ from the theme: a map pin that is also a speech bubble, standing in a heat ring.
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';
import { APP_DIR } from './expo.mjs';

const { themes } = createRequire(import.meta.url)('../constants/theme.js');
const WHITE = ['#FFFFFF', '#FFFFFF'];

const gradient = (id, colors, line) =>
  `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" ${line}>${colors
    .map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`)
    .join('')}</linearGradient>`;

const hole = (x) => `M${x - 5},-13a5,5 0 1 0 10,0a5,5 0 1 0 -10,0Z`;

/** The mark is 100 units across at `scale` 1, on a canvas of 100. */
const drawing = ({ ink, ground, scale }) => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="1024" height="1024">
    ${gradient('ink', ink, 'x1="-30" y1="-45" x2="30" y2="40"')}
    ${ground ? `${gradient('ground', ground, 'x1="0" y1="-50" x2="0" y2="50"')}<rect x="-50" y="-50" width="100" height="100" fill="url(#ground)"/>` : ''}
    <g transform="scale(${scale})" fill="url(#ink)">
      <ellipse cy="35" rx="42" ry="12" opacity="0.2"/>
      <ellipse cy="35" rx="24" ry="6.8" opacity="0.35"/>
      <path fill-rule="evenodd" d="M0,35C-9,24 -33,9 -33,-13a33,33 0 0 1 66,0C33,9 9,24 0,35Z${[-15, 0, 15].map(hole).join('')}"/>
    </g>
  </svg>`;

const neon = themes.dark.gradients.accent;
const ASSETS = {
  icon: { size: 1024, ink: neon, ground: themes.dark.gradients.hero, scale: 0.74 },
  // Android masks these two, and the splash, to a circle of two thirds.
  'adaptive-icon': { size: 432, ink: neon, scale: 0.5 },
  'monochrome-icon': { size: 432, ink: WHITE, scale: 0.5 },
  'splash-dark': { size: 800, ink: neon, scale: 0.7 },
  'splash-light': { size: 800, ink: [themes.light.colors.accent, themes.light.colors.accentText], scale: 0.7 },
  'notification-icon': { size: 96, ink: WHITE, scale: 0.95 },
};

for (const [name, { size, ...parts }] of Object.entries(ASSETS)) {
  await sharp(Buffer.from(drawing(parts)))
    .resize(size)
    .png({ compressionLevel: 9 })
    .toFile(path.join(APP_DIR, 'assets', `${name}.png`));
}
