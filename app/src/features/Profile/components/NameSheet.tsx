import { Sheet } from "@app/components/Sheet";
import { SubmitButton } from "@app/components/SubmitButton";
import { useUser } from "@app/context/SessionContext";
import { useGuardedClose } from "@app/hooks/useDiscardGuard";
import { useForm } from "@app/hooks/useForm";
import { profileRequestSchema } from "@chalkline/common/schemas/account";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useProfileUpdate } from "../hooks/useProfileUpdate";
import { NameField } from "./NameField";

export const NameSheet = ({ onClose }: { onClose: () => void }): ReactNode => {
  const { t } = useTranslation();
  const saveProfile = useProfileUpdate();
  const form = useForm({
    initialValues: { displayName: useUser().displayName ?? "" },
    schema: profileRequestSchema,
    onSubmit: async (changes) => {
      await saveProfile(changes);
      onClose();
    },
  });
  const handleClose = useGuardedClose(form.isDirty, onClose);

  return (
    <Sheet
      title={t("profile.name")}
      onClose={handleClose}
      footer={<SubmitButton label={t("common.save")} form={form} />}
    >
      <NameField form={form} hint={t("auth.nameIntro")} />
    </Sheet>
  );
};
