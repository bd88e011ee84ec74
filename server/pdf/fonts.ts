import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { TextSpan } from "@chalkline/common/documents/blocks";
import { create as parseFont, type Font } from "fontkit";

type FontStyle = "normal" | "bold" | "italics" | "bolditalics";

const require = createRequire(import.meta.url);

const loadFont = (specifier: string): Font =>
  parseFont(readFileSync(require.resolve(specifier))) as Font;

const createFamily = (
  normal: Font,
  bold = normal,
  italics = normal,
  bolditalics = bold,
): Record<FontStyle, Font> => ({ normal, bold, italics, bolditalics });

const DEJAVU = "dejavu-fonts-ttf/ttf/DejaVuSans";
const NOTO_SC = "@expo-google-fonts/noto-sans-sc";

/** In fallback order. Parsed once per thread, since that takes longer than rendering a note. */
export const FONT_FAMILIES = {
  text: createFamily(
    loadFont(`${DEJAVU}Condensed.ttf`),
    loadFont(`${DEJAVU}Condensed-Bold.ttf`),
    loadFont(`${DEJAVU}Condensed-Oblique.ttf`),
    loadFont(`${DEJAVU}Condensed-BoldOblique.ttf`),
  ),
  // The oblique faces lack Arabic and many symbols.
  upright: createFamily(
    loadFont(`${DEJAVU}.ttf`),
    loadFont(`${DEJAVU}-Bold.ttf`),
  ),
  emoji: createFamily(
    loadFont(
      "@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf",
    ),
  ),
  chinese: createFamily(
    loadFont(`${NOTO_SC}/400Regular/NotoSansSC_400Regular.ttf`),
    loadFont(`${NOTO_SC}/700Bold/NotoSansSC_700Bold.ttf`),
  ),
};
type FontFamily = keyof typeof FONT_FAMILIES;

type SpanStyle = Omit<TextSpan, "text">;

/** Text in one font. The pieces of a run share its `style` object. */
export interface FontRun {
  text: string;
  style: SpanStyle & { family: FontFamily };
}

const FALLBACK_ORDER = Object.keys(FONT_FAMILIES) as FontFamily[];
const LATIN_TEXT_PATTERN = /^[\n -~\u00A0-\u017F–—‘’“”›]*$/;
const EMOJI_PATTERN = /\p{Emoji_Presentation}|\uFE0F/u;
const SHAPED_TEXT_PATTERN = /[\p{sc=Arabic}\p{Emoji_Presentation}]/u;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

const graphemeSegmenter = new Intl.Segmenter();
const characterWidthsByFont = new Map<Font, Map<string, number>>();

const getFontStyle = ({ isBold, isItalic }: SpanStyle): FontStyle => {
  if (isItalic) return isBold ? "bolditalics" : "italics";
  return isBold ? "bold" : "normal";
};

const getFont = (family: FontFamily, style: SpanStyle): Font =>
  FONT_FAMILIES[family][getFontStyle(style)];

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
        getFont(family, span).hasGlyphForCodePoint(codePoint),
      ),
    ) ?? "text"
  );
};

export const splitGraphemes = (text: string): string[] =>
  Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);

/** pdfmake has no font fallback, so each run names a family that has its glyphs. */
export const splitFontRuns = (span: TextSpan): FontRun[] => {
  const { text, ...style } = span;
  if (LATIN_TEXT_PATTERN.test(text))
    return [{ text, style: { ...style, family: "text" } }];
  const runs: FontRun[] = [];
  for (const grapheme of splitGraphemes(text)) {
    const family = selectFamily(grapheme, span);
    const lastRun = runs.at(-1);
    if (lastRun?.style.family === family) lastRun.text += grapheme;
    else runs.push({ text: grapheme, style: { ...style, family } });
  }
  return runs;
};

const sumCharacterWidths = (font: Font, text: string): number => {
  const widths = characterWidthsByFont.get(font) ?? new Map<string, number>();
  characterWidthsByFont.set(font, widths);
  let sum = 0;
  for (const character of text) {
    if (!widths.has(character))
      widths.set(character, font.layout(character).advanceWidth);
    sum += widths.get(character) ?? 0;
  }
  return sum;
};

/** Returns the run's width as a multiple of the font size. */
export const measureRun = ({ text, style }: FontRun): number => {
  const font = getFont(style.family, style);
  // Shaping is slow, and changes the width of most text only by its kerning.
  const width = SHAPED_TEXT_PATTERN.test(text)
    ? font.layout(text).advanceWidth
    : sumCharacterWidths(font, text);
  return width / font.unitsPerEm;
};
