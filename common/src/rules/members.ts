import type { TFunction } from "i18next";
import type { Membership } from "../schemas/records/projects";

export const findMembership = (
  memberships: readonly Membership[],
  userId: string | null,
): Membership | undefined =>
  memberships.find((membership) => membership.userId === userId);

/** An invited member can be assigned notes before the first sign-in. */
export const isAssignable = (membership: Membership | undefined): boolean =>
  membership !== undefined && membership.status !== "removed";

/** Returns the name, else the invited address, else "Former member". */
export const getMemberName = (
  membership: Membership | undefined,
  t: TFunction,
): string =>
  membership?.displayName ??
  membership?.invitedEmail ??
  t("common.formerMember");
