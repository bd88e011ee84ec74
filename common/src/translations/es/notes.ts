import type * as english from "../en/notes";

export const notes: typeof english.notes = {
  newNote: "Nueva nota",
  list: {
    empty: "Aún no hay notas: toca + para registrar una",
    emptyForResponsible: "Aún no hay notas",
    emptyHintForResponsible:
      "Las notas aparecen aquí cuando los inspectores las registran.",
    noMatch: "Ninguna nota coincide",
    noMatchHint: "Prueba con otras palabras o quita los filtros.",
    search: "Buscar notas",
    count_one: "{{count}} nota",
    count_other: "{{count, number}} notas",
    downloading: "Descargando notas: {{count, number}} hasta ahora",
    untitled: "Sin título",
    draftKinds: {
      new: "Borrador",
      edit: "Edición sin guardar",
      resolution: "Resolución sin guardar",
    },
  },
  filters: {
    title: "Filtros",
    clear: "Quitar filtros",
    show_one: "Ver {{count}} nota",
    show_other: "Ver {{count, number}} notas",
    fromDate: "Registradas desde",
    toDate: "Registradas hasta",
    libraryItem: "Elemento de la biblioteca",
    voided: "Solo notas anuladas",
  },
  editor: {
    editTitle: "Editar nota",
    saveAndNext: "Guardar y otra",
    saved: "Nota guardada",
    checkFields: "Revisa los campos marcados en rojo.",
    discardDraft: "Descartar borrador",
    discardTitle: "¿Descartar este borrador?",
    discardMessage:
      "El texto y las fotos sin guardar se eliminarán de este teléfono.",
    locationHint: "Planta 2, eje C4",
  },
  photos: {
    camera: "Cámara",
    gallery: "Galería",
    label: "Foto {{number}}",
    position: "{{number}} de {{total}}",
    editHint: "Toca una foto para marcarla, ponerle pie o quitarla.",
    permissionDenied:
      "Chalkline no tiene permiso para usar la cámara o tus fotos. Concédelo en Ajustes o guarda la nota sin foto.",
    notUploaded: "Aún sin subir",
    unavailable: "Disponible con conexión",
    before: "Antes",
    after: "Después",
  },
  markup: {
    title: "Marcar foto",
    canvas: "Foto. Arrastra para dibujar.",
    tools: { arrow: "Flecha", circle: "Círculo", freehand: "Trazo" },
    undo: "Deshacer",
    caption: "Pie de foto",
    remove: "Quitar foto",
    removeTitle: "¿Quitar esta foto?",
    removeMessage: "También se quitarán su pie y sus marcas.",
    limitReached:
      "Esta foto no admite más marcas. Deshaz una para seguir dibujando.",
  },
  detail: {
    title: "Nota #{{number}}",
    titleWithoutNumber: "Nota",
    missing: "Esta nota no está en tu teléfono",
    missingHint: "Aparecerá aquí cuando el proyecto se sincronice.",
    due: "Vence el {{date}}",
    overdue: "Venció el {{date}}",
    voided: "Anulada",
    voidedNotice:
      "Esta nota está anulada. No cuenta en estadísticas ni informes.",
    void: "Anular nota",
    voidTitle: "¿Anular esta nota?",
    voidMessage:
      "Saldrá de la lista, las estadísticas y los informes. Podrás encontrarla con los filtros y restaurarla.",
    assignToMe: "Asignármela",
    start: "Empezar",
    resolve: "Resolver",
    close: "Cerrar nota",
    reopen: "Reabrir",
    reopenReason: "¿Qué falta por corregir?",
    versionRestored: "Versión anterior restaurada",
  },
  resolution: {
    title: "Resolver nota",
    comment: "Qué se ha hecho (opcional)",
    photos: "Fotos de la reparación",
    submit: "Marcar como resuelta",
  },
  conflict: {
    inList: "Tu cambio en «{{label}}» fue sustituido por otro posterior.",
    inDetail:
      "Un cambio tuyo fue sustituido por otro posterior. Sigue en el historial, donde puedes restaurarlo.",
    review: "Revisar",
    acknowledge: "Entendido",
  },
};
