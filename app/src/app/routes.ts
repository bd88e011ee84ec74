import type { NavigatorScreenParams } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type TabRoutes = Record<
  "Projects" | "Notes" | "Schedule" | "Library" | "Profile",
  undefined
>;

/** The parameters of each stack screen. A feature adds its own in its `routes.tsx`. */
export interface StackRoutes {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
}

// React Navigation needs a mapped type; an interface has no index signature.
type StackParamList = { [Name in keyof StackRoutes]: StackRoutes[Name] };

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackParamList, Name>;

export const Stack = createNativeStackNavigator<StackParamList>();

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
