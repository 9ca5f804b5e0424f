// Draws the app icon and the splash image as SVG and renders them to assets/images. Run with `npm run icons`.
import path from 'node:path';

import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const CANVAS_SIZE_PX = 1024;

/** A null `house` and null `dots` are cut out of the front print instead of being painted on it. */
type Palette = {
  backPrint: string;
  frontPrint: string;
  house: string | null;
  dots: [string, string, string] | null;
};

type IconImage = { fileName: string; palette: Palette; scale: number; background?: string };

const INK = '#171A1F';
const PAPER = '#F6F5F1';
const ON_DARK: Palette = {
  backPrint: '#4FD1B0',
  frontPrint: PAPER,
  house: INK,
  dots: ['#0B7460', '#2B55C8', '#A8480B'],
};
const ON_LIGHT: Palette = {
  backPrint: '#0B7460',
  frontPrint: INK,
  house: PAPER,
  dots: ['#4FD1B0', '#8FB0FF', '#F5A868'],
};
const GRAYSCALE: Palette = { backPrint: '#8C8C8C', frontPrint: '#FFFFFF', house: null, dots: null };
const MONOCHROME: Palette = { ...GRAYSCALE, backPrint: '#FFFFFF' };

// Android masks an adaptive icon to a circle of 66/108 of the canvas.
const ADAPTIVE_SCALE = 0.68;

const ICON_IMAGES: IconImage[] = [
  { fileName: 'icon.png', palette: ON_DARK, scale: 1, background: INK },
  { fileName: 'icon-dark.png', palette: ON_DARK, scale: 1 },
  { fileName: 'icon-tinted.png', palette: GRAYSCALE, scale: 1, background: '#000000' },
  { fileName: 'adaptive-icon-foreground.png', palette: ON_DARK, scale: ADAPTIVE_SCALE },
  { fileName: 'adaptive-icon-monochrome.png', palette: MONOCHROME, scale: ADAPTIVE_SCALE },
  { fileName: 'splash.png', palette: ON_LIGHT, scale: 1 },
  { fileName: 'splash-dark.png', palette: ON_DARK, scale: 1 },
];

const PRINT_SHAPE = 'x="-235" y="-285" width="470" height="570" rx="72"';
const BACK_PRINT_TRANSFORM = 'translate(-62 -22) rotate(-12)';
const FRONT_PRINT_TRANSFORM = 'translate(66 26) rotate(5)';

/** Two photo prints. The front one shows a house above one dot per time point. The origin is the canvas center. */
function drawIcon({ palette, scale }: IconImage): string {
  const offsetPx = CANVAS_SIZE_PX / 2;
  const canvas = `x="${-offsetPx}" y="${-offsetPx}" width="${CANVAS_SIZE_PX}" height="${CANVAS_SIZE_PX}"`;
  const { backPrint, frontPrint, house, dots } = palette;
  const frontPrintContent =
    house === null || dots === null
      ? `<rect ${PRINT_SHAPE} fill="${frontPrint}" mask="url(#cutout)"/>`
      : `<rect ${PRINT_SHAPE} fill="${frontPrint}"/>${drawHouse(house)}${drawDots(dots)}`;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-offsetPx} ${-offsetPx} ${CANVAS_SIZE_PX} ${CANVAS_SIZE_PX}">
    <mask id="gap" maskUnits="userSpaceOnUse" ${canvas}>
      <rect ${canvas} fill="white"/>
      <rect ${PRINT_SHAPE} transform="${FRONT_PRINT_TRANSFORM}" stroke="black" stroke-width="48"/>
    </mask>
    <mask id="cutout" maskUnits="userSpaceOnUse" ${canvas}>
      <rect ${canvas} fill="white"/>${drawHouse('black')}${drawDots(['black', 'black', 'black'])}
    </mask>
    <g transform="scale(${scale})">
      <g mask="url(#gap)"><rect ${PRINT_SHAPE} transform="${BACK_PRINT_TRANSFORM}" fill="${backPrint}"/></g>
      <g transform="${FRONT_PRINT_TRANSFORM}">${frontPrintContent}</g>
    </g>
  </svg>`;
}

function drawHouse(color: string): string {
  return `<path d="M0 -196 L134 -84 V78 H58 V-18 H-58 V78 H-134 V-84 Z"
    fill="${color}" stroke="${color}" stroke-width="36" stroke-linejoin="round"/>`;
}

function drawDots(colors: string[]): string {
  return colors
    .map((color, index) => `<circle cx="${(index - 1) * 104}" cy="186" r="36" fill="${color}"/>`)
    .join('');
}

async function renderIcon(iconImage: IconImage): Promise<void> {
  const { fileName, background } = iconImage;
  const image = sharp(Buffer.from(drawIcon(iconImage)));
  // The App Store rejects an icon with an alpha channel, which `flatten` removes.
  if (background !== undefined) image.flatten({ background });
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

void Promise.all(ICON_IMAGES.map(renderIcon));
