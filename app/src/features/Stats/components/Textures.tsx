import { useColors } from "@app/theme/themes";
import {
  getFillId,
  getFillUrl,
  TEXTURE_SIZE,
  TEXTURE_STROKE,
  TEXTURE_PATHS,
  type Fill,
} from "@chalkline/common/charts/fills";
import type { ReactNode } from "react";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

const SWATCH_SIZE = 14;

/** Defines the patterns that `getFillUrl` refers to. Each `Svg` needs its own. */
export const Textures = ({ fills }: { fills: Fill[] }): ReactNode => {
  const colors = useColors();
  return (
    <Defs>
      {fills.map((fill) => (
        <Pattern
          key={getFillId(fill)}
          id={getFillId(fill)}
          patternUnits="userSpaceOnUse"
          width={TEXTURE_SIZE}
          height={TEXTURE_SIZE}
        >
          {/* Larger than the tile, whose size is rounded to device pixels, so that no seam shows. */}
          <Rect
            width={2 * TEXTURE_SIZE}
            height={2 * TEXTURE_SIZE}
            fill={fill.color}
          />
          <Path
            d={TEXTURE_PATHS[fill.texture]}
            stroke={colors.surface}
            {...TEXTURE_STROKE}
          />
        </Pattern>
      ))}
    </Defs>
  );
};

export const Swatch = ({ fill }: { fill: Fill }): ReactNode => (
  <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
    <Textures fills={[fill]} />
    <Rect
      width={SWATCH_SIZE}
      height={SWATCH_SIZE}
      rx={3}
      fill={getFillUrl(fill)}
    />
  </Svg>
);
