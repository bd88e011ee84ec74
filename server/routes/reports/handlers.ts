import { isDeepStrictEqual } from "node:util";
import {
  canInspect,
  canManageProject,
} from "@chalkline/common/rules/permissions";
import { canDeleteReport } from "@chalkline/common/rules/reports";
import { getMediaUrl } from "@chalkline/common/schemas/media";
import {
  createReportContent,
  createReportRequestSchema,
  issueReportRequestSchema,
  updateReportRequestSchema,
} from "@chalkline/common/schemas/reports";
import type { Request } from "express";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import type { ReportRow } from "../../database/schema/reports";
import { runTransaction } from "../../database/transaction";
import { deletePdf } from "../../pdf/storedPdfs";
import { enqueueRendering } from "../../queue/reports";
import { requirePermission, requireProjectAccess } from "../access";
import { getCaller, getUserId } from "../auth/middleware";
import { HttpError } from "../errors";
import { getIdParam, type Handlers } from "../request";
import { createReport } from "./createReport";
import {
  findReportRow,
  listReportSummaries,
  lockReportRow,
  requireProjectNotes,
  requireReportAccess,
  toReport,
  updateReportRow,
  type ReportAccess,
} from "./reportRows";

const requireUnissued = ({ id, issuedAt }: ReportRow): void => {
  if (issuedAt)
    throw new HttpError(
      422,
      "report_issued",
      `report ${id} is issued, and cannot change`,
    );
};

const requireVersion = ({ version }: ReportRow, baseVersion: number): void => {
  if (baseVersion !== version)
    throw new HttpError(
      409,
      "stale_version",
      `baseVersion ${baseVersion} is not the current version (${version})`,
    );
};

export const createReportHandlers = (
  context: ServerContext,
): Handlers<
  | "listReports"
  | "createReport"
  | "getReport"
  | "updateReport"
  | "deleteReport"
  | "renderReport"
  | "issueReport"
> => {
  const { database, getNow } = context;

  /** Runs `work` in a transaction that holds the lock on the report's row. */
  const writeReport = (
    request: Request,
    work: (transaction: Database, access: ReportAccess) => Promise<ReportRow>,
  ): Promise<ReportRow> =>
    runTransaction(database, async (transaction) => {
      const report = await lockReportRow(transaction, getIdParam(request));
      return work(
        transaction,
        await requireReportAccess(transaction, getUserId(request), report),
      );
    });

  return {
    listReports: async (request, response) => {
      const { project } = await requireProjectAccess(
        database,
        getUserId(request),
        getIdParam(request),
        canInspect,
      );
      response.json({
        reports: await listReportSummaries(database, project.id),
      });
    },

    createReport: async (request, response) => {
      const { user } = getCaller(request);
      const access = await requireProjectAccess(
        database,
        user.id,
        getIdParam(request),
        canInspect,
      );
      const report = await createReport(context, access, {
        language: user.language,
        ...createReportRequestSchema.parse(request.body),
      });
      response.status(201).json(toReport(report));
    },

    getReport: async (request, response) => {
      const { report } = await requireReportAccess(
        database,
        getUserId(request),
        await findReportRow(database, getIdParam(request)),
      );
      response.json(toReport(report));
    },

    updateReport: async (request, response) => {
      const { baseVersion, ...changes } = updateReportRequestSchema.parse(
        request.body,
      );
      const row = await writeReport(
        request,
        async (transaction, { report, actor }) => {
          requireUnissued(report);
          if (!report.webEditable)
            throw new HttpError(
              422,
              "report_not_editable",
              `webEditable of report ${report.id} is false`,
            );
          // The repeat of a save whose reply was lost is no conflict.
          const isRepeat =
            report.version === baseVersion + 1 &&
            report.updatedBy === actor.userId &&
            isDeepStrictEqual(report, { ...report, ...changes });
          if (isRepeat) return report;
          requireVersion(report, baseVersion);
          if (changes.noteIds)
            await requireProjectNotes(
              transaction,
              report.projectId,
              changes.noteIds,
            );
          return updateReportRow(transaction, report.id, {
            ...changes,
            version: report.version + 1,
            updatedBy: actor.userId,
            updatedAt: getNow(),
            pdfState: "none",
            renderId: null,
          });
        },
      );
      response.json(toReport(row));
    },

    deleteReport: async (request, response) => {
      const { pdfMediaId } = await writeReport(
        request,
        (transaction, { report, actor }) => {
          requirePermission(actor, () => canDeleteReport(actor, report));
          requireUnissued(report);
          return updateReportRow(transaction, report.id, {
            ...createReportContent([]),
            filter: {},
            renderId: null,
            deletedAt: getNow(),
          });
        },
      );
      if (pdfMediaId) await deletePdf(context, getMediaUrl(pdfMediaId));
      response.sendStatus(204);
    },

    /** An issued report's PDF is final. Any other follows the notes. */
    renderReport: async (request, response) => {
      const row = await writeReport(request, async (transaction, { report }) =>
        report.issuedAt && report.pdfState === "ready"
          ? report
          : await enqueueRendering(context, transaction, report.id),
      );
      response.status(202).json(toReport(row));
    },

    issueReport: async (request, response) => {
      const row = await writeReport(
        request,
        async (transaction, { report, actor }) => {
          requirePermission(actor, canManageProject);
          requireVersion(
            report,
            issueReportRequestSchema.parse(request.body).baseVersion,
          );
          if (report.issuedAt) return report;
          await updateReportRow(transaction, report.id, {
            issuedBy: actor.userId,
            issuedAt: getNow(),
          });
          return enqueueRendering(context, transaction, report.id);
        },
      );
      response.json(toReport(row));
    },
  };
};
