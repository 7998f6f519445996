// The concho mark as SVG paths in a square view box, shared by the app and its icons.

export const CONCHO_SIZE = 100;
export const CONCHO_CENTER = CONCHO_SIZE / 2;
export const CONCHO_BEAD_RING_RADIUS = 36;
export const CONCHO_BEZEL_RADIUS = 15;
export const CONCHO_STONE_RADIUS = 12.5;

const SCALLOP_COUNT = 16;
const SCALLOP_BASE_RADIUS = 43;
const SCALLOP_ARC_RADIUS = 8.7;
const PETAL_COUNT = 12;

function formatPoint(radius: number, turns: number): string {
  const angle = 2 * Math.PI * turns;
  const x = CONCHO_CENTER + radius * Math.sin(angle);
  const y = CONCHO_CENTER - radius * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function createRimPath(): string {
  const formatCusp = (index: number): string =>
    formatPoint(SCALLOP_BASE_RADIUS, (index + 0.5) / SCALLOP_COUNT);
  const arcs = Array.from(
    { length: SCALLOP_COUNT },
    (_, index) => `A${SCALLOP_ARC_RADIUS} ${SCALLOP_ARC_RADIUS} 0 0 1 ${formatCusp(index + 1)}`,
  );
  return `M${formatCusp(0)}${arcs.join('')}Z`;
}

function createPetalsPath(): string {
  return Array.from({ length: PETAL_COUNT }, (_, index) => {
    const turns = index / PETAL_COUNT;
    const base = formatPoint(18.5, turns);
    const tip = formatPoint(32, turns);
    return `M${base}Q${formatPoint(25.5, turns - 0.03)} ${tip}Q${formatPoint(25.5, turns + 0.03)} ${base}Z`;
  }).join('');
}

export const CONCHO_RIM_PATH = createRimPath();
export const CONCHO_PETALS_PATH = createPetalsPath();
