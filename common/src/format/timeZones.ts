import type { TFunction } from "i18next";
import { projects } from "../translations/en/projects";

const isRegion = (name: string): name is keyof typeof projects.regions =>
  Object.hasOwn(projects.regions, name);

/** Formats `America/Argentina/Buenos_Aires` as "Buenos Aires, Argentina, Americas". */
export const formatTimeZone = (timeZone: string, t: TFunction): string =>
  timeZone
    .split("/")
    .map((name) =>
      isRegion(name)
        ? t(`projects.regions.${name}`)
        : name.replaceAll("_", " "),
    )
    .reverse()
    .join(", ");
