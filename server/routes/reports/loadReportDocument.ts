import assert from "node:assert";
import type { BlockDocument } from "@chalkline/common/documents/blocks";
import { buildReportDocument } from "@chalkline/common/documents/buildReportDocument";
import { createRecordIndex } from "@chalkline/common/records/recordIndex";
import { groupRecords } from "@chalkline/common/schemas/records/collections";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { getTranslator } from "@chalkline/common/translations/i18n";
import { and, inArray, or } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { isAnyId, selectRecordRows } from "../../database/readRecords";
import { records } from "../../database/schema/records";
import type { ReportRow } from "../../database/schema/reports";

/** Builds the report's document from its notes as they are now. */
export const loadReportDocument = async (
  { database, getNow }: ServerContext,
  report: ReportRow,
): Promise<{ document: BlockDocument; project: Project }> => {
  const { projectId, organizationId, noteIds, filter, language } = report;
  const rows = await selectRecordRows(
    database,
    and(
      // The filter's ids are the client's, and may name another project's records.
      inArray(records.scopeId, [projectId, organizationId]),
      or(
        inArray(records.collection, ["projects", "memberships", "stages"]),
        isAnyId(records.id, noteIds.concat(filter.libraryItemId ?? [])),
        isAnyId(records.noteId, noteIds),
      ),
    ),
  );
  const index = createRecordIndex(groupRecords(rows));
  const project = index.get("projects", projectId);
  assert(project, `project ${projectId} does not exist`);
  return {
    project,
    document: buildReportDocument(
      { records: index, project, language, t: getTranslator(language) },
      report,
      report.issuedAt ?? getNow(),
    ),
  };
};
