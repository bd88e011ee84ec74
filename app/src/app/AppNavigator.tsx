import { ProjectGate } from "@app/components/ProjectGate";
import { ConfirmProvider } from "@app/context/ConfirmContext";
import { chatScreens } from "@app/features/Chat/routes";
import { forwardScreens } from "@app/features/Forward/routes";
import { libraryScreens } from "@app/features/Library/routes";
import { notesScreens } from "@app/features/Notes/routes";
import { profileScreens } from "@app/features/Profile/routes";
import {
  activeProjectScreens,
  projectsScreens,
} from "@app/features/Projects/routes";
import { reportsScreens } from "@app/features/Reports/routes";
import { scheduleScreens } from "@app/features/Schedule/routes";
import { statsScreens } from "@app/features/Stats/routes";
import { syncScreens } from "@app/features/Sync/routes";
import { ThemeContext } from "@app/theme/themes";
import { NavigationContainer } from "@react-navigation/native";
import { use, useState, type ReactNode } from "react";
import { Portal } from "react-native-paper";
import { Stack } from "./routes";
import { SessionEffects } from "./SessionEffects";
import { Tabs } from "./Tabs";

/** The screens of a signed-in user. */
export const AppNavigator = (): ReactNode => {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={use(ThemeContext).navigation}
      onReady={() => {
        setIsReady(true);
      }}
    >
      {/* Sheets and dialogs render here, where they can use the session and navigate. */}
      <Portal.Host>
        <ConfirmProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={Tabs} />
            {projectsScreens}
            {syncScreens}
            {profileScreens}
            <Stack.Group
              screenLayout={({ children }) => (
                <ProjectGate>{children}</ProjectGate>
              )}
            >
              {notesScreens}
              {statsScreens}
              {activeProjectScreens}
              {chatScreens}
              {libraryScreens}
              {scheduleScreens}
              {forwardScreens}
              {reportsScreens}
            </Stack.Group>
          </Stack.Navigator>
          {isReady && <SessionEffects />}
        </ConfirmProvider>
      </Portal.Host>
    </NavigationContainer>
  );
};
