import type * as english from "../en/projects";

export const projects: typeof english.projects = {
  empty: "Crea tu primer proyecto",
  newProject: "Nuevo proyecto",
  name: "Nombre del proyecto",
  code: "Código",
  startDate: "Fecha de inicio",
  openNoteCount_one: "{{count}} nota abierta",
  openNoteCount_other: "{{count, number}} notas abiertas",
};

export const projectsErrors: typeof english.projectsErrors = {
  already_member: "Esta persona ya está en el proyecto.",
  owner_required:
    "El propietario de la empresa es gestor de todos sus proyectos.",
};
