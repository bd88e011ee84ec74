import type { JsonApi } from "@chalkline/common/client/api";
import { TransientError } from "@chalkline/common/client/errors";
import { createPuller, pullSnapshot } from "@chalkline/common/client/pull";
import { createRecordIndex } from "@chalkline/common/records/recordIndex";
import {
  flattenRecords,
  type Records,
} from "@chalkline/common/schemas/records/collections";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { applyOperations, buildNoteCreate } from "../testing/notes";
import { buildNoteUpdate } from "../testing/operations";
import { phone, pullProject, team } from "./support/site";

const PAGE_SIZE = 5;

let notes: Note[];

beforeEach(async () => {
  ({ notes = [] } = await applyOperations(
    team.manager,
    team.project.id,
    Array.from({ length: 20 }, () => buildNoteCreate()),
  ));
});
afterEach(() => jest.restoreAllMocks());

/** Pulls in pages of PAGE_SIZE, and awaits `onResponse` before each page reaches the puller. */
const pullInPages = async (
  onResponse: (requestIndex: number) => unknown = () => undefined,
) => {
  const { api } = phone.session;
  let requestCount = 0;
  let activeCount = 0;
  let maxActiveCount = 0;
  const request: JsonApi["request"] = async (options) => {
    const requestIndex = requestCount++;
    maxActiveCount = Math.max(maxActiveCount, ++activeCount);
    const page = await api.request({
      ...options,
      query: { ...options.query, limit: PAGE_SIZE },
    });
    activeCount -= 1;
    await onResponse(requestIndex);
    return page;
  };
  const { records } = await pullSnapshot(
    createPuller({ ...api, request }),
    team.project.id,
  );
  return { records, maxActiveCount };
};

const listIds = (records: Records) =>
  flattenRecords(records)
    .map(({ record }) => record.id)
    .sort();

/** Moves a note from the second page to the end, which shifts every later page. */
const editSecondPage = () =>
  applyOperations(team.manager, team.project.id, [
    buildNoteUpdate(notes[3].id, { title: "Edited" }),
  ]);

it("downloads three pages at a time", async () => {
  expect((await pullInPages()).maxActiveCount).toBe(3);
});

it("stores each record once", async () => {
  const { records } = await pullInPages();

  expect(listIds(records)).toEqual(listIds(await pullProject()));
});

it("skips no record when an edit outdates the announced cursors", async () => {
  const { records } = await pullInPages(
    (requestIndex) => requestIndex === 0 && editSecondPage(),
  );

  expect(listIds(records)).toEqual(listIds(await pullProject()));
});

it("ignores the failure of a prefetched page that it does not need", async () => {
  const { records } = await pullInPages(async (requestIndex) => {
    if (requestIndex === 0) await editSecondPage();
    if (requestIndex === 2) throw new TransientError("unreachable", "");
  });

  expect(createRecordIndex(records).get("notes", notes[3].id)?.title).toBe(
    "Edited",
  );
});

it("fails when a prefetched page that it needs fails", async () => {
  const pulling = pullInPages((requestIndex) => {
    if (requestIndex === 2) throw new TransientError("unreachable", "");
  });

  await expect(pulling).rejects.toMatchObject({ code: "unreachable" });
});

it("downloads one page at a time after a slow first page", async () => {
  const { maxActiveCount } = await pullInPages((requestIndex) => {
    const laterTime = Date.now() + 5_000;
    if (requestIndex === 0) jest.spyOn(Date, "now").mockReturnValue(laterTime);
  });

  expect(maxActiveCount).toBe(1);
});
