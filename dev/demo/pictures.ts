import type { Size } from "@chalkline/common/photos/size";
import { createRandom, type Random } from "./random";

// Each scene fills a square of this size, with its defect near the center.
const SCENE_SIZE = 400;

const repeatShape = (
  count: number,
  drawShape: (index: number) => string,
): string =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join("");

const drawRect = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="1" fill="${fill}"/>`;

const drawLine = (
  d: string,
  stroke: string,
  width: number,
  opacity = 1,
): string =>
  `<path d="${d}" stroke="${stroke}" stroke-width="${width}" opacity="${opacity}" fill="none" stroke-linejoin="round"/>`;

const drawBlob = (
  { getNumber }: Random,
  radiusX: number,
  radiusY: number,
  attributes: string,
): string => {
  const points = repeatShape(32, (index) => {
    const scale = getNumber(0.82, 1.1);
    return `${200 + Math.cos((index * Math.PI) / 16) * radiusX * scale},${200 + Math.sin((index * Math.PI) / 16) * radiusY * scale} `;
  });
  return `<polygon points="${points}" ${attributes}/>`;
};

const drawCrack = ({ getNumber }: Random): string => {
  const d = `M130 60${repeatShape(28, (index) => `L${135 + index * 5 + getNumber(-7, 7)} ${70 + index * 10}`)}`;
  return drawLine(d, "#E7E5E4", 5, 0.4) + drawLine(d, "#1C1917", 2.4);
};

const drawConcrete = (): string =>
  drawRect(0, 0, SCENE_SIZE, SCENE_SIZE, "#A8A7A1") +
  drawLine("M80 0V400M320 0V400M0 110H400M0 310H400", "#787772", 1.2) +
  repeatShape(
    12,
    (index) =>
      `<circle cx="${40 + (index % 4) * 107}" cy="${75 + Math.floor(index / 4) * 130}" r="3.5" fill="#57534E"/>`,
  );

const drawBricks = ({ pickItem }: Random): string =>
  drawRect(0, 0, SCENE_SIZE, SCENE_SIZE, "#C4BBAE") +
  repeatShape(8 * 17, (index) => {
    const row = Math.floor(index / 8);
    return drawRect(
      (index % 8) * 62 - (row % 2) * 31,
      row * 24,
      58,
      20,
      pickItem(["#A5533A", "#B4603F", "#96492F", "#B96D4B", "#8F4B38"]),
    );
  });

const drawTiles = ({ pickItem }: Random): string =>
  drawRect(0, 0, SCENE_SIZE, SCENE_SIZE, "#8B9396") +
  repeatShape(25, (index) =>
    drawRect(
      (index % 5) * 82 - 4,
      Math.floor(index / 5) * 82 - 4,
      80,
      80,
      pickItem(["#D3DEE0", "#CBD8DB", "#D9E2E3"]),
    ),
  );

const drawPlaster = (): string =>
  drawRect(0, 0, SCENE_SIZE, SCENE_SIZE, "#DDD8CC") +
  drawLine("M0 98H400", "#000", 16, 0.15) +
  drawLine("M0 90H400", "#6B7280", 16) +
  drawLine("M0 86H400", "#A1A8B3", 3) +
  drawRect(185, 78, 30, 24, "#4B5563");

const drawScaffold = (): string =>
  drawRect(0, 0, SCENE_SIZE, SCENE_SIZE, "#A9C7E0") +
  drawRect(0, 260, 400, 140, "#8E8D88") +
  drawRect(0, 250, 400, 16, "#B98A4C") +
  drawLine(
    "M20 0V400M120 0V400M280 0V400M380 0V400M0 150H120M280 150H400M0 200H120M280 200H400M0 70H400M120 400L280 270",
    "#4B5563",
    7,
  );

const drawVoids = (random: Random): string =>
  drawBlob(random, 92, 66, 'fill="#55524D"') +
  repeatShape(220, () => {
    const angle = random.getNumber(0, 2 * Math.PI);
    const distance = Math.sqrt(random.getNumber(0, 1));
    return `<ellipse cx="${200 + Math.cos(angle) * distance * 86}" cy="${200 + Math.sin(angle) * distance * 60}" rx="${random.getNumber(3, 7)}" ry="${random.getNumber(2, 5)}" fill="${random.pickItem(["#9C9890", "#B5B0A6", "#7D7972", "#2B2926"])}"/>`;
  });

const drawExposedBars = (random: Random): string =>
  drawBlob(
    random,
    100,
    72,
    'fill="#8A5A33" opacity="0.3" filter="url(#blur)"',
  ) +
  drawBlob(random, 96, 66, 'fill="#615C55" stroke="#45413C" stroke-width="2"') +
  drawLine("M165 150V252M235 150V252", "#5E2F14", 6) +
  drawLine("M122 180H278M122 222H278", "#8A4419", 9) +
  drawLine("M122 178H278M122 220H278", "#B96A2E", 2);

const drawStain = (random: Random): string =>
  repeatShape(4, (index) =>
    drawBlob(
      random,
      84 - index * 17,
      104 - index * 14,
      'fill="#8A6A35" stroke="#5C431A" stroke-width="3" opacity="0.22" filter="url(#blur)"',
    ),
  );

const SCENES = {
  brickCrack: [drawBricks, drawCrack],
  concreteCrack: [drawConcrete, drawCrack],
  honeycombing: [drawConcrete, drawVoids],
  exposedRebar: [drawConcrete, drawExposedBars],
  dampStain: [drawPlaster, drawStain],
  crackedTile: [drawTiles, drawCrack],
  missingGuardrail: [
    drawScaffold,
    () => drawLine("M120 150Q200 215 280 150", "#DC2626", 5),
  ],
} satisfies Record<
  string,
  [
    drawSurface: (random: Random) => string,
    drawDefect: (random: Random) => string,
  ]
>;

export type Scene = keyof typeof SCENES;
export const SCENE_NAMES = Object.keys(SCENES) as Scene[];

/** Returns the SVG of a made-up site photo; a repaired scene lacks the defect. */
export const drawSitePicture = (
  scene: Scene,
  { width, height }: Size,
  seed: number,
  isRepaired = false,
): string => {
  const random = createRandom(seed);
  const [drawSurface, drawDefect] = SCENES[scene];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="20 20 360 360" preserveAspectRatio="xMidYMid slice">
    <filter id="blur"><feGaussianBlur stdDeviation="2"/></filter>
    <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="0.05" numOctaves="5" seed="${seed}"/><feColorMatrix values="0 0 0 0 0.1 0 0 0 0 0.1 0 0 0 0 0.1 0.7 0 0 0 -0.22"/></filter>
    <radialGradient id="light" r="0.75"><stop offset="0.3" stop-opacity="0"/><stop offset="1" stop-opacity="0.4"/></radialGradient>
    <g transform="rotate(${random.getNumber(-3, 3)} 200 200)">${drawSurface(random)}${isRepaired ? "" : drawDefect(random)}</g>
    <rect width="400" height="400" filter="url(#grain)"/><rect width="400" height="400" fill="url(#light)"/>
  </svg>`;
};
