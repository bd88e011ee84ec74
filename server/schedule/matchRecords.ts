import { randomUUID } from "node:crypto";
import { groupBy } from "@chalkline/common/schedule/groupBy";
import type {
  Activity,
  Stage,
} from "@chalkline/common/schemas/records/schedule";
import { normalizeText } from "@chalkline/common/search/normalizeText";
import type { ActivityRow, Outline, StageRow } from "./buildOutline";

export interface Schedule {
  stages: Stage[];
  activities: Activity[];
}

/** Leaves out manual stages, which have no `externalUid`. */
export const indexByUid = <Row extends Stage | Activity>(
  rows: Row[],
): Map<string | null, Row> =>
  new Map(
    rows
      .filter(({ externalUid }) => externalUid !== null)
      .map((row) => [row.externalUid, row]),
  );

const matchStages = (
  projectId: string,
  rows: StageRow[],
  storedStages: Stage[],
): Stage[] => {
  const getNameKey = (parentId: string | null, name: string): string =>
    `${parentId ?? ""}/${normalizeText(name)}`;
  const storedByUid = indexByUid(storedStages);
  const manualStages = groupBy(
    storedStages
      .filter(({ externalUid }) => externalUid === null)
      .sort((a, b) => a.order - b.order),
    ({ parentId, name }) => getNameKey(parentId, name),
  );
  const idsByUid = new Map<string | null, string>();

  return rows.map(({ parentUid, ...row }) => {
    const parentId = idsByUid.get(parentUid) ?? null;
    const stored =
      storedByUid.get(row.externalUid) ??
      manualStages.get(getNameKey(parentId, row.name))?.shift();
    const id = stored?.id ?? randomUUID();
    idsByUid.set(row.externalUid, id);
    return {
      ...row,
      id,
      version: stored?.version ?? 0,
      deletedAt: null,
      projectId,
      parentId,
    };
  });
};

const matchActivities = (
  projectId: string,
  rows: ActivityRow[],
  storedActivities: Activity[],
  stages: Stage[],
): Activity[] => {
  const storedByUid = indexByUid(storedActivities);
  const stagesByUid = indexByUid(stages);
  return rows.map(({ parentUid, ...row }) => {
    const stored = storedByUid.get(row.externalUid);
    return {
      ...row,
      id: stored?.id ?? randomUUID(),
      version: stored?.version ?? 0,
      deletedAt: null,
      projectId,
      stageId: stagesByUid.get(parentUid)?.id ?? null,
      alertSentAt: stored?.start === row.start ? stored.alertSentAt : null,
    };
  });
};

/**
 * Returns the file's rows as records. A row takes the id of the stored record
 * with its UID, or else of a manual stage with its name and parent.
 */
export const matchRecords = (
  projectId: string,
  outline: Outline,
  stored: Schedule,
): Schedule => {
  const stages = matchStages(projectId, outline.stages, stored.stages);
  return {
    stages,
    activities: matchActivities(
      projectId,
      outline.activities,
      stored.activities,
      stages,
    ),
  };
};
