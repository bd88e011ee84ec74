import { Stack } from "@app/app/routes";
import { DeletionScreen } from "./screens/DeletionScreen";
import { PasswordScreen } from "./screens/PasswordScreen";

declare module "@app/app/routes" {
  interface StackRoutes {
    Password: undefined;
    Deletion: undefined;
  }
}

export const profileScreens = (
  <>
    <Stack.Screen name="Password" component={PasswordScreen} />
    <Stack.Screen name="Deletion" component={DeletionScreen} />
  </>
);
