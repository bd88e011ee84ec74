import { MAX_PULL_PAGE_SIZE } from "../schemas/limits";
import {
  flattenRecords,
  groupRecords,
  type Records,
} from "../schemas/records/collections";
import { pullResponseSchema, type PullResponse } from "../schemas/sync";
import { REQUEST_TIMEOUT_MS, type JsonApi } from "./api";
import { createAdaptivePageSize } from "./pageSize";

// On a slower link, pages that download together could time out.
const MAX_PREFETCH_PAGE_MS = REQUEST_TIMEOUT_MS / 5;

interface PullRequest {
  projectId: string;
  since: string | null;
  storePage: (records: Records, cursor: string) => Promise<void>;
}

type PullChanges = (request: PullRequest) => Promise<void>;

/** Returns a function that pulls every page after `since`, shrinking pages after a timeout. */
export const createPuller = (api: JsonApi): PullChanges => {
  const pageSize = createAdaptivePageSize(MAX_PULL_PAGE_SIZE);

  const fetchPage = (
    projectId: string,
    since: string | null,
  ): Promise<PullResponse> =>
    pageSize.requestPage((limit) =>
      api.request({
        method: "GET",
        path: "/sync",
        query: { projectId, since, limit },
        schema: pullResponseSchema,
      }),
    );

  return async ({ projectId, since, storePage }) => {
    let prefetchedPages = new Map<string, Promise<PullResponse>>();
    const requestPage = (cursor: string): Promise<PullResponse> =>
      prefetchedPages.get(cursor) ?? fetchPage(projectId, cursor);

    const startTime = Date.now();
    let page = await fetchPage(projectId, since);
    const canPrefetch = Date.now() - startTime < MAX_PREFETCH_PAGE_MS;

    while (page.hasMore) {
      const { records, cursor, nextCursors = [] } = page;
      const prefetchCursors = canPrefetch ? nextCursors : [];
      const nextPage = requestPage(cursor);
      // A prefetched page, or its failure, counts only if a later page ends at its cursor.
      prefetchedPages = new Map(
        prefetchCursors.map((next) => [next, requestPage(next)]),
      );
      for (const request of prefetchedPages.values())
        request.catch(() => undefined);
      [page] = await Promise.all([nextPage, storePage(records, cursor)]);
    }
    if (page.cursor !== since) await storePage(page.records, page.cursor);
    pageSize.reset();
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
