import { ProjectGate } from "@app/components/ProjectGate";
import { useScreenStyles } from "@app/components/styles/useScreenStyles";
import { LibraryScreen } from "@app/features/Library/screens/LibraryScreen";
import { NotesListScreen } from "@app/features/Notes/screens/NotesListScreen";
import { ProfileScreen } from "@app/features/Profile/screens/ProfileScreen";
import { ProjectsListScreen } from "@app/features/Projects/screens/ProjectsListScreen";
import { ScheduleScreen } from "@app/features/Schedule/screens/ScheduleScreen";
import { useReplica } from "@app/hooks/useReplica";
import { useColors } from "@app/theme/themes";
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { TabRoutes } from "./routes";

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRoutes>();

const getTabOptions = (
  title: string,
  icon: string,
): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused, color }) => (
    <Icon source={focused ? icon : `${icon}-outline`} size={24} color={color} />
  ),
});

export const Tabs = (): ReactNode => {
  const { t } = useTranslation();
  const styles = useScreenStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasActiveProject = useReplica(
    (state) => state.activeProjectId !== null,
  );
  const [initialTab] = useState<keyof TabRoutes>(
    hasActiveProject ? "Notes" : "Projects",
  );

  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarLabelStyle: styles.tabLabel,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Projects"
        component={ProjectsListScreen}
        options={getTabOptions(t("common.tabs.projects"), "office-building")}
      />
      <Tab.Group
        screenLayout={({ children }) => <ProjectGate>{children}</ProjectGate>}
      >
        <Tab.Screen
          name="Notes"
          component={NotesListScreen}
          options={getTabOptions(t("common.tabs.notes"), "clipboard-text")}
        />
        <Tab.Screen
          name="Schedule"
          component={ScheduleScreen}
          options={getTabOptions(t("common.tabs.schedule"), "calendar-month")}
        />
        <Tab.Screen
          name="Library"
          component={LibraryScreen}
          options={getTabOptions(
            t("common.tabs.library"),
            "book-open-page-variant",
          )}
        />
      </Tab.Group>
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={getTabOptions(t("common.tabs.profile"), "account-circle")}
      />
    </Tab.Navigator>
  );
};
