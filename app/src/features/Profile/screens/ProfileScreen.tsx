import { Card } from "@app/components/Card";
import { LinkRow } from "@app/components/LinkRow";
import { Screen } from "@app/components/Screen";
import { Section } from "@app/components/Section";
import { useUser } from "@app/context/SessionContext";
import { AlertSettings } from "@app/features/Schedule/components/AlertSettings";
import { SyncBanner } from "@app/features/Sync/components/SyncBanner";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { NameSheet } from "../components/NameSheet";
import { PreferenceSettings } from "../components/PreferenceSettings";
import { SignOutRow } from "../components/SignOutRow";

export const ProfileScreen = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shared = useSharedStyles();
  const { displayName, email, hasPassword } = useUser();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen title={t("common.tabs.profile")} subtitle={email}>
      <SyncBanner />
      <ScrollView contentContainerStyle={shared.content}>
        <Section title={t("profile.account")}>
          <Card isPadded={false}>
            <LinkRow
              icon="account-outline"
              title={t("profile.name")}
              description={displayName ?? undefined}
              onPress={() => {
                setIsEditingName(true);
              }}
            />
            <LinkRow
              icon="lock-outline"
              title={t(
                hasPassword ? "profile.changePassword" : "profile.setPassword",
              )}
              description={
                hasPassword ? undefined : t("profile.setPasswordHint")
              }
              onPress={() => {
                navigation.navigate("Password");
              }}
            />
          </Card>
        </Section>
        <AlertSettings />
        <PreferenceSettings />
        <Card isPadded={false}>
          <SignOutRow />
          <LinkRow
            isDestructive
            icon="delete-outline"
            title={t("deletion.request")}
            onPress={() => {
              navigation.navigate("Deletion");
            }}
          />
        </Card>
      </ScrollView>
      {isEditingName && (
        <NameSheet
          onClose={() => {
            setIsEditingName(false);
          }}
        />
      )}
    </Screen>
  );
};
