import type * as english from "../en/reports";

export const reports: typeof english.reports = {
  title: "Informes",
  fromFilter: "Informe del filtro",
  defaultTitle: "Informe de inspección",
  label: "Informe {{number}}",
  labelWithoutNumber: "Informe",
  statuses: {
    shared: "Compartido desde un teléfono",
    draft: "En edición web",
    issued: "Emitido",
  },
  tooManyNotes:
    "Un informe admite hasta {{limit, number}} notas y este filtro tiene {{noteCount, number}}. Acota el filtro.",
  progress: {
    photos: "Obteniendo las fotos…",
    sync: "Enviando tus últimas notas…",
    print: "Generando el PDF…",
    render: "El servidor está generando el PDF…",
    download: "Descargando el PDF…",
  },
  list: {
    empty: "Aún no hay informes",
    emptyHint: "Filtra las notas y crea un informe con ellas.",
    loadFailed: "No se han podido cargar los informes",
    queued: "Se enviará cuando haya conexión",
    savedCopies: "Guardados en este teléfono",
    newReport: "Nuevo informe",
    notes: "Notas",
    updated: "Último cambio",
  },
  preview: {
    title: "Vista del informe",
    empty: "No hay notas para este informe",
    emptyHint:
      "Cambia el filtro para incluir alguna. Los borradores y las notas anuladas no cuentan.",
    share: "Compartir PDF",
    sendToWeb: "Enviar a edición web",
    sentToWeb: "Enviado a edición web",
    serverRenders:
      "Con más de {{limit}} fotos, el PDF se genera en el servidor y hace falta conexión.",
    missingPhotosTitle_one: "{{count}} foto no está disponible",
    missingPhotosTitle_other: "{{count, number}} fotos no están disponibles",
    missingPhotosMessage:
      "Las fotos que no están en este teléfono y no se pueden descargar ahora salen como un recuadro vacío en el PDF.",
    notUploadedMessage:
      "Las fotos que aún no han llegado al servidor salen como un recuadro vacío en el PDF.",
    generateAnyway: "Generar igualmente",
  },
  document: {
    kind: "Informe técnico",
    number: "Número de informe",
    unnumbered: "Aún sin asignar",
    date: "Fecha",
    issuedBy: "Emitido por",
    filter: "Filtro",
    introduction: "Introducción",
    summary: "Resumen",
    total: "Total",
    register: "Registro de notas",
    noteNumber: "N.º",
    note: "Nota",
    findings: "Hallazgos: {{stage}}",
    unresolved: "Abiertas o en curso",
    noNotes: "Este informe no tiene notas.",
    standards: "Normas y referencias citadas",
    citation: "Documento",
    citedIn: "Citado en",
    conclusion: "Conclusión",
  },
  editor: {
    loadFailed: "No se ha podido abrir este informe",
    previewFailed: "No se ha podido mostrar el PDF",
    showMore: "Mostrar más (quedan {{remainingCount, number}})",
    moreLibraryItems: "Busca para encontrar los demás elementos.",
    reportTitle: "Título del informe",
    saveStates: {
      saved: "Todos los cambios guardados",
      saving: "Guardando…",
      retrying: "Aún sin guardar: reintentando…",
      refused: "Sin guardar",
    },
    conflict:
      "Otra persona ha guardado una versión más reciente de este informe. Lo que has escrito sigue aquí, pero no está guardado. Si lo conservas, solo se sustituyen las partes que has cambiado.",
    keepMine: "Conservar mis cambios",
    discardMine: "Descartar mis cambios",
    issuedNotice: "{{name}} emitió este informe el {{date}}. Está bloqueado.",
    sharedNotice:
      "Este informe se compartió tal cual desde un teléfono. Envíalo a edición web para cambiarlo.",
    toolbar: "Formato",
    commands: {
      heading: "Encabezado",
      subheading: "Subencabezado",
      bold: "Negrita",
      italic: "Cursiva",
      bulletList: "Lista con viñetas",
      orderedList: "Lista numerada",
      undo: "Deshacer",
      redo: "Rehacer",
    },
    insertFromLibrary: "Insertar de la biblioteca",
    searchLibrary: "Buscar en la biblioteca",
    emptyLibrary: "La biblioteca aún no tiene textos.",
    notesHint:
      "Estos cambios solo afectan a este informe. Las notas quedan tal como se registraron.",
    moveUp: "Subir",
    moveDown: "Bajar",
    removeNote: "Quitar del informe",
    reword: "Reescribir",
    reworded: "Reescrita para este informe",
    noteTitle: "Título en este informe",
    noteBody: "Descripción en este informe",
    restoreWording: "Usar el texto de la nota",
    includePhoto: { finding: "Incluir", repair: "Incluir reparación" },
    omittedNotes_one: "Se puede añadir {{count}} nota más a este informe",
    omittedNotes_other:
      "Se pueden añadir {{count, number}} notas más a este informe",
    addNote: "Añadir al informe",
    previewPdf: "Ver PDF",
    pdfPreview: "Vista previa del PDF",
    downloadPdf: "Descargar PDF",
    issue: "Emitir informe",
    issueTitle: "¿Emitir este informe?",
    issueMessage:
      "Su PDF se guarda tal como está ahora y el informe ya no se podrá editar ni eliminar.",
    deleteReport: "Eliminar informe",
    deleteTitle: "¿Eliminar este informe?",
    deleteMessage:
      "Su texto y su PDF se eliminan para todos. Las notas no cambian.",
  },
};

export const reportsErrors: typeof english.reportsErrors = {
  report_issued: "Este informe ya se ha emitido y no se puede cambiar.",
  report_not_editable: "Este informe no se ha enviado a edición web.",
  report_unsaved:
    "Tus últimos cambios aún no están guardados. Inténtalo de nuevo cuando lo estén.",
  report_pdf_failed: "No se ha podido generar el PDF. Inténtalo de nuevo.",
  report_too_large:
    "No se puede guardar: el texto es demasiado largo o una lista tiene más de 10 niveles.",
  report_needs_connection:
    "Con más de 100 fotos, el PDF se genera en el servidor. Conéctate o acota el filtro.",
};
