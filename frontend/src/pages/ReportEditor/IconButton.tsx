import type { LucideIcon } from "lucide-react";
import type { ComponentProps, ReactNode } from "react";

export const IconButton = ({
  icon: Icon,
  label,
  ...buttonProps
}: ComponentProps<"button"> & {
  icon: LucideIcon;
  label: string;
}): ReactNode => (
  <button
    type="button"
    className="button icon"
    aria-label={label}
    title={label}
    {...buttonProps}
  >
    <Icon />
  </button>
);
