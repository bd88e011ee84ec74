import { FACT_COLUMN_COUNT } from "@chalkline/common/documents/blocks";
import {
  BLOCK_GAP,
  CELL_PADDING,
  COLUMN_GAP,
  FOOTER_HEIGHT,
  HEADING_TOP_MARGINS,
  PAGE_MARGIN,
  TEXT_STYLES,
  type TextStyle,
} from "@chalkline/common/documents/styles";
import {
  LIGHT_COLORS as colors,
  SEVERITY_COLORS,
} from "@chalkline/common/theme/colors";

const formatTextStyle = ({ fontSize, color, isBold }: TextStyle): string =>
  `font-size: ${fontSize}pt; color: ${color}; font-weight: ${isBold ? "bold" : "normal"};`;

const HEADING_RULES = ([1, 2, 3, 4] as const).map(
  (level) =>
    `h${level} { ${formatTextStyle(TEXT_STYLES[`heading${level}`])} margin: ${HEADING_TOP_MARGINS[level]}pt 0 4pt; break-after: avoid; }`,
);

const SEVERITY_RULES = Object.entries(SEVERITY_COLORS).map(
  ([severity, { fill, text }]) =>
    `.${severity} { background: ${fill}; color: ${text}; }`,
);

/** The CSS counterpart of the server's PDF layout. */
export const PRINT_STYLES = `
@page {
  size: A4;
  margin: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt ${FOOTER_HEIGHT}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font-family: sans-serif; ${formatTextStyle(TEXT_STYLES.label)} }
}
* { box-sizing: border-box; margin: 0; }
body {
  ${formatTextStyle(TEXT_STYLES.body)}
  font-family: sans-serif;
  font-variant-ligatures: none;
  line-height: 1.4;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
p, dd, figcaption { white-space: pre-wrap; }
p, dl, table, .photos { margin-bottom: ${BLOCK_GAP}pt; }
ol, ul { padding-left: 20pt; }
${HEADING_RULES.join("\n")}
h1 { margin-bottom: 10pt; }
mark { padding: 0 3pt; font-weight: bold; white-space: nowrap; }
${SEVERITY_RULES.join("\n")}
header, .photos { display: flex; align-items: flex-start; gap: ${COLUMN_GAP}pt; }
header { padding-bottom: 10pt; margin-bottom: 16pt; border-bottom: 2pt solid ${colors.accent}; }
header img { max-width: 110pt; max-height: 36pt; }
header strong { display: block; ${formatTextStyle(TEXT_STYLES.heading3)} }
.reference { flex: none; margin-left: auto; text-align: right; }
.reference strong { color: ${colors.accent}; }
header, figure { ${formatTextStyle(TEXT_STYLES.caption)} }
dl { display: flex; }
dl > div { flex: 0 0 ${100 / FACT_COLUMN_COUNT}%; padding-right: ${COLUMN_GAP}pt; }
dl > div:last-child { flex: 1; padding-right: 0; }
dt { ${formatTextStyle(TEXT_STYLES.label)} }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
th, td { padding: ${CELL_PADDING}pt; border-bottom: 0.5pt solid ${colors.divider}; text-align: left; vertical-align: top; }
th { ${formatTextStyle(TEXT_STYLES.columnLabel)} background: ${colors.background}; }
td { ${formatTextStyle(TEXT_STYLES.cell)} }
tr, .facts, .photos { break-inside: avoid; }
/* Chromium prints the top edge of a photo that starts a page on the previous page too. */
.photos { padding-top: 2pt; }
.frame { position: relative; display: flex; align-items: center; justify-content: center; background: ${colors.background}; }
.frame img, .frame svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain; }
figcaption { margin-top: 4pt; }
`;
