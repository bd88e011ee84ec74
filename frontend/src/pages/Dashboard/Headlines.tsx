import type { Headline } from "@chalkline/common/charts/headlines";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMarkActions } from "./markActions";

export const Headlines = ({
  headlines,
}: {
  headlines: Headline[];
}): ReactNode => {
  const { t } = useTranslation();
  const { openMark } = useMarkActions();
  return (
    <section className="headlines" aria-label={t("stats.headlines.label")}>
      {headlines.map((headline) => (
        <button
          key={headline.id}
          type="button"
          className="card headline"
          disabled={headline.mark.count === 0}
          onClick={() => {
            openMark(headline.mark);
          }}
        >
          <b className={headline.isAlert ? "error-text" : undefined}>
            {headline.valueText}
          </b>
          <strong>{headline.label}</strong>
          <small className="muted">{headline.caption}</small>
        </button>
      ))}
    </section>
  );
};
