import type * as english from "../en/sync";

export const sync: typeof english.sync = {
  outbox: "Bandeja de salida",
  offline: "Sin conexión: tu trabajo se guarda en el teléfono",
  offlineWaiting: "Sin conexión: {{items}} en espera",
  offlineReason: "No hay conexión con el servidor. El envío se reanudará solo.",
  sending: "Enviando {{items}}",
  failed_one: "No se ha podido enviar {{count}} elemento",
  failed_other: "No se han podido enviar {{count, number}} elementos",
  listEnd: "{{start}} y {{last}}",
  counts: {
    note_one: "{{count}} nota",
    note_other: "{{count, number}} notas",
    photo_one: "{{count}} foto",
    photo_other: "{{count, number}} fotos",
    forward_one: "{{count}} reenvío",
    forward_other: "{{count, number}} reenvíos",
    message_one: "{{count}} mensaje",
    message_other: "{{count, number}} mensajes",
    report_one: "{{count}} informe",
    report_other: "{{count, number}} informes",
  },
  kinds: {
    newNote: "Nota nueva",
    edit: "Edición",
    statusChange: "Cambio de estado",
    forward: "Reenvío",
    message: "Mensaje de chat",
    report: "Informe",
  },
  empty: "Todo está sincronizado",
  emptyHint:
    "Lo que guardas sin conexión espera aquí hasta llegar al servidor.",
  syncNow: "Sincronizar ahora",
  photosWaiting_one: "{{count}} foto por subir",
  photosWaiting_other: "{{count}} fotos por subir",
  blocked: "A la espera de un cambio anterior que no se ha podido enviar.",
  requeued:
    "El servidor se ha restaurado desde una copia que no incluye este cambio.",
  awaitsNote:
    "La nota aún no ha vuelto al servidor. Esto se enviará cuando se sincronice el teléfono de su autor.",
  shareText: "Compartir el texto",
  sharePhoto: "Compartir la foto {{number}}",
  discardTitle: "¿Descartar lo que no se ha enviado?",
  discardMessage:
    "Su texto y sus fotos, y los cambios posteriores que dependan de ello, se eliminarán de este teléfono. No se puede deshacer.",
};
