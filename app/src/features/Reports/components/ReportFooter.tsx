import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import type { CreateReportRequest } from "@chalkline/common/schemas/reports";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useReportActions } from "../hooks/useReportActions";
import { ReportProgressBar } from "./ReportProgressBar";

const SEND_BUTTONS = {
  unsent: { icon: "monitor-edit", label: "reports.preview.sendToWeb" },
  queued: { icon: "cloud-upload-outline", label: "reports.list.queued" },
  failed: { icon: "cloud-alert-outline", label: "common.syncStates.failed" },
  sent: { icon: "check", label: "reports.preview.sentToWeb" },
} as const;

export const ReportFooter = ({
  filter,
  noteIds,
}: Pick<CreateReportRequest, "filter" | "noteIds">): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing, sending, progress, sendState } = useReportActions(
    filter,
    noteIds,
  );
  const { icon, label } = SEND_BUTTONS[sendState];
  return (
    <>
      <Notice
        tone="error"
        message={sharing.errorMessage ?? sending.errorMessage}
      />
      {progress && <ReportProgressBar {...progress} />}
      <Button
        icon="share-variant-outline"
        label={t("reports.preview.share")}
        isLoading={sharing.isRunning}
        onPress={sharing.run}
      />
      <Button
        mode={sendState === "unsent" ? "outlined" : "contained-tonal"}
        icon={icon}
        label={t(label)}
        onPress={() => {
          if (sendState === "unsent") sending.run();
          else navigation.navigate("Reports", undefined, { pop: true });
        }}
      />
    </>
  );
};
