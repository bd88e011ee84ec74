import type { LucideIcon } from "lucide-react";
import type { PropsWithChildren, ReactNode } from "react";

interface EmptyStateProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message?: string;
}

export const EmptyState = ({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode => (
  <div className="empty-state">
    <Icon />
    <h2>{title}</h2>
    {message && <p className="muted">{message}</p>}
    {children}
  </div>
);
