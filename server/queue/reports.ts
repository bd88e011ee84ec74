import { randomUUID } from "node:crypto";
import { formatReportFileName } from "@chalkline/common/format/reports";
import { getMediaId, getMediaUrl } from "@chalkline/common/schemas/media";
import { getTranslator } from "@chalkline/common/translations/i18n";
import { and, eq } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { pdfDocuments } from "../database/schema/documents";
import { reports, type ReportRow } from "../database/schema/reports";
import { runTransaction } from "../database/transaction";
import { deletePdf, storePdf } from "../pdf/storedPdfs";
import { loadReportDocument } from "../routes/reports/loadReportDocument";
import {
  findReportRow,
  lockReportRow,
  updateReportRow,
} from "../routes/reports/reportRows";
import { enqueueJob, startJobWorker } from "./jobQueue";

const RENDER_JOB = {
  name: "render-report",
  schema: z.object({ reportId: z.string(), renderId: z.string() }),
  // A user is waiting, so a failure is reported within seconds.
  queueOptions: { retryLimit: 2, retryDelay: 1, expireInSeconds: 300 },
  // One at a time, which leaves worker threads free for urgent forwards.
  concurrency: 1,
};

/** Queues a rendering, which supersedes any earlier one that has not finished. */
export const enqueueRendering = async (
  context: ServerContext,
  transaction: Database,
  reportId: string,
): Promise<ReportRow> => {
  const renderId = randomUUID();
  await enqueueJob(context, transaction, RENDER_JOB, { reportId, renderId });
  return updateReportRow(transaction, reportId, {
    renderId,
    pdfState: "rendering",
  });
};

/** Returns the media id of an up-to-date PDF: the last one if its blocks are unchanged. */
const renderReport = async (
  context: ServerContext,
  report: ReportRow,
): Promise<string> => {
  const { pdfMediaId, reportNumber, language, createdBy } = report;
  const { document, project } = await loadReportDocument(context, report);
  if (pdfMediaId) {
    const matchCount = await context.database.$count(
      pdfDocuments,
      and(
        eq(pdfDocuments.mediaId, pdfMediaId),
        eq(pdfDocuments.document, document),
      ),
    );
    if (matchCount > 0) return pdfMediaId;
  }
  const fileName = formatReportFileName(
    project,
    reportNumber,
    getTranslator(language),
  );
  return getMediaId(
    await storePdf(context, document, {
      project,
      kind: "report",
      fileName,
      createdBy,
    }),
  );
};

/** Makes `mediaId` the report's PDF unless `renderId` was superseded. Returns the PDF that is left unused. */
const commitRendering = (
  database: Database,
  { reportId, renderId }: z.infer<typeof RENDER_JOB.schema>,
  mediaId: string,
): Promise<string | null> =>
  runTransaction(database, async (transaction) => {
    const report = await lockReportRow(transaction, reportId);
    const isCurrent = report?.renderId === renderId;
    if (isCurrent)
      await updateReportRow(transaction, reportId, {
        pdfMediaId: mediaId,
        pdfState: "ready",
        renderId: null,
      });
    if (report?.pdfMediaId === mediaId) return null;
    return isCurrent ? report.pdfMediaId : mediaId;
  });

export const startReportWorker = (context: ServerContext): Promise<void> =>
  startJobWorker(context, RENDER_JOB, async (job, { isLast }) => {
    const { database } = context;
    const report = await findReportRow(database, job.reportId);
    if (report?.renderId !== job.renderId) return;
    try {
      const unusedMediaId = await commitRendering(
        database,
        job,
        await renderReport(context, report),
      );
      if (unusedMediaId) await deletePdf(context, getMediaUrl(unusedMediaId));
    } catch (error) {
      if (isLast)
        await database
          .update(reports)
          .set({ pdfState: "failed" })
          .where(
            and(
              eq(reports.id, job.reportId),
              eq(reports.renderId, job.renderId),
            ),
          );
      throw error;
    }
  });
