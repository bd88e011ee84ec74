import { Button } from "@app/components/Button";
import { IconLabel } from "@app/components/IconLabel";
import { Notice } from "@app/components/Notice";
import { useProject } from "@app/context/ProjectContext";
import { useReplica } from "@app/hooks/useReplica";
import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatUserName } from "@chalkline/common/format/notes";
import { canInspect } from "@chalkline/common/rules/permissions";
import type { Dispatch } from "@chalkline/common/schemas/records/dispatches";
import { describeError } from "@chalkline/common/translations/describeError";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useDispatchRequest } from "../hooks/useDispatchRequest";

const STATE_APPEARANCES = {
  queued: { icon: "clock-outline", color: "mutedText" },
  sent: { icon: "check-circle-outline", color: "success" },
  failed: { icon: "alert-circle-outline", color: "error" },
} as const;

export const DispatchRow = ({
  dispatch,
}: {
  dispatch: Dispatch;
}): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const colors = useColors();
  const { actor } = useProject();
  const { id, channel, state, failureReason, recipient, recipientUserId } =
    dispatch;
  const name = useReplica(({ records }) =>
    recipientUserId
      ? formatUserName(records, recipientUserId, t)
      : recipient || t("common.formerMember"),
  );
  const retry = useDispatchRequest([`/dispatches/${id}/retry`]);
  const { icon, color } = STATE_APPEARANCES[state];
  // Missing photos concern the whole forward, whose card explains them once.
  const showsFailure =
    failureReason !== null && failureReason !== "photos_missing";

  return (
    <View style={shared.tightColumn}>
      <View accessible aria-live="polite">
        <Text variant="bodyLarge">{name}</Text>
        <View style={shared.row}>
          <Text variant="bodySmall" style={[shared.fill, shared.mutedText]}>
            {t(`forward.list.channels.${channel}`)}
          </Text>
          <IconLabel
            icon={icon}
            color={colors[color]}
            label={t(`forward.list.states.${state}`)}
          />
        </View>
      </View>
      <Notice
        tone="warning"
        message={dispatch.isDelayed ? t("forward.list.delayed") : null}
      />
      {showsFailure && (
        <Notice
          tone="error"
          message={describeError({ code: failureReason, message: "" }, t)}
        >
          {canInspect(actor) && recipient !== "" && (
            <Button
              mode="text"
              label={t("common.retry")}
              isLoading={retry.isRunning}
              onPress={retry.run}
            />
          )}
        </Notice>
      )}
    </View>
  );
};
