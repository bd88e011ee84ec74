import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface PageProps extends PropsWithChildren {
  title: string;
  subtitle?: ReactNode;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

export const Page = ({
  title,
  subtitle,
  actions,
  children,
}: PageProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <div className="page">
      <title>{`${title} · ${t("common.appName")}`}</title>
      <header className="page-header">
        <div>
          <h1>{title}</h1>
          {subtitle && <p className="muted">{subtitle}</p>}
        </div>
        <div className="row no-print">{actions}</div>
      </header>
      {children}
    </div>
  );
};
