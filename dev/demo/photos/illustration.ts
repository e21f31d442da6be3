import { icons } from '@iconify-json/fluent-emoji-flat';
import type { Illustration } from './themes.ts';

const WIDTH = 960;
const HEIGHT = 640;
const ICON_GRID_SIZE = 32;

interface Placement {
  x: number;
  y: number;
  size: number;
  rotationDegrees: number;
}

// The subject stays inside the central square, since thumbnails crop to it.
const SUBJECT_PLACEMENT: Placement = { x: WIDTH / 2, y: HEIGHT / 2, size: 290, rotationDegrees: 0 };
const SURROUNDING_PLACEMENTS: Placement[] = [
  { x: 190, y: 185, size: 140, rotationDegrees: -16 },
  { x: 785, y: 450, size: 150, rotationDegrees: 12 },
  { x: 770, y: 170, size: 120, rotationDegrees: 18 },
  { x: 180, y: 460, size: 125, rotationDegrees: 10 },
];

function drawIcon(name: string, { x, y, size, rotationDegrees }: Placement): string {
  const icon = icons.icons[name];
  if (!icon) throw new Error(`name=${name} is not an icon of @iconify-json/fluent-emoji-flat`);
  const center = ICON_GRID_SIZE / 2;
  const transform = `translate(${x} ${y}) rotate(${rotationDegrees}) scale(${size / ICON_GRID_SIZE})`;
  return `<g transform="${transform} translate(${-center} ${-center})">${icon.body}</g>`;
}

/** Draws the app's motif, an eight-pointed star, as two squares. */
function drawStar(x: number, y: number, size: number): string {
  const square = `x="${x - size / 2}" y="${y - size / 2}" width="${size}" height="${size}" rx="${size / 24}"`;
  return `<rect ${square}/><rect ${square} transform="rotate(45 ${x} ${y})"/>`;
}

/** Returns an SVG image: the subject on a plate inside a star, among its ingredients. */
export function drawIllustration({ hue, icons: [subject, ...surrounding] }: Illustration): string {
  const { x, y } = SUBJECT_PLACEMENT;
  const surroundingIcons = SURROUNDING_PLACEMENTS.map((placement, index) =>
    drawIcon(surrounding[index] ?? subject, placement),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="hsl(${hue}, 52%, 78%)"/>
      <stop offset="1" stop-color="hsl(${hue - 8}, 40%, 58%)"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>
    <g fill="white" opacity="0.13">${drawStar(x, y, 620)}</g>
    <g fill="white" opacity="0.26">${drawStar(x, y, 420)}</g>
    <circle cx="${x}" cy="${y + 10}" r="205" fill="hsl(${hue}, 50%, 30%)" opacity="0.14"/>
    <circle cx="${x}" cy="${y}" r="205" fill="hsl(${hue}, 70%, 97%)"/>
    <circle cx="${x}" cy="${y}" r="186" fill="none" stroke="hsl(${hue}, 55%, 88%)" stroke-width="3"/>
    ${surroundingIcons.join('')}
    ${drawIcon(subject, SUBJECT_PLACEMENT)}
  </svg>`;
}
