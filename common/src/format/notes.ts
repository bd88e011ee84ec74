import type { TFunction } from "i18next";
import type { RecordReader } from "../records/recordIndex";
import { findMembership, getMemberName } from "../rules/members";
import { formatStageLabel } from "../rules/stageTree";
import type { Note } from "../schemas/records/notes";

/** Returns "#42 Crack in beam"; only the title before the note has a number. */
export const formatNoteLabel = ({
  noteNumber,
  title,
}: Pick<Note, "noteNumber" | "title">): string =>
  noteNumber === null ? title : `#${noteNumber} ${title}`;

/** Returns "2 Structure › 2.1 Columns", or "No stage". */
export const formatStagePath = (
  records: RecordReader,
  stageId: string | null,
  t: TFunction,
): string => {
  const stage = stageId === null ? undefined : records.get("stages", stageId);
  if (!stage) return t("common.noStage");
  const label = formatStageLabel(stage);
  return stage.parentId
    ? `${formatStagePath(records, stage.parentId, t)} › ${label}`
    : label;
};

/** Returns the member's name, or "Unassigned" for `null`. */
export const formatUserName = (
  records: RecordReader,
  userId: string | null,
  t: TFunction,
): string =>
  userId === null
    ? t("common.unassigned")
    : getMemberName(findMembership(records.getAll("memberships"), userId), t);
