import type { StackScreenProps } from "@app/app/routes";
import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { LinkRow } from "@app/components/LinkRow";
import { Screen } from "@app/components/Screen";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { SyncBanner } from "@app/features/Sync/components/SyncBanner";
import { useAction } from "@app/hooks/useAction";
import { useCollection } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import {
  findMembership,
  getMemberName,
  isAssignable,
} from "@chalkline/common/rules/members";
import { canManageProject } from "@chalkline/common/rules/permissions";
import {
  ROLES,
  type Membership,
} from "@chalkline/common/schemas/records/projects";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { MemberSheet } from "../components/MemberSheet";
import { ROLE_ICONS } from "../components/RoleOptions";
import { useActiveSummary } from "../hooks/useActiveSummary";
import { useLeaveProject } from "../hooks/useLeaveProject";

interface MemberCardProps {
  membership: Membership;
  isOwner: boolean;
  onEdit: () => void;
}

const MemberCard = ({
  membership,
  isOwner,
  onEdit,
}: MemberCardProps): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const { actor } = useProject();
  const { userId, role, status, displayName, invitedEmail } = membership;
  const name = getMemberName(membership, t);
  const roleLine = [
    t(`common.roles.${role}`),
    isOwner && t("members.owner"),
    status === "invited" && t("members.invited"),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Card isPadded={false} style={shared.listItem}>
      <LinkRow
        icon={status === "invited" ? "email-outline" : ROLE_ICONS[role]}
        title={userId === actor.userId ? t("members.you", { name }) : name}
        description={
          displayName && invitedEmail
            ? `${roleLine}\n${invitedEmail}`
            : roleLine
        }
        onPress={canManageProject(actor) && !isOwner ? onEdit : undefined}
      />
    </Card>
  );
};

export const MembersScreen = ({
  navigation,
}: StackScreenProps<"Members">): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const { project, actor } = useProject();
  const ownerId = useActiveSummary()?.organizationOwnerId;
  const refresh = useAction(useSession().client.refresh);
  const leaving = useLeaveProject();
  const [editedUserId, setEditedUserId] = useState<string | null>(null);
  const memberships = useCollection("memberships")
    .filter(isAssignable)
    .sort(
      (a, b) =>
        ROLES.indexOf(a.role) - ROLES.indexOf(b.role) ||
        getMemberName(a, t).localeCompare(getMemberName(b, t)),
    );
  const ownMembership = findMembership(memberships, actor.userId);
  const editedMembership = findMembership(memberships, editedUserId);

  return (
    <Screen
      title={t("members.title")}
      subtitle={project.name}
      footer={
        canManageProject(actor) && (
          <Button
            icon="account-plus-outline"
            label={t("members.invite")}
            onPress={() => {
              navigation.navigate("InviteMember");
            }}
          />
        )
      }
    >
      <SyncBanner />
      <FlatList
        data={memberships}
        contentContainerStyle={shared.padded}
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
        renderItem={({ item }) => (
          <MemberCard
            membership={item}
            isOwner={item.userId === ownerId}
            onEdit={() => {
              setEditedUserId(item.userId);
            }}
          />
        )}
        ListFooterComponent={
          ownMembership && actor.userId !== ownerId ? (
            <Button
              mode="text"
              isDestructive
              icon="exit-to-app"
              label={t("members.leave")}
              isLoading={leaving.isRunning}
              onPress={() => {
                leaving.run(ownMembership);
              }}
            />
          ) : undefined
        }
      />
      {editedMembership && (
        <MemberSheet
          membership={editedMembership}
          onClose={() => {
            setEditedUserId(null);
          }}
        />
      )}
    </Screen>
  );
};
