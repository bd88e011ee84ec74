import { Notice } from "@web/components/Notice";
import { SessionContext, useReplica } from "@web/context/SessionContext";
import { SignInPage } from "@web/pages/SignIn";
import { NameForm } from "@web/pages/SignIn/NameForm";
import { useSessionStore } from "@web/services/session";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Outlet, ScrollRestoration } from "react-router-dom";
import { Brand } from "./Brand";
import { Sidebar } from "./Sidebar";
import "./layout.css";

const Shell = (): ReactNode => {
  const { t } = useTranslation();
  const isOnline = useReplica((state) => state.isOnline);
  return (
    <div className="shell">
      <Sidebar />
      <main>
        <Notice tone="warning" message={isOnline ? null : t("web.offline")} />
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
};

/** Signs the user in at the requested URL, so that a link leads to its page afterwards. */
export const SessionGate = (): ReactNode => {
  const session = useSessionStore((state) => state.session);
  if (session?.user.displayName)
    return (
      <SessionContext value={session}>
        <Shell />
      </SessionContext>
    );
  return (
    <main className="card entry-card">
      <Brand />
      {session ? <NameForm session={session} /> : <SignInPage />}
    </main>
  );
};
