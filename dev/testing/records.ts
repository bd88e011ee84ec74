import {
  flattenRecords,
  type RecordEntry,
  type Records,
} from "@chalkline/common/schemas/records/collections";

/** Lists records by version, so that two copies of a project compare equal. */
export const sortRecords = (records: Records): RecordEntry[] =>
  flattenRecords(records).sort((a, b) => a.record.version - b.record.version);
