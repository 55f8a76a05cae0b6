import { EMBLEM } from '@/components/brand/emblemShapes';
import { SUN } from '@/theme/motifColours';
import { SCENE_PALETTES } from '@/theme/scenePalettes';

// SVG fragments on the emblem's grid. Sky and mountain run past it, for Android's wider canvas.

const { sky, far, near } = SCENE_PALETTES.afterglow;

function gradient(id: string, top: number, bottom: number, colours: readonly string[]): string {
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  const span = `gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="${top}" y2="${bottom}"`;
  return `<linearGradient id="${id}" ${span}>${stops.join('')}</linearGradient>`;
}

export const SKY = `
  ${gradient('sky', 0, 39, sky)}
  <rect x="-24" y="-24" width="96" height="96" fill="url(#sky)"/>`;

export const SUN_AND_MOUNTAIN = `
  <radialGradient id="halo">
    <stop offset="0.5" stop-color="${SUN.dusk}" stop-opacity="0.4"/>
    <stop offset="0.72" stop-color="${SUN.dusk}" stop-opacity="0.1"/>
    <stop offset="1" stop-color="${SUN.dusk}" stop-opacity="0"/>
  </radialGradient>
  ${gradient('sun', 11, 35, [SUN.disc, SUN.halo, sky[3]])}
  <circle cx="24" cy="23" r="22" fill="url(#halo)"/>
  <circle cx="24" cy="23" r="13" fill="url(#sun)"/>
  <path d="M-18.5 58.5L18.5 23.5 24.5 30.3 30 26 66 54V66H-18.5z" fill="${near}"/>
  <path d="M-18.5 58.5L18.5 23.5 15.8 31.5 17.4 35.5 12 48 6 66H-18.5zM24.5 30.3L30 26 28.6 31 29.3 35.7z" fill="${far}"/>`;

export function emblem(sunColour: string, ridgeColour = sunColour): string {
  return `
    <path d="${EMBLEM.sun}" fill="${sunColour}"/>
    <path d="${EMBLEM.ridge}" fill="none" stroke="${ridgeColour}"
      stroke-width="${EMBLEM.ridgeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function withRoundCorners(artwork: string): string {
  return `
    <clipPath id="tile"><rect width="${EMBLEM.grid}" height="${EMBLEM.grid}" rx="11"/></clipPath>
    <g clip-path="url(#tile)">${artwork}</g>`;
}
