import {
  DARK_COLORS,
  LIGHT_COLORS,
  type Colors,
} from "@chalkline/common/theme/colors";
import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { createContext, use } from "react";
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

interface AppTheme {
  colors: Colors;
  paper: MD3Theme;
  navigation: NavigationTheme;
}

const createTheme = (colors: Colors, base: MD3Theme): AppTheme => ({
  colors,
  paper: {
    ...base,
    fonts: {
      ...base.fonts,
      headlineSmall: { ...base.fonts.headlineSmall, fontWeight: "600" },
      titleLarge: { ...base.fonts.titleLarge, fontWeight: "600", fontSize: 20 },
      titleMedium: {
        ...base.fonts.titleMedium,
        fontWeight: "600",
        letterSpacing: 0,
        lineHeight: 22,
      },
      bodyLarge: { ...base.fonts.bodyLarge, letterSpacing: 0 },
      bodyMedium: { ...base.fonts.bodyMedium, letterSpacing: 0 },
    },
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentSurface,
      onPrimaryContainer: colors.onAccentSurface,
      secondary: colors.mutedText,
      secondaryContainer: colors.accentSurface,
      onSecondaryContainer: colors.onAccentSurface,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.mutedSurface,
      onSurfaceVariant: colors.mutedText,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      onError: colors.onAccent,
      errorContainer: colors.errorSurface,
      onErrorContainer: colors.error,
      backdrop: "rgba(2, 6, 23, 0.6)",
      elevation: {
        level0: "transparent",
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  },
  navigation: {
    dark: base.dark,
    fonts: {
      ...DefaultTheme.fonts,
      medium: {
        fontFamily: base.fonts.labelMedium.fontFamily,
        fontWeight: "500",
      },
    },
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  },
});

export const LIGHT_THEME = createTheme(LIGHT_COLORS, MD3LightTheme);
export const DARK_THEME = createTheme(DARK_COLORS, MD3DarkTheme);

export const ThemeContext = createContext(LIGHT_THEME);

export const useColors = (): Colors => use(ThemeContext).colors;
