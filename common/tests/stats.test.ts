import { formatPercentage } from "../src/format/numbers";
import { computeStats } from "../src/stats/computeStats";
import {
  buildChart,
  createStatsContext,
  getRowCounts,
} from "./support/statsProject";

const getNoon = (dayOfNovember) =>
  new Date(Date.UTC(2026, 10, dayOfNovember, 12)).toISOString();
const buildResolvedNote = (createdDay, resolvedDay) => ({
  createdAt: getNoon(createdDay),
  changes: [
    ["in_progress", getNoon(createdDay)],
    ["resolved", getNoon(resolvedDay)],
  ],
});
const REOPENED_NOTE = {
  createdAt: getNoon(2),
  changes: [...buildResolvedNote(2, 4).changes, ["open", getNoon(10)]],
};

describe("a percentage", () => {
  it.each([
    [1, 4, "25.0%"],
    [1, 3, "33.3%"],
    [1, 16, "6.3%"],
    [23, 80, "28.8%"],
    [1, 2000, "0.1%"],
    [4, 4, "100.0%"],
  ])("of %i in %i is %s", (count, total, expected) => {
    expect(formatPercentage(count, total, "en")).toBe(expected);
  });

  it("has a decimal comma in Spanish", () => {
    expect(formatPercentage(1, 4, "es")).toMatch(/^25,0\s%$/);
  });
});

describe("headline figures", () => {
  it("leave out voided notes, even while the list shows only those", () => {
    const context = createStatsContext([{ isVoided: true }, {}]);

    expect(computeStats({ isVoided: true }, context).notes).toMatchObject([
      { id: "1" },
    ]);
  });

  it.each([
    ["Pacific/Auckland", 1],
    ["America/Sao_Paulo", 0],
  ])("take overdue from the date in %s", (timeZone, expectedCount) => {
    const context = createStatsContext([{ dueDate: "2026-11-20" }], {
      timeZone,
    });

    expect(computeStats({}, context).overdue).toHaveLength(expectedCount);
  });

  it("count a serious or urgent note only while it is open", () => {
    const context = createStatsContext([
      { severity: "serious" },
      { severity: "medium" },
      { severity: "urgent", ...buildResolvedNote(2, 3) },
    ]);

    expect(computeStats({}, context).openSeriousOrUrgent).toMatchObject([
      { id: "0" },
    ]);
  });
});

describe("the median days to resolve", () => {
  const getMedian = (notes) =>
    computeStats({}, createStatsContext(notes)).medianResolutionDays;

  it("is the mean of the two middle values", () => {
    expect(
      getMedian([3, 4, 7, 19].map((day) => buildResolvedNote(2, day))),
    ).toBe(3.5);
  });

  it("runs to the latest resolution", () => {
    const changes = [
      ...REOPENED_NOTE.changes,
      ...buildResolvedNote(11, 12).changes,
    ];

    expect(getMedian([{ ...REOPENED_NOTE, changes }])).toBe(10);
  });

  it("leaves out a note that is open again", () => {
    expect(getMedian([REOPENED_NOTE])).toBeNull();
  });
});

describe("periods", () => {
  it("run from the project's start to today, with empty ones as zero", () => {
    const chart = buildChart("raised", [{ createdAt: getNoon(9) }], {
      view: { interval: "week" },
    });

    expect(getRowCounts(chart)).toEqual([
      ["2 Nov – 8 Nov 2026", 0],
      ["9 Nov – 15 Nov 2026", 1],
      ["16 Nov – 20 Nov 2026", 0],
    ]);
  });

  it("are cut to the filter's dates", () => {
    const filter = { fromDate: "2026-09-15", toDate: "2026-11-10" };

    const chart = buildChart("raised", [{ createdAt: getNoon(9) }], {
      filter,
      view: { interval: "month" },
    });

    expect(chart.rows.map(({ label }) => label)).toEqual([
      "15 Sep – 30 Sep 2026",
      "October 2026",
      "1 Nov – 10 Nov 2026",
    ]);
  });

  it("stay few when a year is mistyped", () => {
    const filter = { fromDate: "0202-01-01", toDate: "2926-01-01" };

    expect(
      computeStats(filter, createStatsContext([{}]), "day").periods,
    ).toHaveLength(367);
  });

  it.each([
    ["2026-11-02", "day"],
    ["2026-08-01", "week"],
    ["2023-11-20", "month"],
  ])(
    "of a project that began on %s default to the %s",
    (startDate, expected) => {
      expect(
        computeStats({}, createStatsContext([{}], { startDate })).interval,
      ).toBe(expected);
    },
  );
});

describe("the backlog", () => {
  const getWeeklyStatuses = (note) =>
    buildChart("backlog", [note], { view: { interval: "week" } }).rows.map(
      ({ segments }) => segments.find(({ count }) => count > 0)?.series.key,
    );

  it("counts a reopened note as resolved until it was reopened", () => {
    expect(getWeeklyStatuses(REOPENED_NOTE)).toEqual([
      "resolved",
      "open",
      "open",
    ]);
  });

  it("counts only open and in-progress notes when it is set to Unresolved", () => {
    const { rows } = buildChart("backlog", [REOPENED_NOTE], {
      view: { interval: "week", backlog: "unresolved" },
    });

    expect(rows.map(({ total }) => total.count)).toEqual([0, 1, 1]);
  });

  it("follows the order of the changes, not the order in which they arrived", () => {
    const context = createStatsContext([REOPENED_NOTE]);
    const resolution = context.records
      .getAll("statusChanges")
      .find(({ to }) => to === "resolved");
    context.records.remove("statusChanges", resolution.id);
    context.records.put("statusChanges", resolution);

    expect(computeStats({}, context).periods.at(-1).backlog).toMatchObject({
      open: 1,
      resolved: 0,
    });
  });

  it("moves a change that is dated before the note's creation to that day", () => {
    expect(getWeeklyStatuses(buildResolvedNote(9, 8))).toEqual([
      undefined,
      "resolved",
      "resolved",
    ]);
  });
});

describe("the stage chart", () => {
  const notes = ["Finishes", "Structure", "Columns", "Rebar", null].map(
    (stageId) => ({ stageId }),
  );

  it("rolls notes up to the top level, largest first", () => {
    expect(getRowCounts(buildChart("stage", notes))).toEqual([
      ["Structure", 3],
      ["Finishes", 1],
      ["No stage", 1],
    ]);
  });

  it("drills down to a stage's children and its own notes", () => {
    const view = buildChart("stage", notes).rows[0].drillDown.changes;

    expect(getRowCounts(buildChart("stage", notes, { view }))).toEqual([
      ["Columns", 2],
      ["Directly in Structure", 1],
    ]);
  });

  it("returns to the top level when the filter empties the drilled stage", () => {
    const chart = buildChart("stage", notes, {
      view: { drill: "Structure" },
      filter: { stageIds: ["Finishes"] },
    });

    expect(getRowCounts(chart)).toContainEqual(["Finishes", 1]);
  });

  it("counts a note of a deleted stage under No stage", () => {
    expect(getRowCounts(buildChart("stage", [{ stageId: "deleted" }]))).toEqual(
      [["No stage", 1]],
    );
  });
});

it("puts each boundary age in its own range", () => {
  const notes = [0, 7, 8, 14, 15, 30, 31].map((age) => ({
    createdAt: getNoon(20 - age),
  }));

  expect(getRowCounts(buildChart("age", notes))).toEqual([
    ["0–7 days", 2],
    ["8–14 days", 2],
    ["15–30 days", 2],
    ["Over 30 days", 1],
  ]);
});

it("lists the assignee with the most overdue notes first", () => {
  const notes = [
    { assigneeId: "Ana" },
    { assigneeId: "Ana" },
    { assigneeId: "Ben", dueDate: "2026-11-19" },
    {},
  ];

  expect(getRowCounts(buildChart("assignee", notes))).toEqual([
    ["Ben", 1],
    ["Ana", 2],
    ["Unassigned", 1],
  ]);
});

describe("recurring defects", () => {
  const countLocations = (locations) =>
    getRowCounts(
      buildChart(
        "location",
        locations.map((location) => ({ location })),
      ),
    );

  it("count a note once when it cites an item twice", () => {
    const notes = [
      { itemIds: ["Damp", "Cracks", "Damp"] },
      { itemIds: ["Cracks"] },
    ];

    expect(getRowCounts(buildChart("libraryItem", notes))).toEqual([
      ["Cracks", 2],
      ["Damp", 1],
    ]);
  });

  it("join the spellings of a location under the most frequent one", () => {
    expect(
      countLocations([
        "sotano  eje c4.",
        "Sótano, eje C4",
        "Sótano, eje C4",
        null,
      ]),
    ).toEqual([["Sótano, eje C4", 3]]);
  });

  it("keep Level -1 apart from Level 1", () => {
    expect(countLocations(["Level -1", "Level 1"])).toHaveLength(2);
  });
});
