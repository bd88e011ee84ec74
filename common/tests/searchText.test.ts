import type { Note } from "../src/schemas/records/notes";
import { normalizeText } from "../src/search/normalizeText";
import { getSearchText, prepareSearch } from "../src/search/searchText";

describe("normalizeText", () => {
  it.each([
    ["Corrosión", "corrosion"],
    ["FUNDAÇÃO", "fundacao"],
    ["Fundac\u0327a\u0303o", "fundacao"],
    ["İzolasyon", "izolasyon"],
    ["Ρωγμή", "ρωγμη"],
    ["Straße", "strasse"],
    ["fire\u2011stopped", "fire-stopped"],
    ["owner’s\u200b", "owner's"],
    ["裂缝 🚧 ≥30", "裂缝 🚧 ≥30"],
  ])("folds %s to %s", (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe("prepareSearch", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Reading one note's body takes 1 ms of fake time. */
  const createSlowNotes = () => {
    const readBody = jest.fn(() => {
      jest.setSystemTime(Date.now() + 1);
      return "Corrosión";
    });
    const notes = Array.from(
      { length: 100 },
      () =>
        Object.defineProperty({ title: "Beam" }, "body", {
          get: readBody,
        }) as Note,
    );
    return { notes, readBody };
  };

  it("frees the thread after 8 ms", () => {
    const { notes, readBody } = createSlowNotes();
    void prepareSearch(notes);

    expect(readBody).toHaveBeenCalledTimes(8);
  });

  it("leaves no text for the first search to fold", async () => {
    const { notes, readBody } = createSlowNotes();
    void prepareSearch(notes);
    await jest.runAllTimersAsync();
    readBody.mockClear();
    notes.forEach(getSearchText);

    expect(readBody).not.toHaveBeenCalled();
  });
});
