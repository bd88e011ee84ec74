export const schedule = {
  today: "Today",
  collapseAll: "Collapse all",
  expandAll: "Expand all",
  openNotes_one: "{{count, number}} open note",
  openNotes_other: "{{count, number}} open notes",
  more: "and {{count, number}} more",
  empty: {
    title: "No schedule yet",
    forManager:
      "Import a Microsoft Project XML file, and everyone is alerted before each activity starts.",
    forMember: "It appears here once a manager imports one.",
  },
  columns: {
    name: "Stage or activity",
    start: "Start",
    finish: "Finish",
    status: "Status",
  },
  timing: {
    past: "Ended",
    current: "Under way",
    today: "Starts today",
    future_one: "Starts tomorrow",
    future_other: "Starts in {{count, number}} days",
  },
  stage: {
    actions: "Actions for {{name}}",
    seeNotes: "See notes",
    add: "Add stage",
    addChild: "Add sub-stage",
    rename: "Rename stage",
    delete: "Delete stage",
    saved: "Stage saved",
    name: "Name",
    code: "Code (optional)",
    inside: "Inside {{name}}",
    importedHint:
      "This stage comes from the schedule file. The next import undoes this change, unless you make it in the file too.",
    deleteQuestion: "Delete this stage?",
    deleteToParent:
      "The notes, activities and sub-stages of “{{name}}” move up a level.",
    deleteToTop:
      "The notes and activities of “{{name}}” are kept without a stage, and its sub-stages move up a level.",
  },
  activity: {
    title: "Activity",
    standards: "Standards",
    practices: "Good practice",
    noGuidance:
      "No standards or practices yet. Library items appear here when one of their tags matches this activity or its stage.",
    link: "Link guidance",
    unlink: "Unlink {{title}}",
    missing: "The schedule has changed",
    missingHint: "This work was moved or removed.",
    openSchedule: "Open the schedule",
  },
  import: {
    action: "Import XML",
    title: "Import schedule",
    checking: "Checking the file…",
    confirm: "Import",
    chooseAnother: "Choose another file",
    done: "Schedule imported",
    unconfirmed: "Nothing changes until you import.",
    formatHint:
      "In your planning program, save or export the schedule as Microsoft Project XML (.xml), then choose that file. Nothing was changed.",
    removedHint: "These leave the schedule. A stage that has notes is kept.",
    outcomes: {
      added_one: "{{count, number}} added",
      added_other: "{{count, number}} added",
      updated_one: "{{count, number}} updated",
      updated_other: "{{count, number}} updated",
      skipped_one: "{{count, number}} skipped",
      skipped_other: "{{count, number}} skipped",
      removed_one: "{{count, number}} no longer in the file",
      removed_other: "{{count, number}} no longer in the file",
    },
    namedTask: "“{{name}}”",
    unnamedTask: "A task",
    skipReasons: {
      "external-task": "{{name}} belongs to another project file",
      inactive: "{{name}} is marked inactive",
      "missing-uid": "{{name}} has no unique ID",
      "duplicate-uid": "{{name}} has the same unique ID as an earlier task",
      "missing-name": "{{name}} has no name",
      "missing-date": "{{name}} has no valid start or finish date",
      "finish-before-start": "{{name}} finishes before it starts",
    },
  },
  alerts: {
    screenTitle: "Starting soon",
    title_one: "{{project}}: {{count, number}} activity starts soon",
    title_other: "{{project}}: {{count, number}} activities start soon",
    settings: "Notifications",
    leadDays: "Activity alerts",
    lead_zero: "On the day",
    lead_one: "{{count}} day before",
    lead_other: "{{count}} days before",
    leadHint:
      "Alerts arrive at 08:00, with the standards and practices for the work.",
    denied:
      "Notifications are turned off for Chalkline, so schedule alerts and messages won't reach this phone.",
    allow: "Allow notifications",
    inexact:
      "Android may deliver alerts after 08:00 until you allow alarms and reminders.",
    allowExact: "Allow reminders",
  },
};

export const scheduleErrors = {
  not_a_schedule: "File not recognised as a schedule",
  schedule_too_large: "A schedule file can be up to 10 MB. This one is larger.",
};
