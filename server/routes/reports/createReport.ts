import {
  createReportContent,
  type CreateReportRequest,
} from "@chalkline/common/schemas/reports";
import { eq, max, sql } from "drizzle-orm";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { reports, type ReportRow } from "../../database/schema/reports";
import { runTransaction } from "../../database/transaction";
import type { ProjectAccess } from "../access";
import { HttpError } from "../errors";
import {
  findReportRow,
  requireProjectNotes,
  updateReportRow,
} from "./reportRows";

/** Returns the project's next number, which stays free until `transaction` ends. */
const reserveReportNumber = async (
  transaction: Database,
  projectId: string,
): Promise<number> => {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext('reports'), hashtext(${projectId}))`,
  );
  const [row] = await transaction
    .select({ lastNumber: max(reports.reportNumber) })
    .from(reports)
    .where(eq(reports.projectId, projectId));
  return (row?.lastNumber ?? 0) + 1;
};

/**
 * Stores a report once per `id`. A repeat changes nothing, except that it can
 * send a report that was first only shared to web editing.
 */
export const createReport = (
  { database, getNow }: ServerContext,
  { project, actor }: ProjectAccess,
  { noteIds, ...request }: Required<CreateReportRequest>,
): Promise<ReportRow> =>
  runTransaction(database, async (transaction) => {
    await requireProjectNotes(transaction, project.id, noteIds);
    const now = getNow();
    await transaction
      .insert(reports)
      .values({
        ...request,
        ...createReportContent(noteIds),
        organizationId: project.organizationId,
        projectId: project.id,
        reportNumber: await reserveReportNumber(transaction, project.id),
        createdBy: actor.userId,
        createdAt: now,
        updatedBy: actor.userId,
        updatedAt: now,
      })
      .onConflictDoNothing({ target: reports.id });

    const report = await findReportRow(transaction, request.id);
    if (report?.projectId !== project.id || report.deletedAt)
      throw new HttpError(
        409,
        "id_in_use",
        `report ${request.id} was deleted, or belongs to another project`,
      );
    return request.webEditable && !report.webEditable
      ? updateReportRow(transaction, report.id, { webEditable: true })
      : report;
  });
