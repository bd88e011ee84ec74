export const emails = {
  code: {
    subject: "{{code}} is your Chalkline code",
    heading: "Your sign-in code",
    instruction: "Enter this code in Chalkline. It works once, for 10 minutes.",
    footnote: "If you didn't ask for it, you can ignore this e-mail.",
  },
  invitation: {
    subject: "{{inviterName}} invited you to {{projectName}}",
    heading: "Join {{projectName}}",
    instruction:
      "{{inviterName}} added you to this project with the role “{{role}}”. Sign in with this e-mail address, in the phone app or on the web, and the project will be there.",
    open: "Open Chalkline",
    footnote:
      "Chalkline keeps a construction project's inspection notes and reports. If you weren't expecting this, you can ignore it.",
  },
};
