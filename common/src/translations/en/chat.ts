export const chat = {
  projectChat: "Project chat",
  noteChat: "Note chat",
  open: "Open chat",
  projectChatWithUnread: "Project chat ({{count, number}} unread)",
  unread_one: "{{count}} unread message",
  unread_other: "{{count, number}} unread messages",
  empty: "No messages yet",
  emptyHint: "Write the first one. Everyone in the project can read this chat.",
  emptyHintOffline:
    "New messages arrive, and yours are sent, when you are online again.",
  today: "Today",
  message: "Message",
  send: "Send",
  attachPdf: "Attach a PDF",
  removePdf: "Remove the PDF",
  sharePdf: "Share {{name}}",
};

export const chatErrors = {
  chat_pdf_too_large: "A PDF can be up to 50 MB.",
  pdf_missing: "The PDF is no longer on this phone.",
};
