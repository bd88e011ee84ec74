import type * as english from "../en/schedule";

export const schedule: typeof english.schedule = {
  today: "Hoy",
  collapseAll: "Contraer todo",
  expandAll: "Desplegar todo",
  openNotes_one: "{{count, number}} nota abierta",
  openNotes_other: "{{count, number}} notas abiertas",
  more: "y {{count, number}} más",
  empty: {
    title: "Aún no hay plan de obra",
    forManager:
      "Importa un archivo XML de Microsoft Project y todos recibirán un aviso antes de cada actividad.",
    forMember: "Aparecerá aquí cuando se importe.",
  },
  columns: {
    name: "Etapa o actividad",
    start: "Inicio",
    finish: "Fin",
    status: "Estado",
  },
  timing: {
    past: "Pasada",
    current: "En marcha",
    today: "Empieza hoy",
    future_one: "Empieza mañana",
    future_other: "Empieza en {{count, number}} días",
  },
  stage: {
    actions: "Acciones de {{name}}",
    seeNotes: "Ver notas",
    add: "Añadir etapa",
    addChild: "Añadir subetapa",
    rename: "Renombrar etapa",
    delete: "Eliminar etapa",
    saved: "Etapa guardada",
    name: "Nombre",
    code: "Código (opcional)",
    inside: "Dentro de {{name}}",
    importedHint:
      "Esta etapa viene del archivo del plan. La próxima importación deshará este cambio, salvo que lo hagas también en el archivo.",
    deleteQuestion: "¿Eliminar esta etapa?",
    deleteToParent:
      "Las notas, actividades y subetapas de «{{name}}» suben un nivel.",
    deleteToTop:
      "Las notas y actividades de «{{name}}» se conservan sin etapa, y sus subetapas suben un nivel.",
  },
  activity: {
    title: "Actividad",
    standards: "Normas",
    practices: "Buenas prácticas",
    noGuidance:
      "Aún no hay normas ni prácticas. Los elementos de la biblioteca aparecen aquí cuando una de sus etiquetas coincide con esta actividad o su etapa.",
    link: "Vincular norma o práctica",
    unlink: "Desvincular {{title}}",
    missing: "El plan ha cambiado",
    missingHint: "Este trabajo se ha movido o eliminado.",
    openSchedule: "Abrir el plan",
  },
  import: {
    action: "Importar XML",
    title: "Importar plan",
    checking: "Comprobando el archivo…",
    confirm: "Importar",
    chooseAnother: "Elegir otro archivo",
    done: "Plan importado",
    unconfirmed: "Nada cambia hasta que importes.",
    formatHint:
      "En tu programa de planificación, guarda o exporta el plan como XML de Microsoft Project (.xml) y elige ese archivo. No se ha cambiado nada.",
    removedHint: "Se quitan del plan. Las etapas con notas se conservan.",
    outcomes: {
      added_one: "{{count, number}} añadida",
      added_other: "{{count, number}} añadidas",
      updated_one: "{{count, number}} actualizada",
      updated_other: "{{count, number}} actualizadas",
      skipped_one: "{{count, number}} omitida",
      skipped_other: "{{count, number}} omitidas",
      removed_one: "{{count, number}} ya no está en el archivo",
      removed_other: "{{count, number}} ya no están en el archivo",
    },
    namedTask: "«{{name}}»",
    unnamedTask: "Una tarea",
    skipReasons: {
      "external-task": "{{name}} pertenece a otro archivo de proyecto",
      inactive: "{{name}} está marcada como inactiva",
      "missing-uid": "{{name}} no tiene identificador exclusivo",
      "duplicate-uid":
        "{{name}} repite el identificador exclusivo de una tarea anterior",
      "missing-name": "{{name}} no tiene nombre",
      "missing-date": "{{name}} no tiene una fecha válida de inicio o de fin",
      "finish-before-start": "{{name}} termina antes de empezar",
    },
  },
  alerts: {
    screenTitle: "Próximas actividades",
    title_one: "{{project}}: {{count, number}} actividad empieza pronto",
    title_other: "{{project}}: {{count, number}} actividades empiezan pronto",
    settings: "Notificaciones",
    leadDays: "Avisos de actividades",
    lead_zero: "El mismo día",
    lead_one: "{{count}} día antes",
    lead_other: "{{count}} días antes",
    leadHint:
      "Los avisos llegan a las 08:00, con las normas y prácticas del trabajo.",
    denied:
      "Las notificaciones de Chalkline están desactivadas, así que los avisos del plan y los mensajes no llegarán a este teléfono.",
    allow: "Permitir notificaciones",
    inexact:
      "Android puede entregar los avisos después de las 08:00 hasta que permitas las alarmas y los recordatorios.",
    allowExact: "Permitir recordatorios",
  },
};

export const scheduleErrors: typeof english.scheduleErrors = {
  not_a_schedule: "El archivo no se reconoce como un plan de obra",
  schedule_too_large:
    "El archivo del plan puede ocupar hasta 10 MB. Este es más grande.",
};
