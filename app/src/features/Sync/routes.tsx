import { Stack } from "@app/app/routes";
import { OutboxScreen } from "./screens/OutboxScreen";

declare module "@app/app/routes" {
  interface StackRoutes {
    Outbox: undefined;
  }
}

export const syncScreens = (
  <Stack.Screen name="Outbox" component={OutboxScreen} />
);
