import { Button } from "@app/components/Button";
import { showToast } from "@app/components/Toast";
import { useAction } from "@app/hooks/useAction";
import { useLanguage } from "@app/hooks/useLanguage";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLibraryActions } from "../../hooks/useLibraryActions";

export const StarterTemplatesButton = (): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { addStarterTemplates } = useLibraryActions();
  const addition = useAction(async () => {
    await addStarterTemplates(language);
    showToast(t("library.list.startersAdded"));
  }, "toast");
  return (
    <Button
      label={t("library.list.addStarters")}
      isLoading={addition.isRunning}
      onPress={addition.run}
    />
  );
};
