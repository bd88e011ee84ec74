import { THEME_CHOICES } from "@app/app/runtime";
import { Card } from "@app/components/Card";
import { Section } from "@app/components/Section";
import { SelectRow } from "@app/components/SelectRow";
import { useRuntime } from "@app/context/RuntimeContext";
import { useUser } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { LANGUAGES } from "@chalkline/common/schemas/account";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useProfileUpdate } from "../hooks/useProfileUpdate";

export const PreferenceSettings = (): ReactNode => {
  const { t } = useTranslation();
  const user = useUser();
  const { themeChoice } = useRuntime();
  const theme = useStore(themeChoice.store);
  const profileUpdate = useAction(useProfileUpdate(), "toast");
  const themeUpdate = useAction(themeChoice.set, "toast");

  return (
    <Section title={t("profile.preferences")}>
      <Card isPadded={false}>
        <SelectRow
          icon="translate"
          title={t("profile.language")}
          options={LANGUAGES.map((value) => ({
            value,
            label: t(`profile.languages.${value}`),
          }))}
          value={user.language}
          onChange={(language) => {
            profileUpdate.run({ language });
          }}
        />
        <SelectRow
          icon="theme-light-dark"
          title={t("profile.theme")}
          options={THEME_CHOICES.map((value) => ({
            value,
            label: t(`profile.themes.${value}`),
          }))}
          value={theme}
          onChange={themeUpdate.run}
        />
      </Card>
    </Section>
  );
};
