import * as fc from "fast-check";
import { buildDashboard } from "../src/charts/buildDashboard";
import { SPLITS } from "../src/charts/chartView";
import { formatPercentage } from "../src/format/numbers";
import { NOTE_SHORTCUTS } from "../src/schemas/noteFilter";
import { SEVERITIES, STATUSES } from "../src/schemas/records/notes";
import { filterNotes } from "../src/search/filterNotes";
import { computeStats } from "../src/stats/computeStats";
import { INTERVALS } from "../src/stats/periods";
import { createStatsContext, NOW, STAGES } from "./support/statsProject";

fc.configureGlobal({ seed: 20261120, numRuns: 40 });

const HOUR_MS = 3_600_000;
const QUARTER_HOUR_MS = HOUR_MS / 4;

/** The days of 2026 on which each zone's clocks change; for a zone without changes, a month's start. */
const EDGE_DATES = {
  "Europe/Madrid": ["2026-03-29", "2026-10-25"],
  "America/New_York": ["2026-03-08", "2026-11-01"],
  // These skip midnight, or repeat it or the hour before it.
  "America/Santiago": ["2026-04-05", "2026-09-06"],
  "America/Havana": ["2026-03-08", "2026-11-01"],
  "Atlantic/Azores": ["2026-03-29", "2026-10-25"],
  "Africa/Cairo": ["2026-04-24", "2026-10-30"],
  "Australia/Lord_Howe": ["2026-04-05", "2026-10-04"],
  "Pacific/Auckland": ["2026-04-05", "2026-09-27"],
  "Asia/Kathmandu": ["2026-06-01"],
};

const dateFormats = Object.fromEntries(
  Object.keys(EDGE_DATES).map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat("sv", { timeZone }),
  ]),
);
const getExpectedDate = (instant, timeZone) =>
  dateFormats[timeZone].format(new Date(instant));
const getInstantBefore = (hourCount) =>
  new Date(Date.parse(NOW) - hourCount * HOUR_MS).toISOString();
const sumCounts = (marks) => marks.reduce((sum, { count }) => sum + count, 0);
const getIds = (notes) => notes.map(({ id }) => id).sort();

const stages = [
  ...STAGES,
  ...["A", "B", "C", "D", "E"].map((name) => [name, null]),
];
const LIFE_CYCLE = [
  "in_progress",
  "resolved",
  "open",
  "in_progress",
  "resolved",
  "closed",
];

const stageIdArbitrary = fc.constantFrom(null, ...stages.map(([id]) => id));
const assigneeIdArbitrary = fc.constantFrom(null, "Ana", "Ben");
const dateArbitrary = fc
  .integer({ min: -5, max: 60 })
  .map((dayCount) => getInstantBefore(dayCount * 24).slice(0, 10));

const noteArbitrary = fc
  .record({
    severity: fc.constantFrom(...SEVERITIES),
    stageId: stageIdArbitrary,
    assigneeId: assigneeIdArbitrary,
    dueDate: fc.option(dateArbitrary),
    location: fc.constantFrom(null, "Level 2", "level  2", "Roof"),
    isVoided: fc.nat(9).map((value) => value === 5),
    itemIds: fc.array(fc.constantFrom("Cracks", "Damp"), { maxLength: 3 }),
    eventHours: fc.array(fc.nat(60 * 24), {
      minLength: 1,
      maxLength: LIFE_CYCLE.length + 1,
    }),
  })
  .map(({ eventHours, ...fields }) => {
    const [createdAt, ...changeTimes] = eventHours.map(getInstantBefore).sort();
    return {
      ...fields,
      createdAt,
      changes: changeTimes.map((at, step) => [LIFE_CYCLE[step], at]),
    };
  });

const criterionArbitraries = {
  stageIds: fc.array(stageIdArbitrary, { maxLength: 3 }),
  severities: fc.subarray([...SEVERITIES]),
  statuses: fc.subarray([...STATUSES]),
  assigneeIds: fc.array(assigneeIdArbitrary, { maxLength: 2 }),
  libraryItemId: fc.constant("Cracks"),
  fromDate: dateArbitrary,
  toDate: dateArbitrary,
  query: fc.constant("level"),
  shortcut: fc.constantFrom(...NOTE_SHORTCUTS),
  noteIds: fc.array(fc.nat(20).map(String)),
  isVoided: fc.boolean(),
};
const filterArbitrary = fc
  .array(
    fc.oneof(
      ...Object.entries(criterionArbitraries).map(([field, arbitrary]) =>
        fc.tuple(fc.constant(field), arbitrary),
      ),
    ),
    { maxLength: 3 },
  )
  .map(Object.fromEntries);

const dashboardArbitrary = fc.record({
  notes: fc.array(noteArbitrary, { maxLength: 40, size: "max" }),
  filter: filterArbitrary,
  timeZone: fc.constantFrom(...Object.keys(EDGE_DATES)),
  view: fc.record({
    interval: fc.constantFrom(...INTERVALS),
    split: fc.constantFrom(...SPLITS),
    drill: fc.constantFrom(undefined, "Structure", "Columns"),
  }),
});

const assertForDashboards = (assertion) => {
  fc.assert(
    fc.property(dashboardArbitrary, ({ notes, filter, timeZone, view }) => {
      const context = createStatsContext(notes, { timeZone, stages });
      const dashboard = buildDashboard(filter, view, context, "en");
      const rows = dashboard.charts.flatMap((chart) => chart.rows);
      assertion({
        context,
        rows,
        listedNotes: filterNotes({ ...filter, isVoided: false }, context),
        charts: Object.fromEntries(
          dashboard.charts.map((chart) => [chart.id, chart]),
        ),
        marks: [
          ...dashboard.headlines.map(({ mark }) => mark),
          ...rows.flatMap(({ total, segments }) => [total, ...segments]),
        ],
      });
    }),
  );
};

const sumRows = (chart) => sumCounts(chart.rows.map(({ total }) => total));

describe("groups add up", () => {
  it.each(["severity", "status", "raised"])(
    "to the listed notes in the %s chart",
    (chartId) => {
      assertForDashboards(({ charts, listedNotes }) => {
        expect(sumRows(charts[chartId])).toBe(listedNotes.length);
      });
    },
  );

  it.each(["assignee", "age"])(
    "to the open notes in the %s chart",
    (chartId) => {
      assertForDashboards(({ charts, listedNotes }) => {
        const openNotes = listedNotes.filter(
          ({ status }) => status === "open" || status === "in_progress",
        );
        expect(sumRows(charts[chartId])).toBe(openNotes.length);
      });
    },
  );

  it("to the notes of the level that the stage chart shows", () => {
    assertForDashboards(({ charts, listedNotes, context }) => {
      const stageIds = charts.stage.breadcrumbs
        .slice(-1)
        .map(({ changes }) => changes.drill);
      expect(sumRows(charts.stage)).toBe(
        filterNotes({ stageIds, noteIds: getIds(listedNotes) }, context).length,
      );
    });
  });

  it("to the bar's total in every stacked bar", () => {
    assertForDashboards(({ rows }) => {
      expect(
        rows.filter(
          ({ total, segments }) => sumCounts(segments) !== total.count,
        ),
      ).toEqual([]);
    });
  });
});

describe("the list that a mark opens", () => {
  it("has as many notes as the mark counts", () => {
    assertForDashboards(({ marks, context }) => {
      expect(
        marks.filter(
          (mark) =>
            filterNotes(mark.getFilter(), context).length !== mark.count,
        ),
      ).toEqual([]);
    });
  });

  it("has no note from outside the filter", () => {
    assertForDashboards(({ marks, context, listedNotes }) => {
      const openedNotes = marks.flatMap((mark) =>
        filterNotes(mark.getFilter(), context),
      );
      expect(openedNotes.filter((note) => !listedNotes.includes(note))).toEqual(
        [],
      );
    });
  });

  it("has, in the backlog, the notes that ended that date in that status", () => {
    assertForDashboards(({ charts, context, listedNotes }) => {
      const getStatusOn = (note, date) =>
        context.records
          .getByNote("statusChanges", note.id)
          .findLast(({ at }) => getExpectedDate(at, context.timeZone) <= date)
          ?.to;

      for (const { key: endDate, segments } of charts.backlog.rows) {
        const statuses = listedNotes.map((note) => getStatusOn(note, endDate));
        expect(
          segments.map((segment) =>
            getIds(filterNotes(segment.getFilter(), context)),
          ),
        ).toEqual(
          STATUSES.map((status) =>
            getIds(
              listedNotes.filter((_, index) => statuses[index] === status),
            ),
          ),
        );
      }
    });
  });
});

describe.each(Object.entries(EDGE_DATES))(
  "around the clock changes of %s",
  (timeZone, edgeDates) => {
    // Every zone's midnight is on a quarter hour, so these fall on it and 1 ms before it.
    const notes = edgeDates.flatMap((edgeDate) =>
      Array.from(
        { length: 72 * 4 },
        (_, step) =>
          Date.parse(edgeDate) - 24 * HOUR_MS + step * QUARTER_HOUR_MS,
      )
        .flatMap((time) => [time - 1, time])
        .map((time) => ({ createdAt: new Date(time).toISOString() })),
    );
    const context = createStatsContext(notes, { timeZone });

    it.each(INTERVALS)("a note is in the %s of its local date", (interval) => {
      const { periods } = computeStats({}, context, interval);

      const placedNotes = periods.flatMap(({ fromDate, toDate, raised }) =>
        raised.filter(({ createdAt }) => {
          const date = getExpectedDate(createdAt, timeZone);
          return fromDate <= date && date <= toDate;
        }),
      );
      expect(placedNotes.length).toBe(notes.length);
    });

    it("the list's date filter agrees with the chart's days", () => {
      const days = computeStats({}, context, "day").periods.filter(
        ({ raised }) => raised.length > 0,
      );

      expect(
        days.map(
          ({ fromDate, toDate }) =>
            filterNotes({ fromDate, toDate }, context).length,
        ),
      ).toEqual(days.map(({ raised }) => raised.length));
    });
  },
);

it("rounds a percentage as exact integer arithmetic does", () => {
  const fractionArbitrary = fc
    .integer({ min: 1, max: 20_000 })
    .chain((total) => fc.tuple(fc.nat(total), fc.constant(total)));
  fc.assert(
    fc.property(fractionArbitrary, ([count, total]) => {
      const tenths =
        (BigInt(count) * 2000n + BigInt(total)) / (BigInt(total) * 2n);
      expect(formatPercentage(count, total, "en")).toBe(
        `${tenths / 10n}.${tenths % 10n}%`,
      );
    }),
    { numRuns: 2000 },
  );
});
