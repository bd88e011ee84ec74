import type { PropsWithChildren, ReactNode } from "react";

interface NoticeProps extends PropsWithChildren {
  tone: "info" | "warning" | "error";
  /** Nothing is rendered while this is `null`. */
  message: string | null;
}

export const Notice = ({ tone, message, children }: NoticeProps): ReactNode =>
  message !== null && (
    <div
      role={tone === "error" ? "alert" : "status"}
      className={`notice ${tone}`}
    >
      <p>{message}</p>
      {children && <div className="row">{children}</div>}
    </div>
  );
