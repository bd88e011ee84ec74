import createBidi from "bidi-js";
import { measureRun, type FontRun } from "./fonts";

/** A piece of text in one font and one direction. */
interface Token extends FontRun {
  /** The offset in the text of all runs. */
  offset: number;
}

const RTL_SCRIPT_PATTERN = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
// A number, an Arabic or Hebrew word, or any other character with its modifiers.
const TOKEN_PATTERN =
  /\p{Nd}+|(?:(?=\p{L})[\p{scx=Arabic}\p{sc=Hebrew}][\p{M}\p{Join_Control}]*)+|.(?:\p{M}|\p{Emoji_Modifier}|\u200D.)*/gsu;

const bidi = createBidi();

const splitTokens = (runs: FontRun[]): Token[] => {
  let offset = 0;
  return runs.flatMap((run) =>
    (run.text.match(TOKEN_PATTERN) ?? []).map((text) => {
      offset += text.length;
      return { ...run, text, offset: offset - text.length };
    }),
  );
};

/** Breaks a full line at its last space, or else before the token that overflows. */
const wrapLines = (tokens: Token[], maxWidthEm: number): Token[][] => {
  const lines: Token[][] = [];
  let line: Token[] = [];
  let widthEm = 0;
  for (const token of tokens) {
    if (token.text === "\n") {
      lines.push(line);
      line = [];
      widthEm = 0;
      continue;
    }
    line.push(token);
    widthEm += measureRun(token);
    if (widthEm <= maxWidthEm || line.length === 1) continue;
    const spaceIndex = line.findLastIndex(({ text }) => text === " ");
    lines.push(line.slice(0, spaceIndex));
    line = spaceIndex === -1 ? [token] : line.slice(spaceIndex + 1);
    widthEm = line.reduce((sum, run) => sum + measureRun(run), 0);
  }
  return [...lines, line];
};

/** fontkit reverses all text in an RTL script, its digits too, and mirrors nothing. */
const orientToken = (token: Token, isRightToLeft: boolean): FontRun => {
  if (isRightToLeft)
    return {
      ...token,
      text: bidi.getMirroredCharacter(token.text) ?? token.text,
    };
  return RTL_SCRIPT_PATTERN.test(token.text)
    ? { ...token, text: Array.from(token.text).reverse().join("") }
    : token;
};

/**
 * pdfmake places words from left to right. Text with Arabic or Hebrew is
 * therefore wrapped here, and each line's words are put in visual order.
 */
export const orderRunsVisually = (
  runs: FontRun[],
  maxWidthEm: number,
): FontRun[] => {
  const text = runs.map((run) => run.text).join("");
  if (!RTL_SCRIPT_PATTERN.test(text)) return runs;

  const embedding = bidi.getEmbeddingLevels(text);
  const visualIndexes = new Map(
    bidi
      .getReorderedIndices(text, embedding)
      .map((offset, visualIndex) => [offset, visualIndex]),
  );
  const getVisualIndex = ({ offset }: Token): number =>
    visualIndexes.get(offset) ?? offset;

  return wrapLines(splitTokens(runs), maxWidthEm)
    .flatMap((line): FontRun[] => [
      { text: "\n", family: "text" },
      ...line
        .sort((a, b) => getVisualIndex(a) - getVisualIndex(b))
        .map((token) =>
          orientToken(token, (embedding.levels[token.offset] ?? 0) % 2 === 1),
        ),
    ])
    .slice(1);
};
