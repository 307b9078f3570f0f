// Draws the icons, the splash logo and the widget's preview from the same rings that the app draws.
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

const bar = (x: number, y: number, length: number, color: string, thickness = 20): string =>
  `<path d="M${x} ${y}h${length}" stroke="${color}" stroke-width="${thickness}"/>`;

const PREVIEW_TASKS = [
  ['blue', 300],
  ['blue', 220],
  ['green', 270],
  ['green', 170],
  ['orange', 250],
  ['pink', 310],
  ['yellow', 190],
] as const;

/** Bars stand for words, so the picture needs no font and suits every date. */
const widgetPreview = (height: number): string => {
  const { background, text, quiet, accent, goals } = DARK_THEME;
  const rows = PREVIEW_TASKS.map(([color, length], index) => {
    const [x, y] = [56 + Math.floor(index / 4) * 480, 168 + (index % 4) * 88];
    const box = `<rect x="${x}" y="${y - 24}" width="48" height="48" rx="14" stroke="${goals[color].ring}" stroke-width="6"/>`;
    return box + bar(x + 88, y, length, quiet);
  });
  const card = `<rect width="${CANVAS}" height="${height}" rx="66" fill="${background}"/>`;
  return card + bar(68, 76, 220, text, 28) + bar(760, 76, 196, accent.text, 24) + rows.join('');
};

const ARTWORK: [file: string, drawing: string, pixels?: number, height?: number][] = [
  ['assets/icon.png', ground() + rings(0.72), 1024],
  ['assets/adaptive-icon.png', rings(0.5), 1024],
  ['assets/monochrome-icon.png', rings(0.5, FIXED_COLORS.onFill), 1024],
  ['assets/splash-logo.png', rings(1), 1024],
  ['assets/shortcut-new-task.png', PLUS, 512],
  ['assets/notification-icon.png', rings(0.92, FIXED_COLORS.onFill), 96],
  ['assets/widget-preview.png', widgetPreview(CANVAS / 2), 768, CANVAS / 2],
  ['public/icons/emblem.svg', rings(1)],
  ['public/icons/favicon.svg', ground(230) + rings(0.84)],
  ['public/icons/icon-192.png', ground(230) + rings(0.76), 192],
  ['public/icons/icon-512.png', ground(230) + rings(0.76), 512],
  ['public/icons/maskable-512.png', ground() + rings(0.64), 512],
];

void Promise.all(
  ARTWORK.map(async ([file, drawing, pixels, height = CANVAS]) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS} ${height}" fill="none" stroke-linecap="round">${drawing}</svg>\n`;
    await mkdir(dirname(file), { recursive: true });
    await (pixels ? sharp(Buffer.from(svg)).resize(pixels).toFile(file) : writeFile(file, svg));
  }),
);
