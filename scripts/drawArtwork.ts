// Draws the icons and the splash logo from the same rings that the app draws.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import sharp from 'sharp';

import { EMBLEM_RINGS } from '@Constants/emblem';
import { DARK_THEME, FIXED_COLORS } from '@Constants/theme';
import { arcPath, circlePath } from '@Utils/ringGeometry';

const CANVAS = 1024;

/** `share` is the emblem's part of the canvas's width. */
const rings = (share: number, oneColor?: string): string => {
  const size = CANVAS * share;
  const stroke = size * 0.115;
  return EMBLEM_RINGS.map(({ color, fraction }, index) => {
    const radius = Math.round((size - stroke) / 2 - index * stroke * 1.14);
    const shape = { x: CANVAS / 2, y: CANVAS / 2, radius, stroke };
    const pen = `stroke="${oneColor ?? DARK_THEME.goals[color].ring}" stroke-width="${Math.round(stroke)}"`;
    return `<path d="${circlePath(shape)}" ${pen} opacity=".22"/><path d="${arcPath(fraction, shape)}" ${pen}/>`;
  }).join('');
};

const ground = (cornerRadius = 0): string =>
  `<rect width="${CANVAS}" height="${CANVAS}" rx="${cornerRadius}" fill="${DARK_THEME.background}"/>`;

const PLUS = `<path d="M512 372v280M372 512h280" stroke="${FIXED_COLORS.onFill}" stroke-width="52"/>`;

const ARTWORK: [file: string, drawing: string, pixels?: number][] = [
  ['assets/icon.png', ground() + rings(0.72), 1024],
  ['assets/adaptive-icon.png', rings(0.5), 1024],
  ['assets/monochrome-icon.png', rings(0.5, FIXED_COLORS.onFill), 1024],
  ['assets/splash-logo.png', rings(1), 1024],
  ['assets/shortcut-new-task.png', PLUS, 512],
  ['public/icons/emblem.svg', rings(1)],
  ['public/icons/favicon.svg', ground(230) + rings(0.84)],
  ['public/icons/icon-192.png', ground(230) + rings(0.76), 192],
  ['public/icons/icon-512.png', ground(230) + rings(0.76), 512],
  ['public/icons/maskable-512.png', ground() + rings(0.64), 512],
];

void Promise.all(
  ARTWORK.map(async ([file, drawing, pixels]) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS} ${CANVAS}" fill="none" stroke-linecap="round">${drawing}</svg>\n`;
    await mkdir(dirname(file), { recursive: true });
    await (pixels ? sharp(Buffer.from(svg)).resize(pixels).toFile(file) : writeFile(file, svg));
  }),
);
