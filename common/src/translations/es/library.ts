import type * as english from "../en/library";

export const library: typeof english.library = {
  search: "Buscar en la biblioteca",
  newItem: "Nuevo elemento",
  tabs: {
    standard: "Normas",
    reference: "Referencias",
    template: "Plantillas",
  },
  kinds: { standard: "Norma", reference: "Referencia", template: "Plantilla" },
  scopes: { project: "Este proyecto", organization: "Toda la empresa" },
  fields: {
    kind: "Tipo",
    title: "Título",
    code: "Código",
    edition: "Edición",
    body: "Texto",
    defaultSeverity: "Gravedad predeterminada",
    standardIds: "Normas que vincula",
    stageTags: "Etiquetas EDT",
    fileUrl: "Archivo adjunto",
    scope: "Disponible para",
  },
  list: {
    tag: "Etiqueta EDT",
    allTags: "Todas las etiquetas",
    scope: "Ámbito",
    allScopes: "Proyecto y empresa",
    noMatch: "No hay coincidencias",
    noMatchHint: "Prueba con menos palabras o borra la búsqueda y los filtros.",
    clearFilters: "Borrar búsqueda y filtros",
    emptyTab: {
      standard: "Aún no hay normas",
      reference: "Aún no hay referencias",
      template: "Aún no hay plantillas",
    },
    empty: "La biblioteca está vacía",
    emptyHintForManager:
      "Empieza con nuestras plantillas de defectos habituales o añade tus propias normas y referencias.",
    emptyHint: "Lo que se añada a la biblioteca aparecerá aquí.",
    addStarters: "Añadir plantillas iniciales",
    startersAdded: "Plantillas iniciales añadidas",
  },
  detail: {
    missing: "Este elemento no está en la biblioteca del proyecto",
    changedAt: "Modificado el {{date}}",
    showFullText: "Ver el texto completo",
    citingNotes: "Notas que lo citan",
    notCited: "Ninguna nota de este proyecto lo cita todavía.",
    showNotes: "Ver las {{count, number}} notas",
    duplicate: "Duplicar",
  },
  sharing: {
    action: "Compartir con toda la empresa",
    title: "¿Compartir con toda la empresa?",
    message:
      "Se verá en todos los proyectos de la empresa, y sus gestores podrán editarlo. No se puede deshacer.",
    standards_one: "También se comparte la norma que vincula.",
    standards_other: "También se comparten las {{count}} normas que vincula.",
    done: "Compartido con toda la empresa",
  },
  deletion: {
    title: "¿Eliminar este elemento?",
    message: {
      project:
        "Las notas que lo citan conservan la cita. Puedes restaurarlo desde Elementos eliminados.",
      organization:
        "Desaparece de todos los proyectos de la empresa. Las notas que lo citan conservan la cita. Puedes restaurarlo desde Elementos eliminados.",
    },
    done: "Elemento eliminado",
    restored: "Elemento restaurado",
    notice: "Este elemento se eliminó de la biblioteca.",
    list: "Elementos eliminados",
    empty: "No hay elementos eliminados",
    emptyHint: "Lo que elimines se queda aquí, listo para restaurar.",
  },
  file: {
    kilobytes: "{{size, number}} kB",
    megabytes: "{{size, number}} MB",
    attach: "Adjuntar un archivo",
    limit: "Un archivo de hasta 50 MB",
    uploading: "Subiendo… {{percent}} %",
    downloading: "Descargando… {{percent}} %",
    downloaded: "Disponible sin conexión",
    notDownloaded: "Toca para descargar",
    needsConnection: "Conéctate para descargar",
  },
  downloads: {
    title: "Descargar todo para usar sin conexión",
    missing_one:
      "{{count, number}} adjunto ({{size}}) aún no está en este teléfono.",
    missing_other:
      "{{count, number}} adjuntos ({{size}}) aún no están en este teléfono.",
    hint: "Los textos de la biblioteca siempre están disponibles sin conexión.",
    start: "Descargar {{size}}",
    stop: "Detener",
    offline: "No tienes conexión. Conéctate para descargar.",
    complete: "Toda la biblioteca está en este teléfono.",
    incomplete:
      "No se pudieron descargar algunos adjuntos. Revisa la conexión y el espacio libre, y vuelve a intentarlo.",
  },
  editor: {
    editTitle: "Editar elemento",
    copyTitle: "{{title}} (copia)",
    templateHint: "Se inserta en la descripción de la nota.",
    noSeverity: "Ninguna",
    addStandard: "Añadir una norma",
    removeEntry: "Quitar {{name}}",
    tagsHint:
      "El elemento se sugiere en las etapas y actividades cuyo nombre contiene una etiqueta.",
    findTag: "Busca o escribe una etiqueta",
    addTag: "Añadir «{{tag}}»",
    noTags:
      "Este proyecto aún no tiene etapas. Escribe una etiqueta, como Cimentación.",
    offline:
      "No tienes conexión. La necesitas para cambiar la biblioteca; lo que has escrito sigue aquí.",
    checkFields: "Revisa los campos marcados.",
    saved: "Guardado en la biblioteca",
  },
  conflict: {
    changed: "Alguien guardó una versión más reciente mientras editabas.",
    changedFields:
      "Alguien guardó una versión más reciente mientras editabas. Cambió: {{fields}}.",
    deleted:
      "Alguien eliminó este elemento mientras editabas. Al guardar se restaura.",
    keepMine: "Conservar mis cambios",
    useTheirs: "Descartar mis cambios",
  },
  picker: {
    title: "Vincular de la biblioteca",
    groups: {
      stage: "Sugeridos para esta etapa",
      cited: "Los más citados",
      other: "Más en la biblioteca",
    },
  },
  links: {
    title: "Elementos vinculados",
    clause: "Apartado",
    clauseHint: "Opcional, como 4.4.1 o Tabla 3",
    addClause: "Toca para indicar el apartado",
    appliesTo: "Se aplica a",
    wholeNote: "Toda la nota",
    deleted: "Eliminado de la biblioteca",
    saveAsTemplate: "Guardar como plantilla",
  },
};

export const libraryErrors: typeof english.libraryErrors = {
  stale_version: "Alguien guardó una versión más reciente mientras tanto.",
  scope_cannot_narrow:
    "Un elemento compartido con toda la empresa no puede volver a un solo proyecto. Duplícalo.",
  attachment_too_large:
    "El archivo es demasiado grande. Un adjunto puede ocupar hasta 50 MB.",
};
