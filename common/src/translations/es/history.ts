import type * as english from "../en/history";

export const history: typeof english.history = {
  title: "Historial",
  transitions: {
    created: "Registrada por {{name}}",
    open: "Reabierta por {{name}}",
    in_progress: "Iniciada por {{name}}",
    resolved: "Resuelta por {{name}}",
    closed: "Cerrada por {{name}}",
  },
  edited: "Editada por {{name}}",
  voided: "Anulada por {{name}}",
  restored: "Restaurada por {{name}}",
  conflict:
    "Un cambio de {{loserName}} fue sustituido por otro posterior de {{name}}",
  earlierValue: "{{label}} (antes)",
  emptyValue: "(vacío)",
  caption: "Pie de foto",
  markup: "Marcas de la foto",
  shapeCount_one: "{{count}} marca",
  shapeCount_other: "{{count}} marcas",
  versionsOffline:
    "Las versiones anteriores aparecen aquí cuando tienes conexión.",
};
