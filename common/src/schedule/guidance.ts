import type { RecordReader } from "../records/recordIndex";
import { createTagMatcher } from "../rules/stageTags";
import { flattenStageTree } from "../rules/stageTree";
import type { LibraryItem } from "../schemas/records/library";
import type { Activity } from "../schemas/records/schedule";
import { groupBy } from "./groupBy";

interface Guidance {
  item: LibraryItem;
  /** True when only a manager's link, and no tag, relates the item to the activity. */
  isManual: boolean;
}

const compareGuidance = (
  { item: a }: Guidance,
  { item: b }: Guidance,
): number =>
  Number(b.kind === "standard") - Number(a.kind === "standard") ||
  a.title.localeCompare(b.title);

/** Returns a function that lists an activity's standards, then its references. */
export const createGuidanceFinder = (
  records: RecordReader,
): ((activity: Activity) => Guidance[]) => {
  const matchTags = createTagMatcher(
    records.getAll("libraryItems").filter(({ kind }) => kind !== "template"),
  );
  const pathsByStageId = new Map(
    flattenStageTree(records.getAll("stages")).map(({ stage, path }) => [
      stage.id,
      path,
    ]),
  );
  const linksByActivityId = groupBy(
    records.getAll("activityGuidance"),
    ({ activityId }) => activityId,
  );

  return (activity) => {
    const taggedItems = matchTags(
      [activity, ...(pathsByStageId.get(activity.stageId ?? "") ?? [])].map(
        ({ name }) => name,
      ),
    );
    const linkedItems = (linksByActivityId.get(activity.id) ?? [])
      .flatMap(
        ({ libraryItemId }) => records.get("libraryItems", libraryItemId) ?? [],
      )
      .filter(
        (item) =>
          item.deletedAt === null &&
          item.kind !== "template" &&
          !taggedItems.includes(item),
      );
    return [
      ...taggedItems.map((item) => ({ item, isManual: false })),
      ...linkedItems.map((item) => ({ item, isManual: true })),
    ].sort(compareGuidance);
  };
};
