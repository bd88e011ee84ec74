export const deletion = {
  title: "Data deletion",
  request: "Request data deletion",
  removedTitle: "What is deleted",
  removed:
    "Your account, name, e-mail address, password and devices. You leave every project and are signed out everywhere.",
  keptTitle: "What stays",
  kept: "Your notes, photos, status changes and messages stay in their projects, shown as “Former member”, also in the PDFs that Chalkline made.",
  unchanged:
    "E-mails already delivered can't be recalled. Text that people typed and files that they uploaded are not changed.",
  unsent:
    "Not sent yet: {{items}}. Unsent work is lost when your data is deleted.",
  unsentOnPhone:
    "Anything that your phone has not sent yet is lost, so let it sync first.",
  openOutbox: "See what is unsent",
  chooseSuccessor:
    "You own {{name}}. Choose its next owner, who becomes a manager of all its projects.",
  successor: "Next owner",
  companyDeleted_one:
    "{{name}} has no other active member, so it will be deleted with its project, including all notes, photos and reports.",
  companyDeleted_other:
    "{{name}} has no other active member, so it will be deleted with its {{count}} projects, including all notes, photos and reports.",
  companyTransferred: "{{successor}} will become the owner of {{name}}.",
  question: "Delete your data?",
  irreversible: "Your account is deleted at once, and this can't be undone.",
  confirm: "Delete my data",
  requested: "Your data is being deleted",
  requestedHint: "We'll confirm it by e-mail.",
  email: {
    subject: "Your Chalkline data has been deleted",
    removed:
      "As you asked, we deleted your account, name, e-mail address, password and devices.",
    companyDeleted:
      "{{name}} had no other active member, and was deleted with its projects.",
    kept: "In projects that continue, your notes, status changes and messages stay, shown as “Former member”.",
    footnote:
      "We no longer keep this address. Signing in with it again starts a new, empty account.",
  },
};

export const deletionErrors = {
  successor_required:
    "Your company needs a next owner. Choose one of its current members.",
};
