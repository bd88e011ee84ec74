export const push = {
  title: "{{projectName}} {{noteLabel}}",
  forwarded: "{{severity}}: {{actorName}} forwarded this note to you",
  dispatchFailed:
    "Your forward didn't reach everyone. Open the note to see why.",
  message: "{{actorName}}: {{text}}",
  assigned_one: "{{actorName}} assigned this note to you",
  assigned_other: "{{actorName}} assigned {{count}} notes to you",
  resolved_one: "{{actorName}} resolved your note",
  resolved_other: "{{actorName}} resolved {{count}} of your notes",
  reopened_one: "{{actorName}} reopened this note",
  reopened_other: "{{actorName}} reopened {{count}} of your notes",
};
