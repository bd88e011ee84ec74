import { MAX_PULL_PAGE_SIZE } from "../schemas/limits";
import {
  flattenRecords,
  groupRecords,
  type Records,
} from "../schemas/records/collections";
import { pullResponseSchema, type PullResponse } from "../schemas/sync";
import type { JsonApi } from "./api";
import { TransientError } from "./errors";

const MIN_PAGE_SIZE = 5;
const PAGE_SIZE_DIVISOR = 4;

interface PullRequest {
  projectId: string;
  since: string | null;
  storePage: (records: Records, cursor: string) => Promise<void>;
}

type PullChanges = (request: PullRequest) => Promise<void>;

/** Returns a function that pulls every page after `since`, shrinking pages after a timeout. */
export const createPuller = (api: JsonApi): PullChanges => {
  let pageSize = MAX_PULL_PAGE_SIZE;

  const shrinkPageOnTimeout = (error: unknown): never => {
    if (error instanceof TransientError && error.code === "timeout") {
      pageSize = Math.max(
        MIN_PAGE_SIZE,
        Math.floor(pageSize / PAGE_SIZE_DIVISOR),
      );
    }
    throw error;
  };

  return async ({ projectId, since, storePage }) => {
    const fetchPage = (cursor: string | null): Promise<PullResponse> =>
      api
        .request({
          method: "GET",
          path: "/sync",
          query: { projectId, since: cursor, limit: pageSize },
          schema: pullResponseSchema,
        })
        .catch(shrinkPageOnTimeout);

    let page = await fetchPage(since);
    while (page.hasMore) {
      // The next page downloads while this one is stored.
      [page] = await Promise.all([
        fetchPage(page.cursor),
        storePage(page.records, page.cursor),
      ]);
    }
    if (page.cursor !== since) await storePage(page.records, page.cursor);
    pageSize = MAX_PULL_PAGE_SIZE;
  };
};

/** Pulls a whole project into memory. A record that changes meanwhile appears again, later. */
export const pullSnapshot = async (
  pullChanges: PullChanges,
  projectId: string,
): Promise<{ records: Records; cursor: string }> => {
  const pages: Records[] = [];
  let cursor = "";
  await pullChanges({
    projectId,
    since: null,
    storePage: (records, pageCursor) => {
      pages.push(records);
      cursor = pageCursor;
      return Promise.resolve();
    },
  });
  return { records: groupRecords(pages.flatMap(flattenRecords)), cursor };
};
