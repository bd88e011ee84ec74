import type * as english from "../en/deletion";

export const deletion: typeof english.deletion = {
  title: "Borrado de datos",
  request: "Solicitar el borrado de datos",
  removedTitle: "Qué se borra",
  removed:
    "Tu cuenta, nombre, correo, contraseña y dispositivos. Sales de todos los proyectos y se cierran todas tus sesiones.",
  keptTitle: "Qué se conserva",
  kept: "Tus notas, fotos, cambios de estado y mensajes siguen en sus proyectos como «Antiguo miembro», también en los PDF que generó Chalkline.",
  unchanged:
    "Los correos ya entregados no se pueden retirar. No se modifican los textos escritos ni los archivos subidos por las personas.",
  unsent:
    "Falta por enviar: {{items}}. Lo pendiente se perderá al borrar tus datos.",
  unsentOnPhone:
    "Lo que tu teléfono aún no haya enviado se perderá, así que deja que se sincronice antes.",
  openOutbox: "Ver lo pendiente",
  chooseSuccessor:
    "Eres propietario de {{name}}. Elige a su próximo propietario, que será gestor de todos sus proyectos.",
  successor: "Próximo propietario",
  companyDeleted_one:
    "{{name}} no tiene otros miembros activos, así que se borrará con su proyecto, incluidas todas las notas, fotos e informes.",
  companyDeleted_other:
    "{{name}} no tiene otros miembros activos, así que se borrará con sus {{count}} proyectos, incluidas todas las notas, fotos e informes.",
  companyTransferred: "La propiedad de {{name}} pasará a {{successor}}.",
  question: "¿Borrar tus datos?",
  irreversible: "Tu cuenta se borra de inmediato, y no se puede deshacer.",
  confirm: "Borrar mis datos",
  requested: "Estamos borrando tus datos",
  requestedHint: "Te lo confirmaremos por correo.",
  email: {
    subject: "Tus datos de Chalkline se han borrado",
    removed:
      "Como pediste, hemos borrado tu cuenta, nombre, correo, contraseña y dispositivos.",
    companyDeleted:
      "{{name}} no tenía otros miembros activos y se ha borrado con sus proyectos.",
    kept: "En los proyectos que continúan, tus notas, cambios de estado y mensajes se conservan como «Antiguo miembro».",
    footnote:
      "Ya no guardamos esta dirección. Si vuelves a iniciar sesión con ella, empezarás con una cuenta nueva y vacía.",
  },
};

export const deletionErrors: typeof english.deletionErrors = {
  successor_required:
    "Tu empresa necesita un próximo propietario. Elige a uno de sus miembros actuales.",
};
