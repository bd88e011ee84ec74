import { createRecordIndex } from "@chalkline/common/records/recordIndex";
import { buildTimeline } from "@chalkline/common/schedule/timeline";
import type {
  Collection,
  RecordOf,
} from "@chalkline/common/schemas/records/collections";
import type { ImportSummary } from "@chalkline/common/schemas/scheduleImport";
import type { AxiosResponse } from "axios";
import { encodeMultipartForm, requireSuccess } from "./http";
import { pullRecords } from "./notes";
import type { TestUser } from "./serverControl";

/** A Task element's children by name; an `undefined` one is left out. */
export type TaskElements = Record<string, string | number | undefined>;

const buildTaskXml = (task: TaskElements): string => {
  const children = Object.entries(task)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        `\t\t\t<${name}>${String(value).replaceAll("&", "&amp;").replaceAll("<", "&lt;")}</${name}>\n`,
    );
  return `\t\t<Task>\n${children.join("")}\t\t</Task>\n`;
};

/** Returns Microsoft Project XML, laid out as that program saves it. */
export const buildScheduleXml = (tasks: TaskElements[]): string =>
  `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<Project xmlns="http://schemas.microsoft.com/project">
\t<Tasks>
${tasks.map(buildTaskXml).join("")}\t</Tasks>
</Project>
`;

export const buildTask = (
  uid: number,
  name: string,
  level = 1,
  start = "2040-03-05",
  finish = start,
): TaskElements => ({
  UID: uid,
  Name: name,
  OutlineLevel: level,
  Start: `${start}T08:00:00`,
  Finish: `${finish}T17:00:00`,
});

export const postSchedule = (
  user: TestUser,
  projectId: string,
  file: string | Uint8Array,
  query = "dryRun=false",
): Promise<AxiosResponse<ImportSummary>> => {
  const { data, headers } = encodeMultipartForm(
    {},
    { bytes: Buffer.from(file), fileName: "schedule.xml" },
  );
  return user.http.post(`/projects/${projectId}/schedule?${query}`, data, {
    headers,
  });
};

export const importTasks = (
  manager: TestUser,
  projectId: string,
  tasks: TaskElements[],
): Promise<ImportSummary> =>
  requireSuccess(postSchedule(manager, projectId, buildScheduleXml(tasks)));

/** Leaves out deleted records. */
export const pullCollection = async <Name extends Collection>(
  user: TestUser,
  projectId: string,
  collection: Name,
): Promise<readonly RecordOf<Name>[]> =>
  createRecordIndex(await pullRecords(user, projectId)).getAll(collection);

/** Returns the timeline's names, indented by depth; a stage's ends in a slash. */
export const pullScheduleTree = async (
  user: TestUser,
  projectId: string,
): Promise<string[]> =>
  buildTimeline(
    await pullCollection(user, projectId, "stages"),
    await pullCollection(user, projectId, "activities"),
    [],
  ).map(
    (row) =>
      "  ".repeat(row.ancestorIds.length) +
      (row.type === "stage" ? `${row.stage.name}/` : row.activity.name),
  );
