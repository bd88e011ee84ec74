export const history = {
  title: "History",
  transitions: {
    created: "Recorded by {{name}}",
    open: "Reopened by {{name}}",
    in_progress: "Started by {{name}}",
    resolved: "Resolved by {{name}}",
    closed: "Closed by {{name}}",
  },
  edited: "Edited by {{name}}",
  voided: "Voided by {{name}}",
  restored: "Restored by {{name}}",
  conflict:
    "An edit by {{loserName}} was replaced by a later one from {{name}}",
  earlierValue: "{{label}} was",
  emptyValue: "(empty)",
  caption: "Photo caption",
  markup: "Photo markup",
  shapeCount_one: "{{count}} mark",
  shapeCount_other: "{{count}} marks",
  versionsOffline: "Earlier versions appear here when you're online.",
};
