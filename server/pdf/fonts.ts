import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { TextSpan } from "@chalkline/common/documents/blocks";
import { create as parseFont, type Font } from "fontkit";

type FontStyle = "normal" | "bold" | "italics" | "bolditalics";

const require = createRequire(import.meta.url);

const resolveFamily = (
  normal: string,
  bold = normal,
  italics = normal,
  bolditalics = bold,
): Record<FontStyle, string> => ({
  normal: require.resolve(normal),
  bold: require.resolve(bold),
  italics: require.resolve(italics),
  bolditalics: require.resolve(bolditalics),
});

const DEJAVU = "dejavu-fonts-ttf/ttf/DejaVuSans";
const NOTO_SC = "@expo-google-fonts/noto-sans-sc";

/** File paths by family and style, in fallback order. */
export const FONT_FAMILIES = {
  text: resolveFamily(
    `${DEJAVU}Condensed.ttf`,
    `${DEJAVU}Condensed-Bold.ttf`,
    `${DEJAVU}Condensed-Oblique.ttf`,
    `${DEJAVU}Condensed-BoldOblique.ttf`,
  ),
  // The oblique faces lack Arabic and many symbols.
  upright: resolveFamily(`${DEJAVU}.ttf`, `${DEJAVU}-Bold.ttf`),
  emoji: resolveFamily(
    "@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf",
  ),
  chinese: resolveFamily(
    `${NOTO_SC}/400Regular/NotoSansSC_400Regular.ttf`,
    `${NOTO_SC}/700Bold/NotoSansSC_700Bold.ttf`,
  ),
};
export type FontFamily = keyof typeof FONT_FAMILIES;

export interface FontRun extends TextSpan {
  family: FontFamily;
}

const FALLBACK_ORDER = Object.keys(FONT_FAMILIES) as FontFamily[];
const LATIN_TEXT_PATTERN = /^[\n -~\u00A0-\u017F–—‘’“”›]*$/;
const EMOJI_PATTERN = /\p{Emoji_Presentation}|\uFE0F/u;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

const graphemeSegmenter = new Intl.Segmenter();
const fontsByPath = new Map<string, Font>();

const getFontStyle = ({ isBold, isItalic }: TextSpan): FontStyle => {
  if (isItalic) return isBold ? "bolditalics" : "italics";
  return isBold ? "bold" : "normal";
};

const openFont = (family: FontFamily, span: TextSpan): Font => {
  const fontPath = FONT_FAMILIES[family][getFontStyle(span)];
  const font =
    fontsByPath.get(fontPath) ?? (parseFont(readFileSync(fontPath)) as Font);
  fontsByPath.set(fontPath, font);
  return font;
};

const selectFamily = (grapheme: string, span: TextSpan): FontFamily => {
  if (LATIN_TEXT_PATTERN.test(grapheme)) return "text";
  const codePoints = Array.from(
    grapheme.replace(INVISIBLE_PATTERN, ""),
    (character) => character.codePointAt(0) ?? 0,
  );
  const families: FontFamily[] = EMOJI_PATTERN.test(grapheme)
    ? ["emoji", ...FALLBACK_ORDER]
    : FALLBACK_ORDER;
  return (
    families.find((family) =>
      codePoints.every((codePoint) =>
        openFont(family, span).hasGlyphForCodePoint(codePoint),
      ),
    ) ?? "text"
  );
};

/** pdfmake has no font fallback, so each run names a family that has its glyphs. */
export const splitFontRuns = (span: TextSpan): FontRun[] => {
  if (LATIN_TEXT_PATTERN.test(span.text)) return [{ ...span, family: "text" }];
  const runs: FontRun[] = [];
  for (const { segment } of graphemeSegmenter.segment(span.text)) {
    const family = selectFamily(segment, span);
    const lastRun = runs.at(-1);
    if (lastRun?.family === family) lastRun.text += segment;
    else runs.push({ ...span, text: segment, family });
  }
  return runs;
};

/** Returns the run's width as a multiple of the font size. */
export const measureRun = (run: FontRun): number => {
  const font = openFont(run.family, run);
  return font.layout(run.text).advanceWidth / font.unitsPerEm;
};
