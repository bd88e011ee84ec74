export const members = {
  title: "Members",
  count_one: "{{count}} person",
  count_other: "{{count, number}} people",
  you: "{{name}} (you)",
  owner: "Company owner",
  invited: "Invited",
  role: "Role",
  roleDescriptions: {
    manager: "Runs the project: members, schedule, library and issued reports",
    inspector: "Records and forwards notes, and writes reports",
    responsible: "Fixes and resolves the notes assigned to them",
  },
  invite: "Invite member",
  inviteNotice: "Every role can read all of this project's notes.",
  sendInvitation: "Send invitation",
  invitationSent: "Invitation sent to {{email}}",
  roleChanged: "New role of {{name}}: {{role}}",
  ownRoleTitle: "Stop being a manager?",
  ownRoleMessage: "Only another manager can give you this role back.",
  changeRole: "Change role",
  remove: "Remove from project",
  removeTitle: "Remove {{name}}?",
  removeMessage:
    "They lose access to this project. Their notes and messages stay.",
  assignedNotes_one:
    "{{count}} open note is assigned to them and will need a new assignee.",
  assignedNotes_other:
    "{{count, number}} open notes are assigned to them and will need a new assignee.",
  removed: "{{name}} was removed",
  leave: "Leave project",
  leaveTitle: "Leave this project?",
  leaveMessage:
    "You lose access until a manager invites you again. Your notes and messages stay.",
  leaveUnsent:
    "Not sent yet: {{items}}. If you leave now, the project won't get them.",
};

export const membersErrors = {
  already_member: "This person is already in the project.",
  owner_required: "The company's owner is a manager of all its projects.",
};
