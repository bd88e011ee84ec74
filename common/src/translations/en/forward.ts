export const forward = {
  action: "Forward",
  forwardNow: "Forward now",
  summaries: {
    queued: "A forward is waiting to go out",
    sent: "The last forward was sent",
    failed: "The last forward didn't reach everyone. See below.",
  },
  form: {
    title: "Forward note",
    preview: "Preview the PDF",
    previewOffline: "Available when online",
    previewPending: "Available once the note has synced",
    members: "Members",
    addresses: "Other e-mail addresses",
    addressesHint: "External addresses get e-mail only.",
    recent: "Recent addresses",
    channel: "Send by",
    channelChoices: { both: "Both", chat: "Chat", email: "E-mail" },
    message: "Message (optional)",
    send: "Send",
    noRecipient: "Choose a member or enter an address",
    invalidAddress: "“{{text}}” isn't an e-mail address",
    tooManyRecipients: "A forward can go to up to {{limit}} people",
  },
  list: {
    title: "Forwarded",
    channels: { chat: "Chat", email: "E-mail" },
    states: { queued: "Queued", sent: "Sent", failed: "Failed" },
    sending: "Sending the PDF",
    offline: "Will send when online",
    delayed: "The mail server hasn't accepted it yet. Chalkline keeps trying.",
    waitingForPhotos_one: "Waiting for {{count}} photo",
    waitingForPhotos_other: "Waiting for {{count}} photos",
    skipPhotos: "Send now without them",
    changed: "Changed since sent",
    sendAgain: "Send again",
  },
  email: {
    introduction: "{{senderName}} sent you a note from {{projectName}}.",
    attachment: "The preliminary report is attached as a PDF.",
    reply:
      "Reply to this e-mail to answer {{senderName}}. You don't need an account.",
  },
};

export const forwardErrors = {
  not_forwardable: "Only serious or urgent notes",
  external_needs_email:
    "External addresses can't get chat. Choose E-mail or Both.",
  email_limit_reached:
    "You can send up to 500 e-mails a day. Use chat, or retry tomorrow.",
  address_rejected: "The mail server refused this address. Check its spelling.",
  mailbox_full: "The mailbox is full, or the e-mail is too large for it.",
  mail_rejected: "The mail server refused this e-mail.",
  mail_unavailable: "The mail server didn't accept it after hours of trying.",
  photos_missing: "Some photos weren't uploaded within 10 minutes.",
  note_pdf_failed: "The PDF couldn't be created.",
  recipient_removed: "This person is no longer in the project.",
};
