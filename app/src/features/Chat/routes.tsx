import { Stack } from "@app/app/routes";
import { ChatScreen } from "./screens/ChatScreen";

declare module "@app/app/routes" {
  interface StackRoutes {
    /** `chatId` is the id of the active project or of one of its notes. */
    Chat: { chatId: string };
  }
}

export const chatScreens = <Stack.Screen name="Chat" component={ChatScreen} />;
