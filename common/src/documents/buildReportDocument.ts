import { getFilterParts } from "../format/filter";
import { formatNoteLabel, formatStagePath } from "../format/notes";
import { formatReportLabel, formatReportTitle } from "../format/reports";
import {
  applyNoteOverride,
  getIncludedPhotos,
  groupNotesByStage,
  type StageGroup,
} from "../rules/reports";
import type { Note } from "../schemas/records/notes";
import type { NoteOverride, Report, ReportContent } from "../schemas/reports";
import { computeStats } from "../stats/computeStats";
import type { Block, BlockDocument } from "./blocks";
import {
  buildHeader,
  buildNoteBlocks,
  buildUserSpan,
  type DocumentContext,
} from "./noteBlocks";
import {
  buildCitationBlocks,
  buildRegisterTable,
  buildSummaryBlocks,
} from "./reportTables";
import { buildRichTextBlocks } from "./richTextBlocks";

const PHOTO_COLUMN_COUNT = 2;

interface ReportSource
  extends ReportContent, Pick<Report, "filter" | "createdBy" | "issuedBy"> {
  /** `null` for a report that was generated offline. */
  reportNumber: number | null;
}

const buildSection = (title: string, blocks: Block[]): Block[] =>
  blocks.length === 0
    ? []
    : [{ type: "heading", level: 2, spans: [{ text: title }] }, ...blocks];

const buildTitleFacts = (
  context: DocumentContext,
  { reportNumber, createdBy, issuedBy, filter }: ReportSource,
  date: string,
): Block => {
  const { records, language, t } = context;
  return {
    type: "facts",
    facts: [
      {
        label: t("reports.document.number"),
        value: [
          {
            text: reportNumber?.toString() ?? t("reports.document.unnumbered"),
          },
        ],
      },
      { label: t("reports.document.date"), value: [{ text: date }] },
      {
        label: t("common.fields.author"),
        value: [buildUserSpan(context, createdBy)],
      },
      ...(issuedBy
        ? [
            {
              label: t("reports.document.issuedBy"),
              value: [buildUserSpan(context, issuedBy)],
            },
          ]
        : []),
      {
        label: t("reports.document.filter"),
        value: getFilterParts(filter, records, language),
      },
    ],
  };
};

const buildFinding = (
  context: DocumentContext,
  note: Note,
  override: NoteOverride | undefined,
): Block[] => {
  const photos = getIncludedPhotos(context.records, note.id, override);
  return [
    { type: "heading", level: 3, spans: [{ text: formatNoteLabel(note) }] },
    // Photos often continue on the next page, so their title names the note.
    ...buildNoteBlocks(context, note, photos, PHOTO_COLUMN_COUNT).map(
      (block) =>
        block.type === "photos" && note.noteNumber !== null
          ? { ...block, title: `${block.title} (#${note.noteNumber})` }
          : block,
    ),
  ];
};

const buildFindings = (
  context: DocumentContext,
  { stageId, notes }: StageGroup,
  { noteOverrides }: ReportContent,
): Block[] => {
  const { records, t } = context;
  return buildSection(
    t("reports.document.findings", {
      stage: formatStagePath(records, stageId, t),
    }),
    notes.flatMap((note) =>
      buildFinding(context, note, noteOverrides[note.id]),
    ),
  );
};

/**
 * Decides a report's whole content, for the phone's renderer and the server's.
 *
 * @param now - Gives the report's date, and decides which notes are overdue.
 */
export const buildReportDocument = (
  context: DocumentContext,
  report: ReportSource,
  now: Date,
): BlockDocument => {
  const { records, project, language, t } = context;
  const { noteIds, noteOverrides, reportNumber } = report;
  const groups = groupNotesByStage(noteIds, records).map((group) => ({
    ...group,
    notes: group.notes.map((note) =>
      applyNoteOverride(note, noteOverrides[note.id]),
    ),
  }));
  const notes = groups.flatMap((group) => group.notes);
  // Only a filter's shortcut depends on the actor, and this filter has none.
  const stats = computeStats(
    { noteIds },
    {
      records,
      timeZone: project.timeZone,
      now,
      actor: { userId: report.createdBy, role: "inspector" },
    },
  );
  const title = formatReportTitle(report, t);
  const header = buildHeader(
    context,
    {
      kind: t("reports.document.kind"),
      reference:
        reportNumber === null ? "" : formatReportLabel(reportNumber, t),
    },
    now,
  );

  return {
    language,
    title,
    header,
    photoVariant: "print",
    blocks: [
      { type: "heading", level: 1, spans: [{ text: title }] },
      buildTitleFacts(context, report, header.date),
      ...buildSection(
        t("reports.document.introduction"),
        buildRichTextBlocks(report.introduction),
      ),
      ...buildSection(
        t("reports.document.summary"),
        notes.length > 0
          ? buildSummaryBlocks(context, stats)
          : [
              {
                type: "paragraph",
                spans: [{ text: t("reports.document.noNotes") }],
              },
            ],
      ),
      ...buildSection(
        t("reports.document.register"),
        notes.length > 0 ? [buildRegisterTable(context, notes)] : [],
      ),
      ...groups.flatMap((group) => buildFindings(context, group, report)),
      ...buildSection(
        t("reports.document.conclusion"),
        buildRichTextBlocks(report.conclusion),
      ),
      ...buildSection(
        t("reports.document.standards"),
        buildCitationBlocks(context, notes),
      ),
    ],
  };
};
