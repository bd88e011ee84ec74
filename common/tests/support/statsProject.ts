import { buildDashboard } from "../../src/charts/buildDashboard";
import { createRecordIndex } from "../../src/records/recordIndex";

export const NOW = "2026-11-20T12:00:00.000Z";

const BASE = { version: 1, deletedAt: null, projectId: "project" };

/** Structure › Columns › Rebar, and Finishes. A stage's id is its name. */
export const STAGES = [
  ["Structure", null],
  ["Columns", "Structure"],
  ["Rebar", "Columns"],
  ["Finishes", null],
];

/**
 * Returns the FilterContext of a project whose notes have the ids "0", "1", ….
 * Beside its fields, a note takes `changes` as [status, at] pairs and `itemIds`.
 */
export const createStatsContext = (
  notes,
  {
    timeZone = "Europe/Madrid",
    startDate = "2026-11-02",
    now = NOW,
    stages = STAGES,
  } = {},
) => {
  const records = createRecordIndex({
    projects: [{ ...BASE, id: "project", startDate, timeZone }],
    stages: stages.map(([id, parentId], order) => ({
      ...BASE,
      id,
      parentId,
      name: id,
      code: "",
      order,
    })),
    memberships: ["Ana", "Ben"].map((id) => ({
      ...BASE,
      id,
      userId: id,
      displayName: id,
    })),
  });
  notes.forEach(({ changes = [], itemIds = [], ...fields }, index) => {
    const noteId = String(index);
    const note = {
      ...BASE,
      id: noteId,
      noteNumber: index + 1,
      title: "Crack",
      body: "",
      severity: "low",
      status: changes.at(-1)?.[0] ?? "open",
      stageId: null,
      assigneeId: null,
      authorId: "Ana",
      dueDate: null,
      location: null,
      isVoided: false,
      createdAt: now,
      ...fields,
    };
    records.put("notes", note);
    [["open", note.createdAt], ...changes].forEach(
      ([to, at], step, history) => {
        const from = history[step - 1]?.[0] ?? "draft";
        records.put("statusChanges", {
          ...BASE,
          id: `${noteId}.${step}`,
          version: step + 1,
          noteId,
          from,
          to,
          at,
        });
      },
    );
    itemIds.forEach((libraryItemId, linkIndex) => {
      records.put("noteLinks", {
        ...BASE,
        id: `${noteId}.${linkIndex}`,
        noteId,
        libraryItemId,
        title: libraryItemId,
        code: null,
      });
    });
  });
  return {
    records,
    timeZone,
    now: new Date(now),
    actor: { userId: "Ana", role: "manager" },
  };
};

/** Builds one chart, in English; `options` also takes those of `createStatsContext`. */
export const buildChart = (
  chartId,
  notes,
  { filter = {}, view = {}, ...options } = {},
) =>
  buildDashboard(
    filter,
    view,
    createStatsContext(notes, options),
    "en",
  ).charts.find(({ id }) => id === chartId);

export const getRowCounts = (chart) =>
  chart.rows.map(({ label, total }) => [label, total.count]);
