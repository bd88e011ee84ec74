import type * as english from "../en/filter";

export const filter: typeof english.filter = {
  allNotes: "Todas las notas",
  deleted: "(ya no existe)",
  libraryItem: "Elemento de la biblioteca: {{title}}",
  fromDate: "Registradas desde el {{date}}",
  toDate: "Registradas hasta el {{date}}",
  query: "Búsqueda: «{{query}}»",
  selection_one: "{{count}} nota seleccionada",
  selection_other: "{{count, number}} notas seleccionadas",
};
