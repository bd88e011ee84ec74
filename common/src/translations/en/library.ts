export const library = {
  search: "Search the library",
  newItem: "New item",
  tabs: {
    standard: "Standards",
    reference: "References",
    template: "Note templates",
  },
  kinds: {
    standard: "Standard",
    reference: "Reference",
    template: "Note template",
  },
  scopes: { project: "This project", organization: "Whole company" },
  fields: {
    kind: "Type",
    title: "Title",
    code: "Code",
    edition: "Edition",
    body: "Text",
    defaultSeverity: "Default severity",
    standardIds: "Standards it attaches",
    stageTags: "WBS tags",
    fileUrl: "Attachment",
    scope: "Available to",
  },
  list: {
    tag: "WBS tag",
    allTags: "All tags",
    scope: "Scope",
    allScopes: "Project and company",
    noMatch: "Nothing matches",
    noMatchHint: "Try fewer words, or clear the search and filters.",
    clearFilters: "Clear search and filters",
    emptyTab: {
      standard: "No standards yet",
      reference: "No references yet",
      template: "No note templates yet",
    },
    empty: "The library is empty",
    emptyHintForManager:
      "Start with our templates for common defects, or add your own standards and references.",
    emptyHint: "What a manager adds to the library appears here.",
    addStarters: "Add starter templates",
    startersAdded: "Starter templates added",
  },
  detail: {
    missing: "This item isn't in the project's library",
    changedAt: "Changed {{date}}",
    showFullText: "Show the full text",
    citingNotes: "Notes that cite it",
    notCited: "No note in this project cites it yet.",
    showNotes: "Show all {{count, number}} notes",
    duplicate: "Duplicate",
  },
  sharing: {
    action: "Share with the whole company",
    title: "Share with the whole company?",
    message:
      "Everyone in the company's projects will see it, and their managers can edit it. This can't be undone.",
    standards_one: "The standard that it attaches is shared too.",
    standards_other: "The {{count}} standards that it attaches are shared too.",
    done: "Shared with the whole company",
  },
  deletion: {
    title: "Delete this item?",
    message: {
      project:
        "Notes that cite it keep their citation. You can restore it from Deleted items.",
      organization:
        "It leaves every project of the company. Notes that cite it keep their citation. You can restore it from Deleted items.",
    },
    done: "Item deleted",
    restored: "Item restored",
    notice: "This item was deleted from the library.",
    list: "Deleted items",
    empty: "No deleted items",
    emptyHint: "An item that you delete stays here, ready to restore.",
  },
  file: {
    kilobytes: "{{size, number}} kB",
    megabytes: "{{size, number}} MB",
    attach: "Attach a file",
    limit: "One file of up to 50 MB",
    uploading: "Uploading… {{percent}}%",
    downloading: "Downloading… {{percent}}%",
    downloaded: "Available offline",
    notDownloaded: "Tap to download",
    needsConnection: "Connect to download",
  },
  downloads: {
    title: "Download all for offline",
    missing_one:
      "{{count, number}} attachment ({{size}}) isn't on this phone yet.",
    missing_other:
      "{{count, number}} attachments ({{size}}) aren't on this phone yet.",
    hint: "The library's text is always available offline.",
    start: "Download {{size}}",
    stop: "Stop",
    offline: "You're offline. Connect to download.",
    complete: "The whole library is on this phone.",
    incomplete:
      "Some attachments couldn't be downloaded. Check your connection and free space, then try again.",
  },
  editor: {
    editTitle: "Edit item",
    copyTitle: "{{title}} (copy)",
    templateHint: "Inserted into the note's description.",
    noSeverity: "None",
    addStandard: "Add a standard",
    removeEntry: "Remove {{name}}",
    tagsHint:
      "The item is suggested for stages and activities whose name contains a tag.",
    findTag: "Find a stage or type a tag",
    addTag: "Add “{{tag}}”",
    noTags: "This project has no stages yet. Type a tag such as Foundations.",
    offline:
      "You're offline. Library changes need a connection; what you typed stays here.",
    checkFields: "Check the marked fields.",
    saved: "Saved to the library",
  },
  conflict: {
    changed: "Someone saved a newer version while you were editing.",
    changedFields:
      "Someone saved a newer version while you were editing. They changed: {{fields}}.",
    deleted:
      "Someone deleted this item while you were editing. Saving restores it.",
    keepMine: "Keep my changes",
    useTheirs: "Discard my changes",
  },
  picker: {
    title: "Link library item",
    groups: {
      stage: "Suggested for this stage",
      cited: "Most cited",
      other: "More in the library",
    },
  },
  links: {
    title: "Linked items",
    clause: "Clause",
    clauseHint: "Optional, such as 4.4.1 or Table 3",
    addClause: "Tap to add a clause",
    appliesTo: "Applies to",
    wholeNote: "The whole note",
    deleted: "Deleted from the library",
    saveAsTemplate: "Save as template",
  },
};

export const libraryErrors = {
  stale_version: "Someone saved a newer version in the meantime.",
  scope_cannot_narrow:
    "An item shared with the whole company can't go back to one project. Duplicate it instead.",
  attachment_too_large:
    "This file is too large. An attachment can be up to 50 MB.",
};
