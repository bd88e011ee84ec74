import { Stack } from "@app/app/routes";
import { ReportPreviewScreen } from "./screens/ReportPreviewScreen";
import { ReportsListScreen } from "./screens/ReportsListScreen";

declare module "@app/app/routes" {
  interface StackRoutes {
    Reports: undefined;
    /** Shows the notes of the project's current filter. */
    ReportPreview: undefined;
  }
}

export const reportsScreens = (
  <>
    <Stack.Screen name="Reports" component={ReportsListScreen} />
    <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
  </>
);
