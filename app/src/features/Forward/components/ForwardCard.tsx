import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { Notice } from "@app/components/Notice";
import { useProject } from "@app/context/ProjectContext";
import { PdfAttachment } from "@app/features/Chat/components/PdfAttachment";
import { useLanguage } from "@app/hooks/useLanguage";
import { useReplica } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatDateTime } from "@chalkline/common/format/dates";
import { formatUserName } from "@chalkline/common/format/notes";
import type { DispatchGroup } from "@chalkline/common/forward/rules";
import { canInspect } from "@chalkline/common/rules/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useDispatchRequest } from "../hooks/useDispatchRequest";
import { DispatchRow } from "./DispatchRow";

/** Says that the server waits for photos, or has stopped waiting for them. */
const PhotoNotice = ({
  group: { forwardId, dispatches },
}: {
  group: DispatchGroup;
}): ReactNode => {
  const { t } = useTranslation();
  const { actor } = useProject();
  const skipPhotos = useDispatchRequest([`/forwards/${forwardId}/skip-photos`]);
  const expiredDispatches = dispatches.filter(
    ({ failureReason }) => failureReason === "photos_missing",
  );
  const retry = useDispatchRequest(
    expiredDispatches.map(({ id }) => `/dispatches/${id}/retry`),
  );
  const count = Math.max(
    ...dispatches.map(({ awaitedPhotoCount }) => awaitedPhotoCount),
  );
  const hasExpired = expiredDispatches.length > 0;
  if (count === 0 && !hasExpired) return null;
  return (
    <Notice
      tone={hasExpired ? "error" : "info"}
      message={
        hasExpired
          ? t("errors.photos_missing")
          : t("forward.list.waitingForPhotos", { count })
      }
    >
      {canInspect(actor) && (
        <>
          {hasExpired && (
            <Button
              mode="text"
              label={t("common.retry")}
              isLoading={retry.isRunning}
              onPress={retry.run}
            />
          )}
          <Button
            mode="text"
            label={t("forward.list.skipPhotos")}
            isLoading={skipPhotos.isRunning}
            onPress={skipPhotos.run}
          />
        </>
      )}
    </Notice>
  );
};

/** A forward that the server has accepted. */
export const ForwardCard = ({ group }: { group: DispatchGroup }): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const language = useLanguage();
  const { project } = useProject();
  const senderName = useReplica(({ records }) =>
    formatUserName(records, group.senderId, t),
  );
  const { pdfUrl, pdfName } =
    group.dispatches.find(({ state }) => state === "sent") ?? {};
  return (
    <Card>
      <View style={shared.column}>
        <Text variant="bodyMedium" style={shared.mutedText}>
          {[
            senderName,
            formatDateTime(group.at, project.timeZone, language),
          ].join(" · ")}
        </Text>
        {group.dispatches.map((dispatch) => (
          <DispatchRow key={dispatch.id} dispatch={dispatch} />
        ))}
        <PhotoNotice group={group} />
        {pdfUrl && pdfName ? (
          <PdfAttachment mediaUrl={pdfUrl} name={pdfName} />
        ) : null}
      </View>
    </Card>
  );
};
