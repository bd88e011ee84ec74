import {
  DARK_COLORS,
  LIGHT_COLORS,
  type Colors,
} from "@chalkline/common/theme/colors";
import { create } from "zustand";
import { persist } from "zustand/middleware";

export const THEME_CHOICES = ["system", "light", "dark"] as const;

export const useThemeStore = create<{ choice: string }>()(
  persist((): { choice: string } => ({ choice: "system" }), { name: "theme" }),
);

/** `mutedText` becomes `--muted-text`. */
const declareVariables = (colors: Colors): string =>
  Object.entries(colors)
    .map(
      ([name, value]) =>
        `--${name.replace(/[A-Z]/g, "-$&").toLowerCase()}: ${value};`,
    )
    .join("");

/** Declares the color tokens as CSS variables. Printed pages are always light. */
export const installTheme = (): void => {
  const darkRules = `color-scheme: dark; ${declareVariables(DARK_COLORS)}`;
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    :root { ${declareVariables(LIGHT_COLORS)} }
    @media screen { :root[data-theme="dark"] { ${darkRules} } }
    @media screen and (prefers-color-scheme: dark) { :root[data-theme="system"] { ${darkRules} } }`);
  document.adoptedStyleSheets.push(sheet);

  const applyChoice = (): void => {
    document.documentElement.dataset.theme = useThemeStore.getState().choice;
  };
  applyChoice();
  useThemeStore.subscribe(applyChoice);
};
