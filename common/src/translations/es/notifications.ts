import type * as english from "../en/notifications";

export const notifications: typeof english.notifications = {
  prompt:
    "Entérate al momento cuando te envíen o asignen una nota, o te respondan.",
  accept: "Avisarme",
  decline: "No, gracias",
  blockedByForm: "Guarda o descarta tus cambios y abre la notificación.",
  open: "Abrir",
};
