import assert from "node:assert";
import { canInspect } from "@chalkline/common/rules/permissions";
import { getMediaUrl } from "@chalkline/common/schemas/media";
import type { Report, ReportSummary } from "@chalkline/common/schemas/reports";
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  isNull,
  sql,
} from "drizzle-orm";
import type { Database } from "../../database/connection";
import { isAnyId } from "../../database/readRecords";
import { records } from "../../database/schema/records";
import { reports, type ReportRow } from "../../database/schema/reports";
import { requireProjectAccess, type ProjectAccess } from "../access";
import { HttpError } from "../errors";

type SummaryRow = Omit<
  ReportRow,
  "introduction" | "conclusion" | "noteIds" | "noteOverrides"
> & { noteCount: number };

export interface ReportAccess extends ProjectAccess {
  report: ReportRow;
}

const toReportSummary = (row: SummaryRow): ReportSummary => ({
  id: row.id,
  projectId: row.projectId,
  reportNumber: row.reportNumber,
  version: row.version,
  title: row.title,
  filter: row.filter,
  noteCount: row.noteCount,
  language: row.language,
  webEditable: row.webEditable,
  pdfState: row.pdfState,
  pdfUrl:
    row.pdfState === "ready" && row.pdfMediaId
      ? getMediaUrl(row.pdfMediaId)
      : null,
  createdBy: row.createdBy,
  createdAt: row.createdAt.toISOString(),
  updatedBy: row.updatedBy,
  updatedAt: row.updatedAt.toISOString(),
  issuedBy: row.issuedBy,
  issuedAt: row.issuedAt?.toISOString() ?? null,
});

export const toReport = ({
  introduction,
  conclusion,
  noteIds,
  noteOverrides,
  ...row
}: ReportRow): Report => ({
  ...toReportSummary({ ...row, noteCount: noteIds.length }),
  introduction,
  conclusion,
  noteIds,
  noteOverrides,
});

export const listReportSummaries = async (
  database: Database,
  projectId: string,
): Promise<ReportSummary[]> => {
  const {
    introduction: _introduction,
    conclusion: _conclusion,
    noteOverrides: _noteOverrides,
    noteIds,
    ...summaryColumns
  } = getTableColumns(reports);
  const rows = await database
    .select({
      ...summaryColumns,
      noteCount: sql<number>`cardinality(${noteIds})`,
    })
    .from(reports)
    .where(and(eq(reports.projectId, projectId), isNull(reports.deletedAt)))
    .orderBy(desc(reports.reportNumber));
  return rows.map(toReportSummary);
};

export const findReportRow = async (
  database: Database,
  reportId: string,
): Promise<ReportRow | undefined> => {
  const [row] = await database
    .select()
    .from(reports)
    .where(eq(reports.id, reportId));
  return row;
};

/** As `findReportRow`, and locks the row until `transaction` ends. */
export const lockReportRow = async (
  transaction: Database,
  reportId: string,
): Promise<ReportRow | undefined> => {
  const [row] = await transaction
    .select()
    .from(reports)
    .where(eq(reports.id, reportId))
    .for("update");
  return row;
};

export const updateReportRow = async (
  database: Database,
  reportId: string,
  values: Partial<ReportRow>,
): Promise<ReportRow> => {
  const [row] = await database
    .update(reports)
    .set(values)
    .where(eq(reports.id, reportId))
    .returning();
  assert(row, `report ${reportId} does not exist`);
  return row;
};

/** Throws 404 for a missing or deleted report, and 403 unless the user may read its project's reports. */
export const requireReportAccess = async (
  database: Database,
  userId: string,
  report: ReportRow | undefined,
): Promise<ReportAccess> => {
  if (!report || report.deletedAt)
    throw new HttpError(404, "not_found", "The report does not exist");
  return {
    report,
    ...(await requireProjectAccess(
      database,
      userId,
      report.projectId,
      canInspect,
    )),
  };
};

/** Throws 422 unless every id in `noteIds`, which has no duplicates, is a note of the project. */
export const requireProjectNotes = async (
  database: Database,
  projectId: string,
  noteIds: string[],
): Promise<void> => {
  const [row] = await database
    .select({ noteCount: count() })
    .from(records)
    .where(
      and(
        isAnyId(records.id, noteIds),
        eq(records.collection, "notes"),
        eq(records.scopeId, projectId),
      ),
    );
  if (row?.noteCount !== noteIds.length)
    throw new HttpError(
      422,
      "invalid_reference",
      "noteIds has an id that is not a note of this project",
    );
};
