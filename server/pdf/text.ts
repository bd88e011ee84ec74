import type { TextSpan } from "@chalkline/common/documents/blocks";
import type { TextStyle } from "@chalkline/common/documents/styles";
import { SEVERITY_COLORS } from "@chalkline/common/theme/colors";
import type { ContentText } from "pdfmake/interfaces";
import { orderLinesVisually } from "./bidi";
import { splitFontRuns, type FontRun } from "./fonts";
import { splitParagraphs, wrapParagraph } from "./wrapText";

const CHIP_PADDING = "\u00A0\u00A0";

/** Fonts have no glyphs for the control characters in pasted text. */
const normalizeText = (text: string): string =>
  text
    .normalize()
    .replaceAll("\t", "    ")
    .replace(/[\v\f\u0085\u2028\u2029]/g, "\n")
    .replace(/(?!\n)\p{Cc}/gu, "");

const prepareSpan = (span: TextSpan, { isBold }: TextStyle): TextSpan =>
  span.severity
    ? { ...span, isBold: true, text: CHIP_PADDING + span.text + CHIP_PADDING }
    : {
        ...span,
        isBold: isBold ?? span.isBold,
        text: normalizeText(span.text),
      };

const renderRun = ({
  text,
  style: { family, isBold, isItalic, severity },
}: FontRun): ContentText => ({
  text,
  font: family,
  bold: isBold ?? false,
  italics: isItalic ?? false,
  ...(severity && {
    background: SEVERITY_COLORS[severity].fill,
    color: SEVERITY_COLORS[severity].text,
  }),
});

const appendLineBreak = (line: FontRun[]): FontRun[] => {
  const { text, style } = line.at(-1) ?? {
    text: "",
    style: { family: "text" },
  };
  return [...line.slice(0, -1), { text: `${text}\n`, style }];
};

/**
 * Wraps the text to `width` here instead of in pdfmake. Right-to-left text can
 * be reordered only per line, and pdfmake would style and draw each word apart.
 */
export const renderText = (
  spans: TextSpan[],
  style: TextStyle,
  width: number,
): ContentText => {
  const runs = spans.flatMap((span) => splitFontRuns(prepareSpan(span, style)));
  const lines = splitParagraphs(runs).flatMap((paragraph) =>
    orderLinesVisually(wrapParagraph(paragraph, width / style.fontSize)),
  );
  return {
    text: lines
      .flatMap((line, index) =>
        index < lines.length - 1 ? appendLineBreak(line) : line,
      )
      .map(renderRun),
    noWrap: true,
    preserveLeadingSpaces: true,
    fontSize: style.fontSize,
    color: style.color,
  };
};
