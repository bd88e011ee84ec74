import type * as english from "../en/push";

export const push: typeof english.push = {
  title: "{{projectName}} {{noteLabel}}",
  forwarded: "{{severity}}: {{actorName}} te reenvió esta nota",
  dispatchFailed:
    "Tu reenvío no llegó a todos. Abre la nota para ver el motivo.",
  message: "{{actorName}}: {{text}}",
  assigned_one: "{{actorName}} te asignó esta nota",
  assigned_other: "{{actorName}} te asignó {{count}} notas",
  resolved_one: "{{actorName}} resolvió tu nota",
  resolved_other: "{{actorName}} resolvió {{count}} de tus notas",
  reopened_one: "{{actorName}} reabrió esta nota",
  reopened_other: "{{actorName}} reabrió {{count}} de tus notas",
};
