import type { TFunction } from "i18next";
import { findMembership, isAssignable } from "../rules/members";
import type { ForwardRequest } from "../schemas/forward";
import { MAX_FORWARD_RECIPIENTS, MAX_MESSAGE_LENGTH } from "../schemas/limits";
import {
  CHANNELS,
  type Channel,
  type Dispatch,
} from "../schemas/records/dispatches";
import type { Note } from "../schemas/records/notes";
import type { Membership } from "../schemas/records/projects";
import { parseAddresses } from "./addresses";
import { hasUnreachableRecipient, resolveRecipients } from "./recipients";

export const CHANNEL_CHOICES = ["both", ...CHANNELS] as const;

export interface ForwardValues {
  userIds: string[];
  /** As typed or pasted. */
  addressText: string;
  channelChoice: (typeof CHANNEL_CHOICES)[number];
  message: string;
}

/** Preselects the assignee, or else the recipients and channels of `earlierDispatches`. */
export const getInitialValues = (
  note: Note,
  memberships: readonly Membership[],
  earlierDispatches: Dispatch[],
): ForwardValues => {
  const userIds =
    earlierDispatches.length > 0
      ? earlierDispatches.map(({ recipientUserId }) => recipientUserId)
      : [note.assigneeId];
  const [firstChannel, secondChannel] = new Set(
    earlierDispatches.map(({ channel }) => channel),
  );
  return {
    userIds: [...new Set(userIds)]
      .filter((userId) => userId !== null)
      .filter((userId) => isAssignable(findMembership(memberships, userId))),
    addressText: earlierDispatches
      .filter(({ recipient, recipientUserId }) => recipient && !recipientUserId)
      .map(({ recipient }) => recipient)
      .join("; "),
    channelChoice: firstChannel && !secondChannel ? firstChannel : "both",
    message: "",
  };
};

export const toRequestFields = ({
  userIds,
  addressText,
  channelChoice,
  message,
}: ForwardValues): Omit<ForwardRequest, "id"> => {
  const channels: Channel[] =
    channelChoice === "both" ? [...CHANNELS] : [channelChoice];
  return {
    channels,
    recipients: [
      ...userIds.map((userId) => ({ userId })),
      ...parseAddresses(addressText).addresses.map((email) => ({ email })),
    ],
    message,
  };
};

export type ForwardErrors = Partial<Record<keyof ForwardValues, string>>;

/** Returns the user's words for what the server would refuse, by field. */
export const describeForwardErrors = (
  values: ForwardValues,
  memberships: readonly Membership[],
  t: TFunction,
): ForwardErrors => {
  const { recipients, channels } = toRequestFields(values);
  const [invalidPart] = parseAddresses(values.addressText).invalidParts;
  const errors: ForwardErrors = {};

  if (invalidPart)
    errors.addressText = t("forward.form.invalidAddress", {
      text: invalidPart,
    });
  else if (recipients.length === 0)
    errors.addressText = t("forward.form.noRecipient");
  else if (recipients.length > MAX_FORWARD_RECIPIENTS)
    errors.addressText = t("forward.form.tooManyRecipients", {
      limit: MAX_FORWARD_RECIPIENTS,
    });

  if (
    hasUnreachableRecipient(
      resolveRecipients(recipients, memberships),
      channels,
    )
  )
    errors.channelChoice = t("errors.external_needs_email");
  if (values.message.length > MAX_MESSAGE_LENGTH)
    errors.message = t("validation.tooLong", { limit: MAX_MESSAGE_LENGTH });
  return errors;
};
