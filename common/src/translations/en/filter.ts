export const filter = {
  allNotes: "All notes",
  deleted: "(deleted)",
  libraryItem: "Library item: {{title}}",
  fromDate: "Recorded from {{date}}",
  toDate: "Recorded until {{date}}",
  query: "Search: “{{query}}”",
  selection_one: "{{count}} selected note",
  selection_other: "{{count, number}} selected notes",
};
