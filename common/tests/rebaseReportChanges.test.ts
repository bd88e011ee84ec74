import { rebaseReportChanges } from "../src/rules/rebaseReportChanges";
import { createReportContent } from "../src/schemas/reports";

const BASE = {
  ...createReportContent(["a", "b", "c"]),
  noteOverrides: { a: { title: "Base" } },
};

const rebaseChanges = (localChanges, remoteChanges) =>
  rebaseReportChanges(localChanges, BASE, { ...BASE, ...remoteChanges });

describe("noteIds", () => {
  it.each([
    ["keeps both sides' removals", "bc", "ab", "b"],
    ["keeps both sides' additions", "abcd", "abce", "abced"],
    ["lists a note that both sides added once", "abcd", "abcd", "abcd"],
    [
      "keeps the remote order when the local one is unchanged",
      "ab",
      "cba",
      "ba",
    ],
    ["keeps the local order when both sides reordered", "bac", "cba", "bac"],
  ])("%s", (_name, local, remote, expected) => {
    expect(
      rebaseChanges(
        { noteIds: local.split("") },
        { noteIds: remote.split("") },
      ),
    ).toEqual({ noteIds: expected.split("") });
  });
});

describe("noteOverrides", () => {
  it.each([
    [
      "keeps a remote rewording beside a local photo choice",
      { title: "Base", hiddenPhotoIds: ["p"] },
      { title: "Remote" },
      { title: "Remote", hiddenPhotoIds: ["p"] },
    ],
    [
      "keeps the local text of a field that both sides changed",
      { title: "Local" },
      { title: "Remote" },
      { title: "Local" },
    ],
    [
      "keeps a local return to the note's own wording",
      {},
      { title: "Base" },
      {},
    ],
  ])("%s", (_name, local, remote, expected) => {
    expect(
      rebaseChanges(
        { noteOverrides: { a: local } },
        { noteOverrides: { a: remote } },
      ),
    ).toEqual({ noteOverrides: { a: expected } });
  });
});
