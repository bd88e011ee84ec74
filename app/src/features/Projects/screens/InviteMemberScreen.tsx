import type { StackScreenProps } from "@app/app/routes";
import { Card } from "@app/components/Card";
import { FormScreen } from "@app/components/FormScreen";
import { Notice } from "@app/components/Notice";
import { Section } from "@app/components/Section";
import { SubmitButton } from "@app/components/SubmitButton";
import { TextField } from "@app/components/TextField";
import { showToast } from "@app/components/Toast";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useDiscardGuard } from "@app/hooks/useDiscardGuard";
import { useForm } from "@app/hooks/useForm";
import { inviteMember } from "@chalkline/common/client/projects";
import { parseAddresses } from "@chalkline/common/forward/addresses";
import { emailSchema } from "@chalkline/common/schemas/fields";
import {
  invitationRequestSchema,
  type InvitationRequest,
} from "@chalkline/common/schemas/projects";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { RoleOptions } from "../components/RoleOptions";

const INITIAL_VALUES: InvitationRequest = { email: "", role: "inspector" };

/** Reads an address as a mail app copies it, "Name <a@example.com>". Other text is returned unchanged. */
const extractAddress = (text: string): string => {
  const {
    addresses: [address, ...otherAddresses],
    invalidParts,
  } = parseAddresses(text);
  return address && otherAddresses.length === 0 && invalidParts.length === 0
    ? address
    : text;
};

const invitationFormSchema = invitationRequestSchema.extend({
  email: z.string().overwrite(extractAddress).pipe(emailSchema),
});

export const InviteMemberScreen = ({
  navigation,
}: StackScreenProps<"InviteMember">): ReactNode => {
  const { t } = useTranslation();
  const { api, client } = useSession();
  const { project } = useProject();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: invitationFormSchema,
    onSubmit: async (invitation) => {
      await client.storeRecords(project.id, {
        memberships: [await inviteMember(api, project.id, invitation)],
      });
      showToast(t("members.invitationSent", { email: invitation.email }));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return (
    <FormScreen
      title={t("members.invite")}
      subtitle={project.name}
      footer={<SubmitButton label={t("members.sendInvitation")} form={form} />}
    >
      <TextField
        autoFocus
        label={t("auth.email")}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...form.getFieldProps("email")}
      />
      <Notice tone="info" message={t("members.inviteNotice")} />
      <Section title={t("members.role")}>
        <Card isPadded={false}>
          <RoleOptions {...form.getFieldProps("role")} />
        </Card>
      </Section>
    </FormScreen>
  );
};
