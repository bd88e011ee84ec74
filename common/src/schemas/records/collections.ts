import { z } from "zod";
import { dispatchSchema } from "./dispatches";
import { libraryItemSchema, noteLinkSchema } from "./library";
import { notePhotoSchema, noteSchema, statusChangeSchema } from "./notes";
import { membershipSchema, projectSchema } from "./projects";
import {
  activityGuidanceSchema,
  activitySchema,
  stageSchema,
} from "./schedule";

const collectionsSchema = z.object({
  projects: z.array(projectSchema),
  memberships: z.array(membershipSchema),
  stages: z.array(stageSchema),
  activities: z.array(activitySchema),
  libraryItems: z.array(libraryItemSchema),
  activityGuidance: z.array(activityGuidanceSchema),
  notes: z.array(noteSchema),
  notePhotos: z.array(notePhotoSchema),
  noteLinks: z.array(noteLinkSchema),
  statusChanges: z.array(statusChangeSchema),
  dispatches: z.array(dispatchSchema),
});
type Collections = z.infer<typeof collectionsSchema>;

export type Collection = keyof Collections;
export const COLLECTIONS = collectionsSchema.keyof().options;

type RecordTypes = { [Name in Collection]: Collections[Name][number] };
export type RecordOf<Name extends Collection> = RecordTypes[Name];
export type SyncedRecord = RecordOf<Collection>;

/** Records by collection; an empty collection may be left out. */
export type Records = { [Name in Collection]?: RecordOf<Name>[] };
export const recordsSchema: z.ZodType<Records> = collectionsSchema.partial();

export interface RecordEntry {
  collection: Collection;
  record: SyncedRecord;
}

export const flattenRecords = (records: Records): RecordEntry[] => {
  const entries: RecordEntry[] = [];
  for (const collection of COLLECTIONS) {
    for (const record of records[collection] ?? [])
      entries.push({ collection, record });
  }
  return entries;
};

/** The inverse of `flattenRecords`. */
export const groupRecords = (entries: Iterable<RecordEntry>): Records => {
  const records: Partial<Record<Collection, SyncedRecord[]>> = {};
  for (const { collection, record } of entries) {
    (records[collection] ??= []).push(record);
  }
  return records as Records;
};
