import { useConfirmation } from "@app/context/ConfirmContext";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useAction, type Action } from "@app/hooks/useAction";
import { useLanguage } from "@app/hooks/useLanguage";
import { useOutbox } from "@app/hooks/useReplica";
import { PDF_MIME_TYPE } from "@app/storage/downloadPdf";
import type { NoteFilter } from "@chalkline/common/schemas/noteFilter";
import {
  createReportRequestSchema,
  type CreateReportRequest,
} from "@chalkline/common/schemas/reports";
import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import { generateReportPdf } from "../services/generateReportPdf";
import type { ReportProgress } from "../services/reportFiles";

interface ReportActions {
  sharing: Action;
  sending: Action;
  progress: ReportProgress | null;
  sendState: "unsent" | "queued" | "failed" | "sent";
}

/** Sharing and sending the same notes, in any order and however often, makes one report. */
export const useReportActions = (
  filter: NoteFilter,
  noteIds: string[],
): ReportActions => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { project } = useProject();
  const language = useLanguage();
  const requestConfirmation = useConfirmation();
  const reportIdsByKey = useRef<Partial<Record<string, string>>>({});
  const [sentReport, setSentReport] = useState<{
    id: string;
    key: string;
  } | null>(null);
  const [progress, setProgress] = useState<ReportProgress | null>(null);
  const key = JSON.stringify([filter, noteIds]);

  const buildRequest = (
    webEditable: boolean,
  ): Required<CreateReportRequest> => {
    const id = (reportIdsByKey.current[key] ??= createUuid());
    return {
      ...createReportRequestSchema.parse({ id, filter, noteIds, webEditable }),
      language,
    };
  };

  const sharing = useAction(async () => {
    const path = await generateReportPdf(session, {
      project,
      request: buildRequest(false),
      onProgress: setProgress,
      confirmMissingPhotos: async (count, renderer) =>
        navigation.isFocused() &&
        (await requestConfirmation({
          title: t("reports.preview.missingPhotosTitle", { count }),
          message: t(
            renderer === "phone"
              ? "reports.preview.missingPhotosMessage"
              : "reports.preview.notUploadedMessage",
          ),
          confirmLabel: t("reports.preview.generateAnyway"),
        })),
    });
    setProgress(null);
    if (path && navigation.isFocused())
      await session.device.documents.shareFile(path, PDF_MIME_TYPE);
  });

  const sending = useAction(async () => {
    const request = buildRequest(true);
    await session.client.enqueueRequest({
      kind: "report",
      projectId: project.id,
      title: t("reports.defaultTitle"),
      request,
    });
    setSentReport({ id: request.id, key });
  });

  const sendState = useOutbox(({ entries }) => {
    if (sentReport?.key !== key) return "unsent";
    const queuedEntry = entries.find(
      (entry) => entry.kind === "report" && entry.request.id === sentReport.id,
    );
    if (!queuedEntry) return "sent";
    return queuedEntry.failure ? "failed" : "queued";
  });

  return {
    sharing,
    sending,
    progress: sharing.isRunning ? progress : null,
    sendState,
  };
};
