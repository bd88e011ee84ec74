import { Button } from "@app/components/Button";
import { EmptyState } from "@app/components/EmptyState";
import { useScreenStyles } from "@app/components/styles/useScreenStyles";
import { ToastHost } from "@app/components/Toast";
import { LanguageProvider } from "@app/context/LanguageProvider";
import { RuntimeContext, useRuntime } from "@app/context/RuntimeContext";
import { SessionContext } from "@app/context/SessionContext";
import { ThemeProvider } from "@app/context/ThemeProvider";
import { NameScreen } from "@app/features/Auth/screens/NameScreen";
import { SignInScreen } from "@app/features/Auth/screens/SignInScreen";
import { useAction } from "@app/hooks/useAction";
import { useEffect, useEffectEvent, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { AppNavigator } from "./AppNavigator";
import type { AppRuntime } from "./runtime";

/** Shows nothing unless the device's storage cannot be opened. */
const Startup = (): ReactNode => {
  const { t } = useTranslation();
  const startup = useAction(useRuntime().start);
  const startOnMount = useEffectEvent(startup.run);
  useEffect(() => {
    startOnMount();
  }, []);

  return (
    startup.errorMessage && (
      <EmptyState icon="alert-circle-outline" title={startup.errorMessage}>
        <Button label={t("common.retry")} onPress={startup.run} />
      </EmptyState>
    )
  );
};

const CurrentScreen = (): ReactNode => {
  const runtime = useRuntime();
  const { isStarted, session } = useStore(runtime.store);
  const user = useStore(runtime.user.store);
  const signedInState = useMemo(
    () => session && user && { session, user },
    [session, user],
  );

  if (!isStarted) return <Startup />;
  if (!signedInState) return <SignInScreen />;
  return (
    <SessionContext value={signedInState}>
      {signedInState.user.displayName ? <AppNavigator /> : <NameScreen />}
    </SessionContext>
  );
};

const ThemedRoot = (): ReactNode => (
  <View style={useScreenStyles().screen}>
    <CurrentScreen />
    <ToastHost />
  </View>
);

export const App = ({ runtime }: { runtime: AppRuntime }): ReactNode => (
  <RuntimeContext value={runtime}>
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <LanguageProvider>
            <ThemeProvider>
              <ThemedRoot />
            </ThemeProvider>
          </LanguageProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </RuntimeContext>
);
