import { describeMark, type Mark } from "@chalkline/common/charts/chart";
import { X } from "lucide-react";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMarkActions } from "./markActions";

/** A mark's label, which filters the dashboard. Children come before the text. */
export const MarkLabel = ({
  mark,
  children,
}: PropsWithChildren<{ mark: Mark }>): ReactNode => {
  const { toggleMark, isSelected } = useMarkActions();
  const isPressed = isSelected(mark);
  return (
    <button
      type="button"
      className="mark-label"
      title={mark.label}
      aria-pressed={isPressed}
      disabled={mark.count === 0}
      onClick={() => {
        toggleMark(mark);
      }}
    >
      {children}
      <span className="truncated">{mark.label}</span>
      {isPressed && <X className="no-print" />}
    </button>
  );
};

/** A mark's count and percentage, which open its notes. */
export const MarkFigures = ({ mark }: { mark: Mark }): ReactNode => {
  const { t } = useTranslation();
  const { openMark } = useMarkActions();
  return (
    <button
      type="button"
      className="mark-figures"
      aria-label={describeMark(mark)}
      title={t("stats.dashboard.openMark")}
      disabled={mark.count === 0}
      onClick={() => {
        openMark(mark);
      }}
    >
      <b>{mark.countText}</b>
      <span className="percentage">{mark.percentText}</span>
    </button>
  );
};
