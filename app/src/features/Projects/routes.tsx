import { Stack } from "@app/app/routes";
import { ProjectFormScreen } from "./screens/ProjectFormScreen";

declare module "@app/app/routes" {
  interface StackRoutes {
    ProjectForm: undefined;
  }
}

export const projectsScreens = (
  <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
);
