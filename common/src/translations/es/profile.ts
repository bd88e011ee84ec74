import type * as english from "../en/profile";

export const profile: typeof english.profile = {
  account: "Cuenta",
  preferences: "Preferencias",
  name: "Nombre",
  saved: "Guardado",
  setPassword: "Definir una contraseña",
  setPasswordHint: "Entra sin esperar un código",
  changePassword: "Cambiar la contraseña",
  newPassword: "Nueva contraseña",
  passwordHint: "Al menos {{limit}} caracteres.",
  passwordNotice:
    "Al guardar una contraseña se cierra tu sesión en los demás dispositivos.",
  showPassword: "Mostrar la contraseña",
  hidePassword: "Ocultar la contraseña",
  confirmWithCode:
    "Para confirmar que eres tú, escribe el código que hemos enviado a {{email}}.",
  passwordSaved: "Contraseña guardada",
  language: "Idioma",
  languages: { en: "English", es: "Español" },
  theme: "Tema",
  themes: { system: "Igual que el teléfono", light: "Claro", dark: "Oscuro" },
  signOut: "Cerrar sesión",
  signOutTitle: "¿Cerrar sesión?",
  signOutMessage:
    "Tus proyectos se quitarán de este teléfono. Necesitarás conexión para volver a entrar.",
  signOutUnsent:
    "Falta por enviar: {{items}}. Lo pendiente se queda en este teléfono, y tu equipo no lo verá hasta que vuelvas a entrar aquí.",
};
