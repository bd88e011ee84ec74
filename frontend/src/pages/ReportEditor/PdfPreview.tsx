import { TransientError } from "@chalkline/common/client/errors";
import { requestReportPdf } from "@chalkline/common/client/reports";
import { LoadFailure } from "@web/components/LoadFailure";
import { Loading } from "@web/components/Loading";
import { useSession } from "@web/context/SessionContext";
import { useRequest } from "@web/hooks/useRequest";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAutosave } from "./AutosaveContext";

/** Media is served as an attachment, so the frame shows a copy in memory. */
const PdfFrame = ({ pdf }: { pdf: Blob }): ReactNode => {
  const { t } = useTranslation();
  const showPdf = useCallback(
    (frame: HTMLIFrameElement) => {
      const url = URL.createObjectURL(pdf);
      frame.src = `${url}#navpanes=0`;
      return () => {
        URL.revokeObjectURL(url);
      };
    },
    [pdf],
  );
  return (
    <iframe
      ref={showPdf}
      className="pdf-frame"
      title={t("reports.editor.pdfPreview")}
    />
  );
};

/** Saves the edits, and shows the server's PDF in the browser's viewer. */
export const PdfPreview = (): ReactNode => {
  const { t } = useTranslation();
  const { api } = useSession();
  const { flush } = useAutosave();
  const {
    value: pdf,
    errorMessage,
    retry,
  } = useRequest(
    useCallback(async () => {
      const { pdfUrl } = await requestReportPdf(api, (await flush()).id);
      const response = await fetch(pdfUrl);
      if (!response.ok)
        throw new TransientError(
          "server_error",
          `GET ${pdfUrl} returned status ${response.status}`,
        );
      return response.blob();
    }, [api, flush]),
  );

  if (errorMessage)
    return (
      <LoadFailure
        title={t("reports.editor.previewFailed")}
        message={errorMessage}
        onRetry={retry}
      />
    );
  return pdf ? (
    <PdfFrame pdf={pdf} />
  ) : (
    <Loading message={t("reports.progress.print")} />
  );
};
