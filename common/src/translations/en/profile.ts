export const profile = {
  account: "Account",
  preferences: "Preferences",
  name: "Name",
  saved: "Saved",
  setPassword: "Set a password",
  setPasswordHint: "Sign in without waiting for a code",
  changePassword: "Change password",
  newPassword: "New password",
  passwordHint: "At least {{limit}} characters.",
  passwordNotice: "Saving a password signs you out on your other devices.",
  showPassword: "Show password",
  hidePassword: "Hide password",
  confirmWithCode:
    "To confirm that it's you, enter the code that we sent to {{email}}.",
  passwordSaved: "Password saved",
  language: "Language",
  languages: { en: "English", es: "Español" },
  theme: "Theme",
  themes: { system: "Same as the phone", light: "Light", dark: "Dark" },
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutMessage:
    "Your projects are removed from this phone. You need a connection to sign in again.",
  signOutUnsent:
    "Not sent yet: {{items}}. Unsent work stays on this phone, and your team won't see it until you sign in here again.",
};
