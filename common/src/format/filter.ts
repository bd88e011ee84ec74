import type { RecordReader } from "../records/recordIndex";
import { formatStageLabel } from "../rules/stageTree";
import type { Language } from "../schemas/account";
import type { NoteFilter } from "../schemas/noteFilter";
import { getTranslator } from "../translations/i18n";
import { formatDate } from "./dates";
import { formatUserName } from "./notes";

/** A piece of a filter's description. `userId` marks a member's name. */
interface FilterPart {
  text: string;
  userId?: string;
}

const joinParts = (groups: FilterPart[][], separator: string): FilterPart[] =>
  groups.flatMap((parts, index) =>
    index === 0 ? parts : [{ text: separator }, ...parts],
  );

/** Returns "Label: first, second", or nothing without `values`. */
const describeCriterion = <Value>(
  label: string,
  values: Value[] | undefined,
  formatValue: (value: Value) => FilterPart,
): FilterPart[] =>
  values?.length
    ? [
        { text: `${label}: ` },
        ...joinParts(
          values.map((value) => [formatValue(value)]),
          ", ",
        ),
      ]
    : [];

/** As `describeFilter`, in parts, so that a stored document can tell names from other text. */
export const getFilterParts = (
  filter: NoteFilter,
  records: RecordReader,
  language: Language,
): FilterPart[] => {
  const t = getTranslator(language);
  const { shortcut, libraryItemId, fromDate, toDate, noteIds } = filter;
  const query = filter.query?.trim();

  const formatStage = (stageId: string | null): string => {
    if (stageId === null) return t("common.noStage");
    const stage = records.get("stages", stageId);
    return stage ? formatStageLabel(stage) : t("filter.deleted");
  };

  const phrases = [
    shortcut && t(`common.shortcuts.${shortcut}`),
    libraryItemId &&
      t("filter.libraryItem", {
        title:
          records.get("libraryItems", libraryItemId)?.title ??
          t("filter.deleted"),
      }),
    fromDate && t("filter.fromDate", { date: formatDate(fromDate, language) }),
    toDate && t("filter.toDate", { date: formatDate(toDate, language) }),
    query && t("filter.query", { query }),
    noteIds && t("filter.selection", { count: noteIds.length }),
    filter.isVoided && t("notes.filters.voided"),
  ];
  const criteria = [
    describeCriterion(t("common.fields.stage"), filter.stageIds, (stageId) => ({
      text: formatStage(stageId),
    })),
    describeCriterion(
      t("common.fields.severity"),
      filter.severities,
      (severity) => ({ text: t(`common.severities.${severity}`) }),
    ),
    describeCriterion(t("common.fields.status"), filter.statuses, (status) => ({
      text: t(`common.statuses.${status}`),
    })),
    describeCriterion(
      t("common.fields.assignee"),
      filter.assigneeIds,
      (userId) => ({
        text: formatUserName(records, userId, t),
        userId: userId ?? undefined,
      }),
    ),
    ...phrases.map((text) => (text ? [{ text }] : [])),
  ].filter((parts) => parts.length > 0);

  return criteria.length > 0
    ? joinParts(criteria, " · ")
    : [{ text: t("filter.allNotes") }];
};

/** Returns the filter in words: "Stage: 1 Foundations · Severity: Serious, Urgent", or "All notes". */
export const describeFilter = (
  filter: NoteFilter,
  records: RecordReader,
  language: Language,
): string =>
  getFilterParts(filter, records, language)
    .map(({ text }) => text)
    .join("");
