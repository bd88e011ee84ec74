import { Stack } from "@app/app/routes";
import { ActivityAlertScreen } from "./screens/ActivityAlertScreen";
import { ActivityScreen } from "./screens/ActivityScreen";

declare module "@app/app/routes" {
  interface StackRoutes {
    Activity: { activityId: string };
    ActivityAlert: { startDates: string[] };
  }
}

export const scheduleScreens = (
  <>
    <Stack.Screen name="Activity" component={ActivityScreen} />
    <Stack.Screen name="ActivityAlert" component={ActivityAlertScreen} />
  </>
);
