// Writes the app's icon files from the logo. Run it after changing the logo.
import { LIGHT_COLORS } from "@chalkline/common/theme/colors";
import { LOGO_STROKES, LOGO_VIEW_SIZE } from "@chalkline/common/theme/logo";
import sharp from "sharp";

const ICONS = [
  {
    filePath: "frontend/public/favicon.png",
    size: 64,
    margin: 0,
    background: LIGHT_COLORS.accent,
  },
  {
    filePath: "app/assets/icon.png",
    size: 1024,
    margin: 0,
    background: LIGHT_COLORS.accent,
  },
  // Android masks an adaptive icon down to its inner two thirds.
  {
    filePath: "app/assets/icon-foreground.png",
    size: 1024,
    margin: 20,
    background: "none",
  },
  {
    filePath: "app/assets/notification-icon.png",
    size: 96,
    margin: -10,
    background: "none",
  },
];

const paths = LOGO_STROKES.map(
  ({ d, strokeWidth, opacity }) =>
    `<path d="${d}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`,
);

for (const { filePath, size, margin, background } of ICONS) {
  const viewSize = LOGO_VIEW_SIZE + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${viewSize} ${viewSize}">
    <rect width="100%" height="100%" fill="${background}"/>
    <g fill="none" stroke="${LIGHT_COLORS.onAccent}" stroke-linecap="round" stroke-linejoin="round">${paths.join("")}</g>
  </svg>`;
  await sharp(Buffer.from(svg)).png().toFile(filePath);
}
