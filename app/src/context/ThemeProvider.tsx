import { DARK_THEME, LIGHT_THEME, ThemeContext } from "@app/theme/themes";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useStore } from "zustand";
import { useRuntime } from "./RuntimeContext";

export const ThemeProvider = ({ children }: PropsWithChildren): ReactNode => {
  const choice = useStore(useRuntime().themeChoice.store);
  const systemScheme = useColorScheme();
  const isDark = (choice === "system" ? systemScheme : choice) === "dark";
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <PaperProvider theme={theme.paper}>{children}</PaperProvider>
    </ThemeContext>
  );
};
