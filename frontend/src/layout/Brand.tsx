import { LIGHT_COLORS } from "@chalkline/common/theme/colors";
import { LOGO_STROKES, LOGO_VIEW_SIZE } from "@chalkline/common/theme/logo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export const Brand = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <div className="brand">
      <svg
        aria-hidden
        viewBox={`0 0 ${LOGO_VIEW_SIZE} ${LOGO_VIEW_SIZE}`}
        style={{ background: LIGHT_COLORS.accent }}
        stroke={LIGHT_COLORS.onAccent}
      >
        {LOGO_STROKES.map((stroke) => (
          <path key={stroke.d} {...stroke} />
        ))}
      </svg>
      {t("common.appName")}
    </div>
  );
};
