import type { TFunction } from "i18next";
import { STATUSES, type Severity, type Status } from "../schemas/records/notes";
import { SEVERITY_COLORS, STATUS_COLORS } from "../theme/colors";
import type { Fill } from "./fills";

export interface Series<Key extends string = string> extends Fill {
  key: Key;
  label: string;
}

export const PLAIN_FILL: Fill = { color: STATUS_COLORS.open, texture: "solid" };
export const OTHER_STAGES_FILL: Fill = {
  color: STATUS_COLORS.closed,
  texture: "grid",
};
export const STAGE_FILLS: Fill[] = [
  PLAIN_FILL,
  { color: "#0D9488", texture: "rising" },
  { color: "#A855F7", texture: "dots" },
  { color: "#65A30D", texture: "falling" },
  { color: "#EC4899", texture: "horizontal" },
];

const SEVERITY_TEXTURES: [Severity, Fill["texture"]][] = [
  ["urgent", "solid"],
  ["serious", "rising"],
  ["medium", "dots"],
  ["low", "falling"],
];

const STATUS_TEXTURES: Record<Status, Fill["texture"]> = {
  open: "solid",
  in_progress: "rising",
  resolved: "dots",
  closed: "falling",
};

/** Urgent comes first, so that it sits on the baseline, where lengths compare best. */
export const listSeveritySeries = (t: TFunction): Series<Severity>[] =>
  SEVERITY_TEXTURES.map(([key, texture]) => ({
    key,
    label: t(`common.severities.${key}`),
    color: SEVERITY_COLORS[key].fill,
    texture,
  }));

export const listStatusSeries = (t: TFunction): Series<Status>[] =>
  STATUSES.map((key) => ({
    key,
    label: t(`common.statuses.${key}`),
    color: STATUS_COLORS[key],
    texture: STATUS_TEXTURES[key],
  }));

export const listDueSeries = (
  t: TFunction,
): Series<"overdue" | "notOverdue">[] => [
  {
    key: "overdue",
    label: t("stats.headlines.overdue"),
    color: SEVERITY_COLORS.urgent.fill,
    texture: "solid",
  },
  {
    key: "notOverdue",
    label: t("stats.notOverdue"),
    color: STATUS_COLORS.open,
    texture: "rising",
  },
];
