import { buildDashboard } from "../src/charts/buildDashboard";
import { toggleMarkFilter } from "../src/charts/crossFilter";
import { formatCsv, listFigureRows, listNoteRows } from "../src/charts/csv";
import { listDatePresets } from "../src/charts/datePresets";
import { findFocusIndex, layoutColumns } from "../src/charts/layoutColumns";
import { getTranslator } from "../src/translations/i18n";
import { buildChart, createStatsContext } from "./support/statsProject";

const t = getTranslator("en");
const PHONE_SIZE = { width: 296, height: 200 };

const layoutOnPhone = (chart, focusKey) =>
  layoutColumns(chart, findFocusIndex(chart, focusKey), PHONE_SIZE, "en");

describe("columns", () => {
  const buildThreeYears = (interval) =>
    buildChart("raised", [{ createdAt: "2023-11-20T12:00:00.000Z" }, {}], {
      view: { interval },
    });
  const getTickLabels = (chart) =>
    layoutOnPhone(chart)
      .labels.filter(({ textAnchor }) => textAnchor === "end")
      .map(({ text }) => text);

  it("have an axis of whole numbers for a single note", () => {
    expect(getTickLabels(buildChart("raised", [{}]))).toEqual(["0", "1"]);
  });

  it("have an axis of percentages on request", () => {
    expect(
      getTickLabels(
        buildChart("raised", [{}], { view: { measure: "percentage" } }),
      ).at(-1),
    ).toBe("100.0%");
  });

  it("fit three years of months on a phone", () => {
    expect(layoutOnPhone(buildThreeYears("month")).columns).toHaveLength(37);
  });

  it("reach each day of three years once by paging", () => {
    const chart = buildThreeYears("day");
    const shownKeys = [];

    for (let row = chart.rows.at(-1); row;) {
      const { columns, earlierRow } = layoutOnPhone(chart, row.key);
      shownKeys.unshift(...columns.map((column) => column.row.key));
      row = earlierRow;
    }

    expect(shownKeys).toEqual(chart.rows.map(({ key }) => key));
  });

  it("split by sub-stage when all the notes share a stage", () => {
    const { series } = buildChart(
      "raised",
      ["Rebar", "Rebar", "Columns"].map((stageId) => ({ stageId })),
      { view: { split: "stage" } },
    );

    expect(series.map(({ label }) => label)).toEqual([
      "Rebar",
      "Directly in Columns",
    ]);
  });

  it("split 60 stages into the five largest and Other", () => {
    const stages = Array.from({ length: 60 }, (_, index) => [
      `Stage ${index}`,
      null,
    ]);
    const notes = [...stages, ...stages.slice(-5)].map(([stageId]) => ({
      stageId,
    }));

    const { series } = buildChart("raised", notes, {
      stages,
      view: { split: "stage" },
    });

    expect(series.map(({ label }) => label)).toEqual([
      "Stage 55",
      "Stage 56",
      "Stage 57",
      "Stage 58",
      "Stage 59",
      "Other",
    ]);
  });
});

it("counts today as one of a preset's days", () => {
  const presets = listDatePresets({}, "2026-11-20", t);

  expect(presets.map(({ filter }) => filter.fromDate)).toEqual([
    undefined,
    "2026-11-14",
    "2026-10-22",
    "2026-08-23",
  ]);
});

describe("a click on a mark", () => {
  const clickUrgent = (filter) =>
    toggleMarkFilter(
      filter,
      buildChart("severity", [{ severity: "urgent" }, {}], { filter }).rows[0]
        .total,
    );

  it("adds its criterion to the filter", () => {
    expect(clickUrgent({ query: "crack" })).toEqual({
      query: "crack",
      severities: ["urgent"],
    });
  });

  it("removes its criterion the second time", () => {
    expect(clickUrgent({ query: "crack", severities: ["urgent"] })).toEqual({
      query: "crack",
    });
  });
});

describe("CSV", () => {
  it("starts with a byte order mark and keeps accents", () => {
    expect(formatCsv([["Fundação", 12.5]], "en-GB")).toBe(
      '\uFEFF"Fundação",12.5\r\n',
    );
  });

  it("uses semicolons where the decimal separator is a comma", () => {
    expect(formatCsv([["Baja", 12.5]], "es-ES")).toContain('"Baja";12,5');
  });

  it.each(["=1+1", "+1", "-1+1", "@SUM(A1)", "\t=1", "＝1"])(
    "keeps %j from running as a formula",
    (text) => {
      expect(formatCsv([[text]], "en-GB")).toContain(`"'${text}"`);
    },
  );

  it("has a row for each segment of a chart", () => {
    const context = createStatsContext([
      { severity: "urgent", stageId: "Rebar" },
      {},
      {},
    ]);

    expect(
      listFigureRows(buildDashboard({}, {}, context, "en"), t),
    ).toContainEqual(["By stage", "Structure", "Urgent", 1, 33.3]);
  });

  it("describes a note in words, at the project's local time", () => {
    const context = createStatsContext([
      { stageId: "Columns", assigneeId: "Ben", itemIds: ["Damp"] },
    ]);

    const [, row] = listNoteRows(context.records.getAll("notes"), context, t);

    expect(row).toEqual([
      1,
      "Crack",
      "Low",
      "Open",
      "Structure › Columns",
      null,
      "Ben",
      null,
      "Ana",
      "2026-11-20 13:00",
      "Damp",
      "",
    ]);
  });
});
