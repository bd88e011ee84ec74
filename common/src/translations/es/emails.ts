import type * as english from "../en/emails";

export const emails: typeof english.emails = {
  code: {
    subject: "{{code}} es tu código de Chalkline",
    heading: "Tu código de acceso",
    instruction:
      "Escribe este código en Chalkline. Sirve una sola vez, durante 10 minutos.",
    footnote: "Si no lo has pedido, puedes ignorar este correo.",
  },
  invitation: {
    subject: "{{inviterName}} te ha invitado a {{projectName}}",
    heading: "Únete a {{projectName}}",
    instruction:
      "{{inviterName}} te ha añadido a este proyecto con el rol «{{role}}». Inicia sesión con esta dirección, en la app o en la web, y verás el proyecto.",
    open: "Abrir Chalkline",
    footnote:
      "Chalkline guarda las notas de inspección y los informes de una obra. Si no esperabas este correo, puedes ignorarlo.",
  },
};
