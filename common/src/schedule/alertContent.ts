import { formatDate } from "../format/dates";
import { formatCitation } from "../format/library";
import { appendOmittedCount } from "../format/schedule";
import type { RecordReader } from "../records/recordIndex";
import type { Language } from "../schemas/account";
import type { AlertData } from "../schemas/alerts";
import type { Project } from "../schemas/records/projects";
import type { Activity } from "../schemas/records/schedule";
import { getTranslator } from "../translations/i18n";
import { createGuidanceFinder } from "./guidance";
import type { Alert } from "./planAlerts";
import { compareByStart } from "./timeline";

const MAX_LISTED_ACTIVITIES = 5;
const MAX_LISTED_ITEMS = 4;
// At 4 bytes each, the body still fits the 8,000 bytes of a PostgreSQL event.
const MAX_BODY_CODE_POINTS = 1_500;

interface AlertContent {
  id: string;
  title: string;
  body: string;
  data: AlertData;
}

type FormatAlert = (
  alert: Pick<Alert, "date" | "activities">,
  language: Language,
) => AlertContent;

/** One per project and day, on the phone and the server alike, so that the tray shows one. */
export const getAlertId = (projectId: string, date: string): string =>
  `alert:${projectId}:${date}`;

/** Over MAX_BODY_CODE_POINTS, each line gets an equal share, so that no activity is dropped. */
const truncateLines = (lines: string[]): string[] => {
  if (Array.from(lines.join("")).length <= MAX_BODY_CODE_POINTS) return lines;
  const maxLength = Math.floor(MAX_BODY_CODE_POINTS / lines.length);
  return lines.map((line) => {
    const codePoints = Array.from(line);
    return codePoints.length > maxLength
      ? `${codePoints.slice(0, maxLength).join("")}…`
      : line;
  });
};

/** @param records - The project's stages, library items and guidance links. */
export const createAlertFormatter = (
  project: Pick<Project, "id" | "name">,
  records: RecordReader,
): FormatAlert => {
  const findGuidance = createGuidanceFinder(records);
  // Every member's alert names the same few activities.
  const linesByKey: Record<string, string> = {};

  const formatLine = (activity: Activity, language: Language): string => {
    const heading = `${activity.name} (${formatDate(activity.start, language)})`;
    const guidance = findGuidance(activity);
    if (guidance.length === 0) return heading;
    const citations = guidance
      .slice(0, MAX_LISTED_ITEMS)
      .map(({ item }) => formatCitation(item));
    return `${heading}: ${appendOmittedCount(citations, guidance.length, getTranslator(language)).join("; ")}`;
  };

  return (alert, language) => {
    const t = getTranslator(language);
    const activities = [...alert.activities].sort(compareByStart);
    const lines = activities
      .slice(0, MAX_LISTED_ACTIVITIES)
      .map(
        (activity) =>
          (linesByKey[`${activity.id}/${language}`] ??= formatLine(
            activity,
            language,
          )),
      );
    return {
      id: getAlertId(project.id, alert.date),
      title: t("schedule.alerts.title", {
        project: project.name,
        count: activities.length,
      }),
      body: appendOmittedCount(truncateLines(lines), activities.length, t).join(
        "\n",
      ),
      data: {
        type: "alert",
        projectId: project.id,
        startDates: [...new Set(activities.map(({ start }) => start))],
      },
    };
  };
};
