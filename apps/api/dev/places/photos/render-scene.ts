import { createHash } from 'node:crypto';
import { icons as notoEmoji } from '@iconify-json/noto';
import sharp from 'sharp';
import type { Scene } from './scenes';

// All lengths are SVG user units. The illustrations stay within the central 2:1 crop.
const WIDTH = 800;
const HEIGHT = 600;
const TABLE_Y = 400;
const BOKEH_COUNT = 16;
const NOTO_SIZE = 128;

interface Placement {
  centerX: number;
  bottomY: number;
  size: number;
}

const LEFT_PLACEMENT: Placement = { centerX: 138, bottomY: 452, size: 180 };
const CENTER_PLACEMENT: Placement = { centerX: 400, bottomY: 468, size: 320 };
const RIGHT_PLACEMENT: Placement = { centerX: 662, bottomY: 452, size: 180 };

/** Returns a number from `min` to `max` that depends only on `key`. */
function hashToRange(key: string, min: number, max: number): number {
  const fraction = createHash('sha256').update(key).digest().readUInt16BE() / 0xffff;
  return min + fraction * (max - min);
}

function drawBokehCircle(seed: string): string {
  const x = hashToRange(`${seed}/x`, 0, WIDTH);
  const y = hashToRange(`${seed}/y`, 10, 270);
  const radius = hashToRange(`${seed}/radius`, 12, 52);
  const opacity = hashToRange(`${seed}/opacity`, 0.08, 0.28);
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="url(#bokeh)" opacity="${opacity}"/>`;
}

function drawIllustration(iconName: string, { centerX, bottomY, size }: Placement): string {
  const icon = notoEmoji.icons[iconName];
  if (!icon) {
    throw new Error(`iconName must be a Noto Emoji name, received "${iconName}"`);
  }
  return `
    <ellipse cx="${centerX}" cy="${bottomY - size * 0.04}" rx="${size * 0.56}" ry="${size * 0.09}"
      fill="url(#shadow)"/>
    <g transform="translate(${centerX - size / 2} ${bottomY - size}) scale(${size / NOTO_SIZE})">
      ${icon.body}
    </g>`;
}

function drawScene({ palette, illustrations, seed }: Scene): string {
  const bokehCircles = Array.from({ length: BOKEH_COUNT }, (_, circleIndex) =>
    drawBokehCircle(`${seed}/${circleIndex}`),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <defs>
      <linearGradient id="wall" x2="0" y2="1">
        <stop stop-color="${palette.wallTop}"/>
        <stop offset="1" stop-color="${palette.wallBottom}"/>
      </linearGradient>
      <linearGradient id="table-shade" x2="0" y2="1">
        <stop stop-opacity="0"/>
        <stop offset="1" stop-opacity="0.25"/>
      </linearGradient>
      <radialGradient id="bokeh">
        <stop offset="0.8" stop-color="white"/>
        <stop offset="1" stop-color="white" stop-opacity="0"/>
      </radialGradient>
      <radialGradient id="glow">
        <stop stop-color="white" stop-opacity="0.28"/>
        <stop offset="1" stop-color="white" stop-opacity="0"/>
      </radialGradient>
      <radialGradient id="shadow">
        <stop offset="0.6" stop-opacity="0.28"/>
        <stop offset="1" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <rect width="${WIDTH}" height="${TABLE_Y + 20}" fill="url(#wall)"/>
    <circle cx="${WIDTH / 2}" cy="${HEIGHT / 2}" r="${HEIGHT / 2}" fill="url(#glow)"/>
    ${bokehCircles.join('')}
    <g transform="translate(0 ${TABLE_Y})">
      <rect width="${WIDTH}" height="${HEIGHT - TABLE_Y}" fill="${palette.table}"/>
      <rect width="${WIDTH}" height="${HEIGHT - TABLE_Y}" fill="url(#table-shade)"/>
      <rect width="${WIDTH}" height="4" fill="white" opacity="0.15"/>
    </g>
    ${drawIllustration(illustrations.left, LEFT_PLACEMENT)}
    ${drawIllustration(illustrations.right, RIGHT_PLACEMENT)}
    ${drawIllustration(illustrations.center, CENTER_PLACEMENT)}
  </svg>`;
}

/** Resolves to a 4:3 JPEG. */
export function renderScene(scene: Scene, widthPx: number): Promise<Buffer> {
  const svg = Buffer.from(drawScene(scene));
  return sharp(svg).resize(widthPx).jpeg({ quality: 85 }).toBuffer();
}
