import type * as english from "../en/members";

export const members: typeof english.members = {
  title: "Miembros",
  count_one: "{{count}} persona",
  count_other: "{{count, number}} personas",
  you: "{{name}} (tú)",
  owner: "Propietario de la empresa",
  invited: "Invitación enviada",
  role: "Rol",
  roleDescriptions: {
    manager:
      "Dirige el proyecto: miembros, plan, biblioteca e informes emitidos",
    inspector: "Registra y reenvía notas, y redacta informes",
    responsible: "Corrige y resuelve las notas que se le asignan",
  },
  invite: "Invitar a un miembro",
  inviteNotice: "Todos los roles pueden leer todas las notas de este proyecto.",
  sendInvitation: "Enviar invitación",
  invitationSent: "Invitación enviada a {{email}}",
  roleChanged: "Nuevo rol de {{name}}: {{role}}",
  ownRoleTitle: "¿Dejar de ser gestor?",
  ownRoleMessage: "Solo otro gestor podrá devolverte este rol.",
  changeRole: "Cambiar rol",
  remove: "Quitar del proyecto",
  removeTitle: "¿Quitar a {{name}}?",
  removeMessage:
    "Perderá el acceso a este proyecto. Sus notas y mensajes se conservan.",
  assignedNotes_one:
    "Tiene asignada {{count}} nota abierta, que habrá que reasignar.",
  assignedNotes_other:
    "Tiene asignadas {{count, number}} notas abiertas, que habrá que reasignar.",
  removed: "Se ha quitado a {{name}}",
  leave: "Salir del proyecto",
  leaveTitle: "¿Salir de este proyecto?",
  leaveMessage:
    "Perderás el acceso hasta que un gestor vuelva a invitarte. Tus notas y mensajes se conservan.",
  leaveUnsent:
    "Falta por enviar: {{items}}. Si sales ahora, no llegará al proyecto.",
};

export const membersErrors: typeof english.membersErrors = {
  already_member: "Esta persona ya está en el proyecto.",
  owner_required:
    "El propietario de la empresa es gestor de todos sus proyectos.",
};
