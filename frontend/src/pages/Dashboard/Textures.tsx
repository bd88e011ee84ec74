import {
  getFillId,
  getFillUrl,
  TEXTURE_PATHS,
  TEXTURE_SIZE,
  TEXTURE_STROKE,
  type Fill,
} from "@chalkline/common/charts/fills";
import { useId, type ReactNode } from "react";

/** Defines the patterns that `getFillUrl(fill, scope)` refers to. */
export const Textures = ({
  fills,
  scope,
}: {
  fills: Fill[];
  scope: string;
}): ReactNode => (
  <defs>
    {fills.map((fill) => (
      <pattern
        key={getFillId(fill)}
        id={getFillId(fill, scope)}
        className="texture"
        patternUnits="userSpaceOnUse"
        width={TEXTURE_SIZE}
        height={TEXTURE_SIZE}
      >
        <rect width={TEXTURE_SIZE} height={TEXTURE_SIZE} fill={fill.color} />
        <path d={TEXTURE_PATHS[fill.texture]} {...TEXTURE_STROKE} />
      </pattern>
    ))}
  </defs>
);

export const Swatch = ({ fill }: { fill: Fill }): ReactNode => {
  const scope = useId();
  return (
    <svg className="swatch" aria-hidden>
      <Textures fills={[fill]} scope={scope} />
      <rect width="100%" height="100%" rx={3} fill={getFillUrl(fill, scope)} />
    </svg>
  );
};
