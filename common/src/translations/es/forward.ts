import type * as english from "../en/forward";

export const forward: typeof english.forward = {
  action: "Reenviar",
  forwardNow: "Reenviar ahora",
  summaries: {
    queued: "Hay un reenvío pendiente de salir",
    sent: "El último reenvío se envió",
    failed: "El último reenvío no llegó a todos. Mira más abajo.",
  },
  form: {
    title: "Reenviar nota",
    preview: "Vista previa del PDF",
    previewOffline: "Disponible con conexión",
    previewPending: "Disponible cuando se sincronice la nota",
    members: "Miembros",
    addresses: "Otras direcciones de correo",
    addressesHint: "Las direcciones externas solo reciben el correo.",
    recent: "Direcciones recientes",
    channel: "Enviar por",
    channelChoices: { both: "Ambos", chat: "Chat", email: "Correo" },
    message: "Mensaje (opcional)",
    send: "Enviar",
    noRecipient: "Elige un miembro o escribe una dirección",
    invalidAddress: "«{{text}}» no es una dirección de correo",
    tooManyRecipients: "Un reenvío admite hasta {{limit}} personas",
  },
  list: {
    title: "Reenvíos",
    channels: { chat: "Chat", email: "Correo" },
    states: { queued: "En cola", sent: "Enviado", failed: "Fallido" },
    sending: "Enviando el PDF",
    offline: "Se enviará cuando haya conexión",
    delayed:
      "El servidor de correo aún no lo ha aceptado. Chalkline sigue intentándolo.",
    waitingForPhotos_one: "Esperando {{count}} foto",
    waitingForPhotos_other: "Esperando {{count}} fotos",
    skipPhotos: "Enviar ahora sin ellas",
    changed: "Modificada desde el envío",
    sendAgain: "Enviar de nuevo",
  },
  email: {
    introduction: "{{senderName}} te ha enviado una nota de {{projectName}}.",
    attachment: "El informe preliminar va adjunto en PDF.",
    reply:
      "Responde a este correo para escribir a {{senderName}}. No necesitas una cuenta.",
  },
};

export const forwardErrors: typeof english.forwardErrors = {
  not_forwardable: "Solo notas graves o urgentes",
  external_needs_email:
    "Las direcciones externas no reciben el chat. Elige Correo o Ambos.",
  email_limit_reached:
    "Puedes enviar hasta 500 correos al día. Usa el chat o reinténtalo mañana.",
  address_rejected:
    "El servidor de correo rechazó esta dirección. Comprueba que esté bien escrita.",
  mailbox_full: "El buzón está lleno o el correo es demasiado grande para él.",
  mail_rejected: "El servidor de correo rechazó este mensaje.",
  mail_unavailable:
    "El servidor de correo no lo aceptó tras horas de intentos.",
  photos_missing: "Algunas fotos no se subieron en 10 minutos.",
  note_pdf_failed: "No se pudo crear el PDF.",
  recipient_removed: "Esta persona ya no está en el proyecto.",
};
