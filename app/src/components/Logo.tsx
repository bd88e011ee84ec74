import { LIGHT_COLORS } from "@chalkline/common/theme/colors";
import { LOGO_STROKES, LOGO_VIEW_SIZE } from "@chalkline/common/theme/logo";
import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";

export const Logo = ({ size }: { size: number }): ReactNode => (
  <Svg
    width={size}
    height={size}
    viewBox={`0 0 ${LOGO_VIEW_SIZE} ${LOGO_VIEW_SIZE}`}
  >
    <Rect
      width={LOGO_VIEW_SIZE}
      height={LOGO_VIEW_SIZE}
      rx={22}
      fill={LIGHT_COLORS.accent}
    />
    {LOGO_STROKES.map((stroke) => (
      <Path
        key={stroke.d}
        {...stroke}
        stroke={LIGHT_COLORS.onAccent}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    ))}
  </Svg>
);
