import { TransientError } from "./errors";

const MIN_PAGE_SIZE = 5;
const PAGE_SIZE_DIVISOR = 4;

/** A page size that shrinks after each timeout, so that a slow link still makes progress. */
interface AdaptivePageSize {
  requestPage: <Page>(
    request: (limit: number) => Promise<Page>,
  ) => Promise<Page>;
  /** Call it after the last page. */
  reset: () => void;
}

export const createAdaptivePageSize = (maxSize: number): AdaptivePageSize => {
  let size = maxSize;
  return {
    requestPage: async (request) => {
      const limit = size;
      try {
        return await request(limit);
      } catch (error) {
        if (error instanceof TransientError && error.code === "timeout")
          size = Math.max(MIN_PAGE_SIZE, Math.floor(limit / PAGE_SIZE_DIVISOR));
        throw error;
      }
    },
    reset: () => {
      size = maxSize;
    },
  };
};
