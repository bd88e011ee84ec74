import {
  FACT_COLUMN_COUNT,
  type BlockOf,
  type Fact,
  type TextSpan,
} from "@chalkline/common/documents/blocks";
import { groupFactRows } from "@chalkline/common/documents/layout";
import {
  BLOCK_GAP,
  CELL_PADDING,
  COLUMN_GAP,
  TEXT_STYLES,
  type TextStyle,
} from "@chalkline/common/documents/styles";
import { LIGHT_COLORS as colors } from "@chalkline/common/theme/colors";
import type { Content, CustomTableLayout } from "pdfmake/interfaces";
import { renderText } from "./text";

const TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: (lineIndex) => (lineIndex === 0 ? 0 : 0.5),
  vLineWidth: () => 0,
  hLineColor: () => colors.divider,
  fillColor: (rowIndex) => (rowIndex === 0 ? colors.background : null),
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => CELL_PADDING,
  paddingBottom: () => CELL_PADDING,
};

export const renderTable = (
  { columns, rows }: BlockOf<"table">,
  width: number,
): Content => {
  const totalWeight = columns.reduce((sum, { weight }) => sum + weight, 0);
  const widths = columns.map(
    ({ weight }) => (width * weight) / totalWeight - 2 * CELL_PADDING,
  );
  const renderRow = (cells: TextSpan[][], style: TextStyle): Content[] =>
    widths.map((cellWidth, index) =>
      renderText(cells[index] ?? [], style, cellWidth),
    );
  return {
    table: {
      widths,
      headerRows: 1,
      dontBreakRows: true,
      body: [
        renderRow(
          columns.map(({ label }) => [{ text: label }]),
          TEXT_STYLES.columnLabel,
        ),
        ...rows.map((cells) => renderRow(cells, TEXT_STYLES.cell)),
      ],
    },
    layout: TABLE_LAYOUT,
    marginBottom: BLOCK_GAP,
  };
};

const renderFactRow = (facts: Fact[], width: number): Content => {
  const columnPitch = (width + COLUMN_GAP) / FACT_COLUMN_COUNT;
  return {
    columns: facts.map(({ label, value }, index) => {
      const factWidth =
        index === facts.length - 1
          ? width - index * columnPitch
          : columnPitch - COLUMN_GAP;
      return {
        width: factWidth,
        stack: [
          renderText([{ text: label }], TEXT_STYLES.label, factWidth),
          renderText(value, TEXT_STYLES.body, factWidth),
        ],
      };
    }),
    columnGap: COLUMN_GAP,
    marginBottom: BLOCK_GAP,
  };
};

export const renderFacts = (
  { facts }: BlockOf<"facts">,
  width: number,
): Content => ({
  stack: groupFactRows(facts).map((row) => renderFactRow(row, width)),
});
