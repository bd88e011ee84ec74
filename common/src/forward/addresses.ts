import { emailSchema } from "../schemas/fields";
import type { Dispatch } from "../schemas/records/dispatches";

const MAX_RECENT_ADDRESSES = 6;

const QUOTED_NAME_PATTERN = /["“][^"“”<>]*["”]\s*(?=<)/g;
// An address in brackets, or a word with the comma after it.
const TOKEN_PATTERN = /<[^<>]*>|[([][^()[\]@]*@[^()[\]]*[)\]]|[^\s,<([]+,?/g;
const ADDRESS_LIKE_PATTERN = /@|^<|\w\.[a-z]{2,},$/i;
const BRACKET_PATTERN = /^[<([]/;
const DECORATION_PATTERN = /^[\s<(["'“‘]*(mailto:)?|[\s>)\]"'”’.,]+$/gi;

export interface ParsedAddresses {
  /** In lowercase, each once. */
  addresses: string[];
  /** The text that is neither an address nor the name before one. */
  invalidParts: string[];
}

/** Drops the words before an address in brackets, and keeps all other text. */
const listCandidates = (line: string): string[] => {
  const candidates: string[] = [];
  const words: string[] = [];
  for (const token of line.match(TOKEN_PATTERN) ?? []) {
    if (!ADDRESS_LIKE_PATTERN.test(token)) {
      words.push(token);
      continue;
    }
    const precedingText = words.splice(0).join(" ");
    if (!BRACKET_PATTERN.test(token)) candidates.push(precedingText);
    candidates.push(token);
  }
  return [...candidates, words.join(" ")];
};

/** Reads addresses as people paste them, such as "Name <a@example.com>; B@example.com". */
export const parseAddresses = (text: string): ParsedAddresses => {
  const candidates = text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(QUOTED_NAME_PATTERN, " ")
    .split(/[;\n]/)
    .flatMap(listCandidates)
    .map((candidate) => candidate.replace(DECORATION_PATTERN, ""))
    .filter(Boolean);
  return {
    addresses: [
      ...new Set(
        candidates.flatMap(
          (candidate) => emailSchema.safeParse(candidate).data ?? [],
        ),
      ),
    ],
    invalidParts: candidates.filter(
      (candidate) => !emailSchema.safeParse(candidate).success,
    ),
  };
};

/** Returns the external addresses that a project's notes last reached, newest first. */
export const listRecentAddresses = (
  dispatches: readonly Dispatch[],
): string[] => {
  const addresses = dispatches
    .filter(
      ({ state, recipient, recipientUserId }) =>
        state === "sent" && recipientUserId === null && recipient !== "",
    )
    .sort((a, b) => b.version - a.version)
    .map(({ recipient }) => recipient);
  return [...new Set(addresses)].slice(0, MAX_RECENT_ADDRESSES);
};
