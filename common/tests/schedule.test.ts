import { buildLibraryItem } from "@chalkline/dev/testing/library";
import { createRecordIndex } from "../src/records/recordIndex";
import { createAlertFormatter } from "../src/schedule/alertContent";
import { createGuidanceFinder } from "../src/schedule/guidance";
import { planAlerts } from "../src/schedule/planAlerts";
import {
  buildTimeline,
  findTodayIndex,
  listVisibleRows,
} from "../src/schedule/timeline";

const buildStage = (name, parentId = null) => ({
  id: name,
  name,
  parentId,
  order: 0,
  deletedAt: null,
});
const buildActivity = (name, start, fields = {}) => ({
  id: name,
  name,
  start,
  finish: start,
  stageId: null,
  order: 1,
  deletedAt: null,
  ...fields,
});

const STAGES = [
  buildStage("Foundations"),
  buildStage("Basement", "Foundations"),
];
const POUR = buildActivity("Pour slab", "2040-03-15", { stageId: "Basement" });

describe("planAlerts", () => {
  const listAlerts = (inputs) =>
    planAlerts({
      activities: [POUR],
      deliveries: [],
      leadDays: 2,
      timeZone: "Europe/Madrid",
      ...inputs,
      now: new Date(inputs.now ?? "2040-03-01T12:00:00Z"),
    });
  const listTimes = (inputs) =>
    listAlerts(inputs).map(({ at }) => at.toISOString());
  const POUR_DELIVERY = {
    activityId: POUR.id,
    start: POUR.start,
    sentAt: new Date("2040-03-13T07:00:00Z"),
  };

  it.each([
    ["Europe/Madrid", 2, "2040-03-13T07:00:00.000Z"],
    ["Pacific/Auckland", 0, "2040-03-14T19:00:00.000Z"],
    ["Asia/Kathmandu", 13, "2040-03-02T02:15:00.000Z"],
  ])(
    "alerts at 08:00 in %s, %i days ahead",
    (timeZone, leadDays, expectedTime) => {
      expect(listTimes({ timeZone, leadDays })).toEqual([expectedTime]);
    },
  );

  it.each([
    [
      "the day before daylight saving starts",
      "2040-03-26",
      "2040-03-24T07:00:00.000Z",
    ],
    [
      "the day daylight saving starts",
      "2040-03-27",
      "2040-03-25T06:00:00.000Z",
    ],
    ["the day daylight saving ends", "2040-10-30", "2040-10-28T07:00:00.000Z"],
  ])("alerts at 08:00 on %s", (_day, start, expectedTime) => {
    expect(listTimes({ activities: [buildActivity("Pour", start)] })).toEqual([
      expectedTime,
    ]);
  });

  it("groups a day's activities in one alert", () => {
    const cure = buildActivity("Cure", POUR.start);

    expect(listAlerts({ activities: [POUR, cure] })).toMatchObject([
      { activities: [POUR, cure] },
    ]);
  });

  it("alerts now when the alert time has passed but the start has not", () => {
    const now = "2040-03-14T15:00:00.000Z";

    expect(listTimes({ now })).toEqual([now]);
  });

  it("raises no alert once the start is past in the user's zone", () => {
    expect(listAlerts({ now: "2040-03-15T23:30:00Z" })).toEqual([]);
  });

  it("does not repeat a delivered alert when the lead days change", () => {
    expect(
      listAlerts({
        now: "2040-03-13T09:00:00Z",
        leadDays: 1,
        deliveries: [POUR_DELIVERY],
      }),
    ).toEqual([]);
  });

  it("names the morning's activities again in a later alert that replaces it", () => {
    const cure = buildActivity("Cure", "2040-03-14");

    const alerts = listAlerts({
      now: "2040-03-13T12:00:00Z",
      activities: [POUR, cure],
      deliveries: [POUR_DELIVERY],
    });

    expect(alerts).toMatchObject([
      { newActivities: [cure], activities: [POUR, cure] },
    ]);
  });
});

describe("guidance", () => {
  const listTitles = (libraryItems, linkedItems = []) => {
    const activityGuidance = linkedItems.map(({ id }) => ({
      id,
      activityId: POUR.id,
      libraryItemId: id,
      deletedAt: null,
    }));
    return createGuidanceFinder(
      createRecordIndex({ stages: STAGES, libraryItems, activityGuidance }),
    )(POUR).map(({ item }) => item.title);
  };

  it("lists the standards, then the references, tagged for the activity or an ancestor", () => {
    const titles = listTitles([
      buildLibraryItem({
        title: "Curing",
        kind: "reference",
        stageTags: ["slabs"],
      }),
      buildLibraryItem({ title: "Piles", stageTags: ["foundation"] }),
      buildLibraryItem({
        title: "Crack",
        kind: "template",
        stageTags: ["slab"],
      }),
      buildLibraryItem({ title: "Membranes", stageTags: ["Roof"] }),
    ]);

    expect(titles).toEqual(["Piles", "Curing"]);
  });

  it("lists an item once when it is both tagged and linked", () => {
    const items = [buildLibraryItem({ title: "Cover", stageTags: ["slab"] })];

    expect(listTitles(items, items)).toEqual(["Cover"]);
  });

  it("leaves out a linked item that was deleted", () => {
    const items = [buildLibraryItem({ deletedAt: "2040-01-01T00:00:00.000Z" })];

    expect(listTitles(items, items)).toEqual([]);
  });
});

describe("the body of an alert for 8 activities", () => {
  const activities = Array.from({ length: 8 }, (_, index) =>
    buildActivity(`Zone ${index}`, POUR.start),
  );
  const formatBody = (libraryItems) => {
    const formatAlert = createAlertFormatter(
      { id: "p", name: "Block A" },
      createRecordIndex({ libraryItems }),
    );
    return formatAlert({ date: "2040-03-13", activities }, "en").body;
  };

  it("names the first 5, and counts the others", () => {
    expect(formatBody([])).toMatch(/Zone 4 \(15 Mar 2040\)\nand 3 more$/);
  });

  it("truncates long guidance without dropping an activity", () => {
    const items = ["A", "B", "C"].map((letter) =>
      buildLibraryItem({ title: letter.repeat(140), stageTags: ["zone"] }),
    );

    expect(formatBody(items)).toMatch(/Zone 4 .+…\nand 3 more$/);
  });
});

describe("the timeline", () => {
  const activities = [
    buildActivity("Excavate", "2040-02-01", {
      stageId: "Foundations",
      finish: "2040-02-20",
      order: -1,
    }),
    POUR,
    buildActivity("Handover", "2040-06-01", { finish: "2040-06-10" }),
  ];
  const notes = [
    { stageId: "Foundations", status: "open" },
    { stageId: "Basement", status: "in_progress" },
    { stageId: "Basement", status: "resolved" },
    { stageId: "Basement", status: "open", isVoided: true },
  ];
  const rows = buildTimeline(STAGES, activities, notes);

  it("spans a stage over all its activities", () => {
    expect(rows[0].dates).toEqual({
      start: "2040-02-01",
      finish: "2040-03-15",
    });
  });

  it("counts a stage's open notes with those of its sub-stages", () => {
    expect(rows[0].openNoteCount).toBe(2);
  });

  it("hides every descendant of a collapsed stage", () => {
    expect(listVisibleRows(rows, ["Foundations"]).map(({ id }) => id)).toEqual([
      "Foundations",
      "Handover",
    ]);
  });

  it.each([
    ["the activity under way", "2040-06-05", "Handover"],
    ["the heading of the next activity", "2040-03-01", "Basement"],
    ["the top once all work has ended", "2041-01-01", "Foundations"],
  ])("opens at %s", (_row, today, expectedId) => {
    expect(rows[findTodayIndex(rows, today)].id).toBe(expectedId);
  });

  it("does not open at an activity that spans the whole project", () => {
    const supervision = buildActivity("Supervision", "2040-01-01", {
      finish: "2040-12-31",
      order: -2,
    });
    const allRows = buildTimeline(STAGES, [supervision, ...activities], []);

    expect(allRows[findTodayIndex(allRows, "2040-06-05")].id).toBe("Handover");
  });
});
