import { Stack } from "@app/app/routes";
import { InviteMemberScreen } from "./screens/InviteMemberScreen";
import { MembersScreen } from "./screens/MembersScreen";
import { ProjectFormScreen } from "./screens/ProjectFormScreen";
import { ProjectScreen } from "./screens/ProjectScreen";
import { ProjectSettingsScreen } from "./screens/ProjectSettingsScreen";

declare module "@app/app/routes" {
  interface StackRoutes {
    ProjectForm: undefined;
    Project: undefined;
    ProjectSettings: undefined;
    Members: undefined;
    InviteMember: undefined;
  }
}

export const projectsScreens = (
  <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
);

export const activeProjectScreens = (
  <>
    <Stack.Screen name="Project" component={ProjectScreen} />
    <Stack.Screen name="ProjectSettings" component={ProjectSettingsScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
  </>
);
