import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import { Sheet } from "@app/components/Sheet";
import { showToast } from "@app/components/Toast";
import { useConfirmation } from "@app/context/ConfirmContext";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { useCollection } from "@app/hooks/useReplica";
import { changeRole, removeMember } from "@chalkline/common/client/projects";
import { getMemberName } from "@chalkline/common/rules/members";
import { isOpen } from "@chalkline/common/rules/noteState";
import type {
  Membership,
  Role,
} from "@chalkline/common/schemas/records/projects";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RoleOptions } from "./RoleOptions";

/** Lets a manager change a member's role, or remove the member. */
export const MemberSheet = ({
  membership,
  onClose,
}: {
  membership: Membership;
  onClose: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const { api, client, userId } = useSession();
  const requestConfirmation = useConfirmation();
  const notes = useCollection("notes");
  const name = getMemberName(membership, t);
  const isSelf = membership.userId === userId;

  const confirmOwnRoleChange = (): Promise<boolean> =>
    requestConfirmation({
      title: t("members.ownRoleTitle"),
      message: t("members.ownRoleMessage"),
      confirmLabel: t("members.changeRole"),
    });

  const confirmRemoval = (): Promise<boolean> => {
    const count = notes.filter(
      (note) => isOpen(note) && note.assigneeId === membership.userId,
    ).length;
    return requestConfirmation({
      title: t("members.removeTitle", { name }),
      message: [
        t("members.removeMessage"),
        count > 0 && t("members.assignedNotes", { count }),
      ]
        .filter(Boolean)
        .join(" "),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
  };

  const roleChange = useAction(async (role: Role) => {
    if (role === membership.role || (isSelf && !(await confirmOwnRoleChange())))
      return;
    await client.storeRecords(membership.projectId, {
      memberships: [await changeRole(api, membership, role)],
    });
    showToast(
      t("members.roleChanged", { name, role: t(`common.roles.${role}`) }),
    );
    onClose();
  });

  const removal = useAction(async () => {
    if (!(await confirmRemoval())) return;
    await removeMember(api, membership);
    await client.refresh();
    showToast(t("members.removed", { name }));
    onClose();
  });

  const errorMessage = removal.errorMessage ?? roleChange.errorMessage;
  return (
    <Sheet
      title={name}
      layout="rows"
      onClose={onClose}
      footer={
        (errorMessage !== null || !isSelf) && (
          <>
            <Notice tone="error" message={errorMessage} />
            {!isSelf && (
              <Button
                mode="outlined"
                isDestructive
                label={t("members.remove")}
                isLoading={removal.isRunning}
                onPress={removal.run}
              />
            )}
          </>
        )
      }
    >
      <RoleOptions value={membership.role} onChange={roleChange.run} />
    </Sheet>
  );
};
