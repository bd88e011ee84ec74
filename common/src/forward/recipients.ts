import { findMembership, isAssignable } from "../rules/members";
import type { ForwardRequest } from "../schemas/forward";
import type { Channel, Dispatch } from "../schemas/records/dispatches";
import type { Membership } from "../schemas/records/projects";

interface Recipient {
  /** `null` for an address outside the project. */
  userId: string | null;
  address: string;
}

/** Returns each person once. A typed address that is a member's counts as that member. */
export const resolveRecipients = (
  recipients: ForwardRequest["recipients"],
  memberships: readonly Membership[],
): Recipient[] => {
  const resolved = recipients.map((recipient): Recipient => {
    if ("userId" in recipient)
      return {
        userId: recipient.userId,
        address:
          findMembership(memberships, recipient.userId)?.invitedEmail ?? "",
      };
    const member = memberships.find(
      (membership) =>
        membership.invitedEmail === recipient.email && isAssignable(membership),
    );
    return { userId: member?.userId ?? null, address: recipient.email };
  });
  return [
    ...new Map(
      resolved.map((recipient) => [
        recipient.userId ?? recipient.address,
        recipient,
      ]),
    ).values(),
  ];
};

/** External addresses get e-mail only, so a forward by chat alone would skip them. */
export const hasUnreachableRecipient = (
  recipients: Recipient[],
  channels: readonly Channel[],
): boolean =>
  !channels.includes("email") &&
  recipients.some(({ userId }) => userId === null);

/** Returns one target per recipient and channel that reaches the recipient. */
export const listDispatchTargets = (
  recipients: Recipient[],
  channels: readonly Channel[],
): Pick<Dispatch, "channel" | "recipient" | "recipientUserId">[] =>
  recipients.flatMap(({ userId, address }) =>
    [...new Set(channels)].flatMap((channel) => {
      const recipient = channel === "chat" ? userId : address;
      return recipient === null
        ? []
        : [{ channel, recipient, recipientUserId: userId }];
    }),
  );
