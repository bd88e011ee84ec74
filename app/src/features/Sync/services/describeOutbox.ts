import {
  isRequeuedEntry,
  isSaveEntry,
  type OutboxEntry,
} from "@chalkline/common/client/outbox/entries";
import type { Operation } from "@chalkline/common/schemas/operations";
import { describeError } from "@chalkline/common/translations/describeError";
import type { TFunction } from "i18next";

/** Returns, for example, "3 notes and 7 photos"; "" for an empty outbox. */
export const describeOutbox = (
  entries: readonly OutboxEntry[],
  t: TFunction,
): string => {
  const saves = entries.filter(isSaveEntry);
  const countKind = (kind: OutboxEntry["kind"]): number =>
    entries.filter((entry) => entry.kind === kind).length;
  const counts = [
    ["note", new Set(saves.map(({ noteId }) => noteId)).size],
    ["photo", saves.flatMap(({ photoFiles }) => photoFiles).length],
    ["forward", countKind("forward")],
    ["message", countKind("message")],
    ["report", countKind("report")],
  ] as const;

  const phrases = counts
    .filter(([, count]) => count > 0)
    .map(([item, count]) => t(`sync.counts.${item}`, { count }));
  const last = phrases.pop() ?? "";
  return phrases.length === 0
    ? last
    : t("sync.listEnd", { start: phrases.join(", "), last });
};

export const describeEntryKind = (entry: OutboxEntry, t: TFunction): string => {
  if (!isSaveEntry(entry)) return t(`sync.kinds.${entry.kind}`);
  const types = entry.operations.map(({ type }) => type);
  if (types.includes("note.create")) return t("sync.kinds.newNote");
  return t(
    types.includes("note.changeStatus")
      ? "sync.kinds.statusChange"
      : "sync.kinds.edit",
  );
};

/** Returns `null` for an entry that has not failed. */
export const describeFailure = (
  entry: OutboxEntry,
  t: TFunction,
): string | null => {
  const { failure } = entry;
  if (!failure) return null;
  if (!isRequeuedEntry(entry)) return describeError(failure, t);
  const reason =
    failure.code === "not_found"
      ? t("sync.awaitsNote")
      : describeError(failure, t);
  return `${t("sync.requeued")} ${reason}`;
};

const listOperationTexts = (
  { type, payload }: Operation,
  t: TFunction,
): (string | null | undefined)[] => {
  switch (type) {
    case "note.create":
    case "note.update": {
      const { severity, location, body } =
        type === "note.create" ? payload : payload.changes;
      return [
        severity &&
          `${t("common.fields.severity")}: ${t(`common.severities.${severity}`)}`,
        location && `${t("common.fields.location")}: ${location}`,
        body,
      ];
    }
    case "note.changeStatus":
      return [
        `${t("common.fields.status")}: ${t(`common.statuses.${payload.to}`)}`,
        payload.comment,
      ];
    case "photo.save":
      return [payload.caption];
    default:
      return [];
  }
};

/** Returns what the user typed into an entry, apart from its title, from its payload alone. */
export const getEntryText = (entry: OutboxEntry, t: TFunction): string => {
  switch (entry.kind) {
    case "save":
      return entry.operations
        .flatMap((operation) => listOperationTexts(operation, t))
        .filter(Boolean)
        .join("\n");
    case "message":
      return entry.request.text;
    case "forward":
      return entry.request.message ?? "";
    case "report":
      return "";
  }
};
