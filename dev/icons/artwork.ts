// SVG fragments for a view box of CONCHO_SIZE × CONCHO_SIZE.
import {
  CONCHO_BEAD_RING_RADIUS,
  CONCHO_BEZEL_RADIUS,
  CONCHO_CENTER,
  CONCHO_PETALS_PATH,
  CONCHO_RIM_PATH,
  CONCHO_SIZE,
  CONCHO_STONE_RADIUS,
} from '@/constants/concho-mark';
import { CONCHO_COLORS, HERO_GRADIENT, THEMES, type ColorScheme } from '@/constants/theme';

const BEAD_COUNT = 48;
const CENTER = `cx="${CONCHO_CENTER}" cy="${CONCHO_CENTER}"`;
const FULL_SIZE = `width="${CONCHO_SIZE}" height="${CONCHO_SIZE}"`;
const { highlight, shadow, engraving, stone } = CONCHO_COLORS.silver;

function scaleAroundCenter(scale: number, content: string): string {
  const offset = CONCHO_CENTER * (1 - scale);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}

function drawBeads(color: string): string {
  return `<circle ${CENTER} r="${CONCHO_BEAD_RING_RADIUS}" fill="none" stroke="${color}"
    stroke-width="1.7" stroke-linecap="round" pathLength="${BEAD_COUNT}" stroke-dasharray="0 1"/>`;
}

export function drawGlow(color: string): string {
  return `
    <radialGradient id="glow">
      <stop offset="0.35" stop-color="${color}" stop-opacity="0.8"/>
      <stop offset="0.7" stop-color="${color}" stop-opacity="0.22"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    <rect ${FULL_SIZE} fill="url(#glow)"/>`;
}

export function drawBackground(): string {
  const [start, middle, end] = HERO_GRADIENT;
  return `
    <linearGradient id="hero" x2="1" y2="1">
      <stop stop-color="${start}"/>
      <stop offset="0.6" stop-color="${middle}"/>
      <stop offset="1" stop-color="${end}"/>
    </linearGradient>
    <radialGradient id="light" cx="0.3" cy="0.1" r="0.8">
      <stop stop-color="${THEMES.light.colors.accent}" stop-opacity="0.85"/>
      <stop offset="1" stop-color="${THEMES.light.colors.accent}" stop-opacity="0"/>
    </radialGradient>
    <rect ${FULL_SIZE} fill="url(#hero)"/>
    <rect ${FULL_SIZE} fill="url(#light)"/>`;
}

/** Draws the silver concho with a bevelled rim, lit from the top left. */
export function drawMark(scale: number): string {
  const content = `
    <linearGradient id="metal" x1="0.15" y1="0.1" x2="0.85" y2="0.95">
      <stop offset="0.1" stop-color="${highlight}"/><stop offset="1" stop-color="${shadow}"/>
    </linearGradient>
    <linearGradient id="bevel" x1="0.15" y1="0.1" x2="0.85" y2="0.95">
      <stop stop-color="${highlight}"/><stop offset="1" stop-color="${engraving}"/>
    </linearGradient>
    <linearGradient id="recess" href="#bevel" x1="0.85" y1="0.95" x2="0.15" y2="0.1"/>
    <radialGradient id="stone" cx="0.35" cy="0.3" r="0.8">
      <stop stop-color="#9BF3F7"/>
      <stop offset="0.45" stop-color="${stone}"/>
      <stop offset="1" stop-color="${THEMES.light.colors.route}"/>
    </radialGradient>
    <path d="${CONCHO_RIM_PATH}" fill="url(#bevel)" stroke="${shadow}" stroke-width="0.4"
      style="filter: drop-shadow(0 2px 2.5px ${THEMES.dark.colors.background}73)"/>
    ${scaleAroundCenter(0.965, `<path d="${CONCHO_RIM_PATH}" fill="url(#metal)"/>`)}
    <circle ${CENTER} r="${CONCHO_BEAD_RING_RADIUS + 3.2}" fill="url(#metal)"
      stroke="url(#recess)" stroke-width="0.7"/>
    <g transform="translate(0.3 0.45)" opacity="0.75">
      ${drawBeads(highlight)}<path d="${CONCHO_PETALS_PATH}" fill="${highlight}"/>
    </g>
    ${drawBeads(engraving)}
    <path d="${CONCHO_PETALS_PATH}" fill="${engraving}"/>
    <circle ${CENTER} r="${CONCHO_BEZEL_RADIUS}" fill="url(#bevel)" stroke="${engraving}"
      stroke-width="0.7"/>
    <circle ${CENTER} r="${CONCHO_STONE_RADIUS}" fill="url(#stone)" stroke="${engraving}"
      stroke-width="0.8"/>
    <ellipse cx="45.6" cy="44.8" rx="3.6" ry="2.2" transform="rotate(-38 45.6 44.8)"
      fill="${highlight}" opacity="0.75"/>`;
  return scaleAroundCenter(scale, content);
}

/** Android tints themed and notification icons, and reads only their alpha channel. */
export function drawSilhouette(scale: number): string {
  const content = `
    <mask id="cutouts">
      <path d="${CONCHO_RIM_PATH}" fill="white"/>
      ${scaleAroundCenter(1.12, `<path d="${CONCHO_PETALS_PATH}" stroke="black" stroke-width="1.4" stroke-linejoin="round"/>`)}
      <circle ${CENTER} r="${CONCHO_STONE_RADIUS + 1}" fill="white" stroke="black" stroke-width="4.5"/>
    </mask>
    <rect ${FULL_SIZE} fill="white" mask="url(#cutouts)"/>`;
  return scaleAroundCenter(scale, content);
}

export function drawStartMarker(colorScheme: ColorScheme): string {
  const { route, background } = THEMES[colorScheme].colors;
  return `<circle ${CENTER} r="38" fill="${background}" stroke="${route}" stroke-width="19"/>`;
}

export function drawPositionMarker(colorScheme: ColorScheme): string {
  const { route } = THEMES[colorScheme].colors;
  return `
    <circle ${CENTER} r="${CONCHO_CENTER}" fill="${route}" opacity="0.2"/>
    <circle ${CENTER} r="20" fill="${route}" stroke="white" stroke-width="7"/>`;
}
