export const auth = {
  tagline: "Inspection notes and reports",
  signIn: "Sign in",
  codeIntro:
    "We'll e-mail you a 6-digit code. If you're new, that creates your account.",
  passwordIntro: "Use the password that you set in Profile.",
  email: "E-mail",
  password: "Password",
  sendCode: "Send code",
  usePassword: "Use a password instead",
  useCode: "Use an e-mail code instead",
  checkEmail: "Check your e-mail",
  codeSent: "Enter the code that we sent to {{email}}.",
  code: "6-digit code",
  continue: "Continue",
  resendCode: "Send a new code",
  codeResent: "We sent a new code",
  changeEmail: "Use another address",
  sessionExpired:
    "You were signed out. Unless you deleted your account, anything not yet sent syncs when you sign in again.",
  nameTitle: "What's your name?",
  nameIntro: "Your team sees it on your notes and messages.",
  name: "Full name",
};

export const authErrors = {
  wrong_code: "That code is wrong or has expired. Check it, or send a new one.",
  wrong_password: "The e-mail or password is wrong.",
  address_rejected:
    "We couldn't send e-mail to that address. Check its spelling.",
};
