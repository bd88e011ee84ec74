export const notifications = {
  prompt:
    "Get notified when a note is sent or assigned to you, or gets a reply.",
  accept: "Notify me",
  decline: "No thanks",
  blockedByForm: "Save or discard your changes, then open the notification.",
  open: "Open",
};
