import createBidi from "bidi-js";
import type { FontRun } from "./fonts";

const RTL_SCRIPT_PATTERN = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
// A number, an Arabic or Hebrew word, or any other character with its modifiers.
const TOKEN_PATTERN =
  /\p{Nd}+|(?:(?=\p{L})[\p{scx=Arabic}\p{sc=Hebrew}][\p{M}\p{Join_Control}]*)+|.(?:\p{M}|\p{Emoji_Modifier}|\u200D.)*/gu;

const bidi = createBidi();

const joinText = (runs: FontRun[]): string =>
  runs.map(({ text }) => text).join("");

/** fontkit reverses all text in an RTL script, its digits too, and mirrors nothing. */
const orientToken = (text: string, isRightToLeft: boolean): string => {
  if (isRightToLeft) return bidi.getMirroredCharacter(text) ?? text;
  return RTL_SCRIPT_PATTERN.test(text)
    ? Array.from(text).reverse().join("")
    : text;
};

const reorderLine = (line: FontRun[], direction: "ltr" | "rtl"): FontRun[] => {
  const lineText = joinText(line);
  const embedding = bidi.getEmbeddingLevels(lineText, direction);
  const tokensByOffset = new Map<number, FontRun>();
  let offset = 0;
  for (const { text, style } of line) {
    for (const token of text.match(TOKEN_PATTERN) ?? []) {
      const isRightToLeft = (embedding.levels[offset] ?? 0) % 2 === 1;
      tokensByOffset.set(offset, {
        text: orientToken(token, isRightToLeft),
        style,
      });
      offset += token.length;
    }
  }
  return bidi
    .getReorderedIndices(lineText, embedding)
    .flatMap((index) => tokensByOffset.get(index) ?? []);
};

/** pdfmake places runs from left to right, so this puts a paragraph's lines in visual order. */
export const orderLinesVisually = (lines: FontRun[][]): FontRun[][] => {
  const text = joinText(lines.flat());
  if (!RTL_SCRIPT_PATTERN.test(text)) return lines;
  const direction =
    bidi.getEmbeddingLevels(text).paragraphs[0]?.level === 1 ? "rtl" : "ltr";
  return lines.map((line) => reorderLine(line, direction));
};
