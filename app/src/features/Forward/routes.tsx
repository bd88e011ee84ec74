import { Stack } from "@app/app/routes";
import { ForwardScreen } from "./screens/ForwardScreen";

declare module "@app/app/routes" {
  interface StackRoutes {
    /** With `earlierForwardId`, the form starts with that forward's recipients and channels. */
    Forward: { noteId: string; earlierForwardId?: string };
  }
}

export const forwardScreens = (
  <Stack.Screen
    name="Forward"
    component={ForwardScreen}
    options={{ animation: "slide_from_bottom" }}
  />
);
