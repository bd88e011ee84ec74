import type * as english from "../en/projects";

export const projects: typeof english.projects = {
  empty: "Crea tu primer proyecto",
  emptyHint: "O pide al gestor de tu proyecto que invite a {{email}}.",
  checkInvitations: "Buscar invitaciones",
  noInvitations: "Aún no hay invitaciones",
  newProject: "Nuevo proyecto",
  current: "Actual",
  showDetails: "Detalles de {{name}}",
  title: "Proyecto",
  settings: "Ajustes del proyecto",
  settingsSaved: "Ajustes del proyecto guardados",
  name: "Nombre del proyecto",
  code: "Código",
  codeHint: "Opcional, como BA-01. Aparece en los informes.",
  startDate: "Fecha de inicio",
  startsOn: "Fecha de inicio: {{date}}",
  timeZone: "Zona horaria",
  timeZoneHint:
    "Las fechas límite y los informes siguen la hora de la obra, ahora {{time}}.",
  company: "Empresa",
  companyName: "Nombre de la empresa",
  companyHint: "Opcional. Los proyectos de una empresa comparten biblioteca.",
  newCompany: "Una nueva empresa propia",
  otherCompanyHint:
    "El propietario de esta empresa también será gestor del proyecto.",
  openNoteCount_one: "{{count}} nota abierta",
  openNoteCount_other: "{{count, number}} notas abiertas",
  logo: {
    title: "Logotipo",
    hint: "Aparece en la cabecera de cada PDF. PNG o JPEG, hasta 5 MB.",
    fromGallery: "Galería",
    fromFiles: "Archivos",
    remove: "Quitar el logotipo",
  },
  regions: {
    Africa: "África",
    America: "América",
    Antarctica: "Antártida",
    Arctic: "Ártico",
    Atlantic: "Atlántico",
    Europe: "Europa",
    Indian: "Océano Índico",
    Pacific: "Pacífico",
  },
};

export const projectsErrors: typeof english.projectsErrors = {
  logo_too_large:
    "El logotipo puede ocupar hasta 5 MB. Elige una imagen más pequeña.",
  gallery_denied:
    "Chalkline no puede abrir tu galería. Permítelo en Ajustes o elige un archivo.",
};
