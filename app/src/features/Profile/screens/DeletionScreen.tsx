import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { FormScreen } from "@app/components/FormScreen";
import { Notice } from "@app/components/Notice";
import { showToast } from "@app/components/Toast";
import { useConfirmation } from "@app/context/ConfirmContext";
import { useRuntime } from "@app/context/RuntimeContext";
import { useSession, useUser } from "@app/context/SessionContext";
import { describeOutbox } from "@app/features/Sync/services/describeOutbox";
import { useAction } from "@app/hooks/useAction";
import { useOutbox } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { fetchOwnedOrganizations } from "@chalkline/common/client/deletion";
import {
  planDeletion,
  type SuccessorChoices,
} from "@chalkline/common/rules/deletionPlan";
import type { OwnedOrganization } from "@chalkline/common/schemas/deletion";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { OwnershipSection } from "../components/OwnershipSection";
import { deleteAccount } from "../services/deleteAccount";

const OutboxWarning = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = describeOutbox(
    useOutbox((state) => state.entries),
    t,
  );
  return (
    <Notice
      tone="warning"
      message={items ? t("deletion.unsent", { items }) : null}
    >
      <Button
        mode="text"
        label={t("deletion.openOutbox")}
        onPress={() => {
          navigation.navigate("Outbox");
        }}
      />
    </Notice>
  );
};

const Explanation = (): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  return (
    <Card>
      <View style={shared.tightColumn}>
        <Text role="heading" variant="titleMedium">
          {t("deletion.removedTitle")}
        </Text>
        <Text variant="bodyMedium">{t("deletion.removed")}</Text>
      </View>
      <View style={shared.tightColumn}>
        <Text role="heading" variant="titleMedium">
          {t("deletion.keptTitle")}
        </Text>
        <Text variant="bodyMedium">{t("deletion.kept")}</Text>
        <Text variant="bodyMedium">{t("deletion.unchanged")}</Text>
      </View>
    </Card>
  );
};

export const DeletionScreen = (): ReactNode => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { api, client } = useSession();
  const { email } = useUser();
  const requestConfirmation = useConfirmation();
  const [organizations, setOrganizations] = useState<OwnedOrganization[]>([]);
  const [choices, setChoices] = useState<SuccessorChoices>({});

  useEffect(() => {
    fetchOwnedOrganizations(api).then(setOrganizations, client.reportError);
  }, [api, client]);

  const deletion = useAction(async () => {
    // Fetched again, so that the question states what happens now.
    const currentOrganizations = await fetchOwnedOrganizations(api);
    setOrganizations(currentOrganizations);
    const { message, input } = planDeletion(currentOrganizations, choices, t);
    const isConfirmed = await requestConfirmation({
      title: t("deletion.question"),
      message,
      confirmLabel: t("deletion.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount(runtime, input);
    showToast(t("deletion.requested"));
  });

  return (
    <FormScreen
      title={t("deletion.title")}
      subtitle={email}
      footer={
        <>
          <Notice tone="error" message={deletion.errorMessage} />
          <Button
            isDestructive
            label={t("deletion.request")}
            isLoading={deletion.isRunning}
            onPress={deletion.run}
          />
        </>
      }
    >
      <OutboxWarning />
      {organizations.map((organization) => (
        <OwnershipSection
          key={organization.id}
          organization={organization}
          successorId={choices[organization.id]}
          onChange={(successorId) => {
            setChoices({ ...choices, [organization.id]: successorId });
          }}
        />
      ))}
      <Explanation />
    </FormScreen>
  );
};
