import {
  DARK_COLORS,
  LIGHT_COLORS,
  type Colors,
} from "@chalkline/common/theme/colors";
import type { ImageStyle, TextStyle, ViewStyle } from "react-native";
import { useColors } from "./themes";

/** Returns a hook that gives the styles for the current theme. */
export const createStyles = <
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(
  defineStyles: (colors: Colors) => Styles,
): (() => Styles) => {
  const lightStyles = defineStyles(LIGHT_COLORS);
  const darkStyles = defineStyles(DARK_COLORS);
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
};
