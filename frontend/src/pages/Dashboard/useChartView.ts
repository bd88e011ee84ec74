import {
  chartViewSchema,
  type ChartView,
} from "@chalkline/common/charts/chartView";
import { useMemo } from "react";
import { useLocation, useNavigate } from "react-router-dom";

/** The charts' view, which lives in the URL beside the filter. */
export const useChartView = (): [
  view: ChartView,
  changeView: (changes: ChartView) => void,
] => {
  const { search, hash } = useLocation();
  const navigate = useNavigate();
  const view = useMemo(
    () =>
      chartViewSchema.parse(Object.fromEntries(new URLSearchParams(search))),
    [search],
  );

  const changeView = (changes: ChartView): void => {
    const params = new URLSearchParams(search);
    for (const [name, value] of Object.entries(changes)) {
      if (value) params.set(name, value);
      else params.delete(name);
    }
    void navigate(
      { search: params.toString(), hash },
      { replace: true, preventScrollReset: true },
    );
  };
  return [view, changeView];
};
