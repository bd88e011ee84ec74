import { formatDate } from "../format/dates";
import { formatCitation } from "../format/library";
import { formatCount, formatPercentage } from "../format/numbers";
import { formatStageLabel } from "../rules/stageTree";
import { SEVERITIES, STATUSES, type Note } from "../schemas/records/notes";
import type { Stats } from "../stats/computeStats";
import { groupByStatus } from "../stats/groupNotes";
import type { Block, TextSpan } from "./blocks";
import { groupRows } from "./layout";
import {
  buildSeveritySpan,
  buildUserSpan,
  type DocumentContext,
} from "./noteBlocks";

// The server's renderer never splits a table row, so a row must fit on a page.
const MAX_NOTES_PER_CITATION_ROW = 100;

const formatNoteNumber = ({ noteNumber }: Note): string =>
  noteNumber === null ? "" : `#${noteNumber}`;

/** Returns the headline counts, and the counts by severity and status. */
export const buildSummaryBlocks = (
  context: DocumentContext,
  stats: Stats,
): Block[] => {
  const { language, t } = context;
  const buildCount = (notes: Note[], isBold = false): TextSpan[] => [
    { text: formatCount(notes.length, language), isBold },
  ];
  const buildRow = (label: TextSpan, notes: Note[]): TextSpan[][] => {
    const notesByStatus = groupByStatus(notes);
    return [
      [label],
      ...STATUSES.map((status) =>
        buildCount(notesByStatus[status], label.isBold),
      ),
      buildCount(notes, true),
      [{ text: formatPercentage(notes.length, stats.notes.length, language) }],
    ];
  };

  return [
    {
      type: "facts",
      facts: [
        {
          label: t("reports.list.notes"),
          value: buildCount(stats.notes, true),
        },
        {
          label: t("reports.document.unresolved"),
          value: buildCount(stats.open, true),
        },
        {
          label: t("common.shortcuts.overdue"),
          value: buildCount(stats.overdue, true),
        },
      ],
    },
    {
      type: "table",
      columns: [
        { label: t("common.fields.severity"), weight: 3 },
        ...STATUSES.map((status) => ({
          label: t(`common.statuses.${status}`),
          weight: 3,
        })),
        { label: t("reports.document.total"), weight: 2 },
        { label: "%", weight: 2 },
      ],
      rows: [
        ...SEVERITIES.map((severity) =>
          buildRow(
            buildSeveritySpan(context, severity),
            stats.bySeverity[severity],
          ),
        ).reverse(),
        buildRow(
          { text: t("reports.document.total"), isBold: true },
          stats.notes,
        ),
      ],
    },
  ];
};

export const buildRegisterTable = (
  context: DocumentContext,
  notes: Note[],
): Block => {
  const { records, language, t } = context;
  return {
    type: "table",
    columns: [
      { label: t("reports.document.noteNumber"), weight: 9 },
      { label: t("reports.document.note"), weight: 24 },
      { label: t("common.fields.stage"), weight: 18 },
      { label: t("common.fields.severity"), weight: 11 },
      { label: t("common.fields.status"), weight: 12 },
      { label: t("common.fields.assignee"), weight: 15 },
      { label: t("common.fields.dueDate"), weight: 13 },
    ],
    rows: notes.map((note) => {
      const stage = note.stageId && records.get("stages", note.stageId);
      return [
        [{ text: formatNoteNumber(note) }],
        [{ text: note.title }],
        [{ text: stage ? formatStageLabel(stage) : t("common.noStage") }],
        [buildSeveritySpan(context, note.severity)],
        [{ text: t(`common.statuses.${note.status}`) }],
        [buildUserSpan(context, note.assigneeId)],
        [{ text: note.dueDate ? formatDate(note.dueDate, language) : "" }],
      ];
    }),
  };
};

const buildCitationRows = (citation: string, notes: Note[]): TextSpan[][][] => {
  const labels = notes.map((note) => formatNoteNumber(note) || note.title);
  return groupRows(labels, MAX_NOTES_PER_CITATION_ROW).map((rowLabels) => [
    [{ text: citation }],
    [{ text: rowLabels.join(", ") }],
  ]);
};

/** Lists each cited edition once, with the notes that cite it. A template is no citation. */
export const buildCitationBlocks = (
  context: DocumentContext,
  notes: Note[],
): Block[] => {
  const { records, language, t } = context;
  const notesByCitation = new Map<string, Set<Note>>();
  for (const note of notes) {
    for (const link of records.getByNote("noteLinks", note.id)) {
      if (link.kind === "template") continue;
      const citation = formatCitation({ ...link, clause: null });
      notesByCitation.set(
        citation,
        (notesByCitation.get(citation) ?? new Set<Note>()).add(note),
      );
    }
  }

  const rows = [...notesByCitation]
    .sort(([a], [b]) => a.localeCompare(b, language))
    .flatMap(([citation, citingNotes]) =>
      buildCitationRows(citation, [...citingNotes]),
    );
  const columns = [
    { label: t("reports.document.citation"), weight: 2 },
    { label: t("reports.document.citedIn"), weight: 1 },
  ];
  return rows.length === 0 ? [] : [{ type: "table", columns, rows }];
};
