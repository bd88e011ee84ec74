export const projects = {
  empty: "Create your first project",
  emptyHint: "Or ask your project manager to invite {{email}}.",
  checkInvitations: "Check for invitations",
  noInvitations: "No invitations yet",
  newProject: "New project",
  current: "Current",
  showDetails: "Details of {{name}}",
  title: "Project",
  settings: "Project settings",
  settingsSaved: "Project settings saved",
  name: "Project name",
  code: "Code",
  codeHint: "Optional, such as BA-01. Printed on reports.",
  startDate: "Start date",
  startsOn: "Start date: {{date}}",
  timeZone: "Time zone",
  timeZoneHint:
    "Due dates and report times follow the site's clock, now {{time}}.",
  company: "Company",
  companyName: "Company name",
  companyHint: "Optional. A company's projects share one library.",
  newCompany: "A new company of my own",
  otherCompanyHint:
    "This company's owner will be a manager of the project too.",
  openNoteCount_one: "{{count}} open note",
  openNoteCount_other: "{{count, number}} open notes",
  logo: {
    title: "Logo",
    hint: "Printed at the top of every PDF. PNG or JPEG, up to 5 MB.",
    fromGallery: "Gallery",
    fromFiles: "Files",
    remove: "Remove logo",
  },
  regions: {
    Africa: "Africa",
    America: "Americas",
    Antarctica: "Antarctica",
    Arctic: "Arctic",
    Atlantic: "Atlantic",
    Europe: "Europe",
    Indian: "Indian Ocean",
    Pacific: "Pacific",
  },
};

export const projectsErrors = {
  logo_too_large: "A logo can be up to 5 MB. Choose a smaller picture.",
  gallery_denied:
    "Chalkline may not open your gallery. Allow it in Settings, or choose a file.",
};
