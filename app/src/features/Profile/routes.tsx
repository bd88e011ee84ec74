import { Stack } from "@app/app/routes";
import { PasswordScreen } from "./screens/PasswordScreen";

declare module "@app/app/routes" {
  interface StackRoutes {
    Password: undefined;
  }
}

export const profileScreens = (
  <Stack.Screen name="Password" component={PasswordScreen} />
);
