export const projects = {
  empty: "Create your first project",
  newProject: "New project",
  name: "Project name",
  code: "Code",
  startDate: "Start date",
  openNoteCount_one: "{{count}} open note",
  openNoteCount_other: "{{count, number}} open notes",
};

export const projectsErrors = {
  already_member: "This person is already in the project.",
  owner_required: "The company's owner is a manager of all its projects.",
};
