import type { TextSpan } from "@chalkline/common/documents/blocks";
import { SEVERITY_COLORS } from "@chalkline/common/theme/colors";
import type { ContentText } from "pdfmake/interfaces";
import { orderRunsVisually } from "./bidi";
import { splitFontRuns, type FontRun } from "./fonts";
import type { TextStyle } from "@chalkline/common/documents/styles";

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
  family,
  isBold,
  isItalic,
  severity,
}: FontRun): ContentText => ({
  text,
  font: family,
  bold: isBold,
  italics: isItalic,
  ...(severity && {
    preserveLeadingSpaces: true,
    background: SEVERITY_COLORS[severity].fill,
    color: SEVERITY_COLORS[severity].text,
  }),
});

/** @param width - The width at which the text will wrap. */
export const renderText = (
  spans: TextSpan[],
  style: TextStyle,
  width: number,
): ContentText => {
  const runs = spans.flatMap((span) => splitFontRuns(prepareSpan(span, style)));
  return {
    text: orderRunsVisually(runs, width / style.fontSize).map(renderRun),
    fontSize: style.fontSize,
    color: style.color,
  };
};
