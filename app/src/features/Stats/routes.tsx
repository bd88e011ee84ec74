import { Stack } from "@app/app/routes";
import { StatsScreen } from "./screens/StatsScreen";

declare module "@app/app/routes" {
  interface StackRoutes {
    Stats: undefined;
  }
}

export const statsScreens = (
  <Stack.Screen name="Stats" component={StatsScreen} />
);
