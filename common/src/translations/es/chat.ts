import type * as english from "../en/chat";

export const chat: typeof english.chat = {
  projectChat: "Chat del proyecto",
  noteChat: "Chat de la nota",
  open: "Abrir chat",
  projectChatWithUnread: "Chat del proyecto ({{count, number}} sin leer)",
  unread_one: "{{count}} mensaje sin leer",
  unread_other: "{{count, number}} mensajes sin leer",
  empty: "Aún no hay mensajes",
  emptyHint:
    "Escribe el primero. Todos los miembros del proyecto pueden leer este chat.",
  emptyHintOffline:
    "Los mensajes nuevos llegarán, y los tuyos se enviarán, cuando vuelvas a tener conexión.",
  today: "Hoy",
  message: "Mensaje",
  send: "Enviar",
  attachPdf: "Adjuntar un PDF",
  removePdf: "Quitar el PDF",
  sharePdf: "Compartir {{name}}",
};

export const chatErrors: typeof english.chatErrors = {
  chat_pdf_too_large: "Un PDF puede ocupar hasta 50 MB.",
  pdf_missing: "El PDF ya no está en este teléfono.",
};
