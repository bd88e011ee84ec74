import { IconButton } from "@app/components/IconButton";
import { ProjectChatButton } from "@app/features/Chat/components/ProjectChatButton";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** The header buttons of the Notes list. */
export const ListActions = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="chart-box-outline"
        label={t("stats.title")}
        onPress={() => {
          navigation.navigate("Stats");
        }}
      />
      <ProjectChatButton />
    </>
  );
};
