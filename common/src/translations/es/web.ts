import type * as english from "../en/web";

export const web: typeof english.web = {
  project: "Proyecto",
  theme: "Tema",
  themes: {
    system: "Tema del sistema",
    light: "Tema claro",
    dark: "Tema oscuro",
  },
  signOut: "Cerrar sesión",
  requestAnotherCode: "Pedir otro código",
  offline:
    "No se puede conectar con el servidor; puede que lo que ves no esté al día. Reconectando…",
  noProjects: "Aún no tienes proyectos",
  noProjectsHint:
    "Crea uno en la app móvil de Chalkline o pide a un gestor que invite a {{email}}.",
  checkAgain: "Comprobar de nuevo",
  projectForbidden: "No eres miembro de este proyecto",
  projectForbiddenHint: "Pide a uno de sus gestores que invite a {{email}}.",
  showMyProjects: "Ver mis proyectos",
  filters: {
    shortcut: "Atajo",
    fromDate: "Desde",
    toDate: "Hasta",
    selection_one: "{{count}} nota seleccionada",
    selection_other: "{{count, number}} notas seleccionadas",
  },
  notes: {
    number: "N.º",
    createdAt: "Registrada",
    overdue: "Vencida",
    showMore: "Ver más (quedan {{remaining, number}})",
    empty: "Aún no hay notas",
    emptyHint: "Las notas aparecen aquí cuando se registran en la app móvil.",
    back: "Volver a las notas",
    missing: "Esa nota no existe en este proyecto",
    noBody: "Sin descripción",
    photos: "Fotos",
    links: "Elementos de la biblioteca vinculados",
  },
};
