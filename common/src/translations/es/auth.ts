import type * as english from "../en/auth";

export const auth: typeof english.auth = {
  tagline: "Notas de inspección e informes",
  signIn: "Iniciar sesión",
  codeIntro:
    "Te enviaremos un código de 6 cifras. Si es tu primera vez, se creará tu cuenta.",
  passwordIntro: "Usa la contraseña que definiste en Perfil.",
  email: "Correo electrónico",
  password: "Contraseña",
  sendCode: "Enviar código",
  usePassword: "Usar una contraseña",
  useCode: "Usar un código por correo",
  checkEmail: "Revisa tu correo",
  codeSent: "Escribe el código que hemos enviado a {{email}}.",
  code: "Código de 6 cifras",
  continue: "Continuar",
  resendCode: "Enviar otro código",
  codeResent: "Hemos enviado otro código",
  changeEmail: "Usar otra dirección",
  sessionExpired:
    "Se ha cerrado tu sesión. Si no has borrado tu cuenta, lo que falte por enviar se sincronizará cuando vuelvas a entrar.",
  nameTitle: "¿Cómo te llamas?",
  nameIntro: "Tu equipo verá tu nombre en tus notas y mensajes.",
  name: "Nombre completo",
};

export const authErrors: typeof english.authErrors = {
  wrong_code: "El código es incorrecto o ha caducado. Revísalo o pide otro.",
  wrong_password: "El correo o la contraseña son incorrectos.",
  address_rejected:
    "No hemos podido enviar correo a esa dirección. Comprueba que esté bien escrita.",
};
