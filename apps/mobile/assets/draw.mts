// Redraws this folder's pictures: npx tsx apps/mobile/assets/draw.mts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { MARK } from '@callboard/contract/look';
import { colors } from '../src/theme';

const COLOURED = `
  <linearGradient id="glow" x2="1" y2="1">
    <stop stop-color="${colors['accent-soft']}"/><stop offset="1" stop-color="${colors.accent}"/>
  </linearGradient>
  <path d="${MARK.card}" fill="${colors.raised}" transform="rotate(13 24 5.5)"/>
  <g transform="rotate(-7 24 5.5)">
    <path d="${MARK.card}" fill="url(#glow)"/><path d="${MARK.sitter}" fill="${colors['on-accent']}"/>
  </g>
  <path d="${MARK.pin}" fill="${colors.ink}"/>`;
const SILHOUETTE = `<path d="${MARK.card}${MARK.sitter}" fill-rule="evenodd" fill="#fff"/>`;

function draw(shapes: string, pixels: number, margin: number) {
  const box = `${-margin - 1} ${-margin} ${48 + 2 * margin} ${48 + 2 * margin}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${box}">${shapes}</svg>`;
  return sharp(Buffer.from(svg));
}
const here = (name: string) => fileURLToPath(new URL(name, import.meta.url));

await draw(COLOURED, 1024, 12).flatten({ background: colors.bar }).toFile(here('icon.png'));
// Android crops an adaptive icon to its middle two thirds.
await draw(COLOURED, 1024, 28).toFile(here('mark.png'));
await draw(SILHOUETTE, 96, 2).toFile(here('notification.png'));
