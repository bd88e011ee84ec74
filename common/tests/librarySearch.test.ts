import { buildLibraryItem } from "@chalkline/dev/testing/library";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { getExcerpt, highlightWords } from "../src/search/highlight";
import { createLibraryIndexer } from "../src/search/libraryIndex";
import { searchLibrary } from "../src/search/searchLibrary";

const indexItems = async (items, indexer = createLibraryIndexer()) => {
  indexer.setItems(items);
  await waitUntil(() => indexer.store.getState().phase === "complete");
  return indexer;
};

const findTitles = ({ store }, query) =>
  searchLibrary(store.getState(), query).items.map(({ title }) => title);

const searchItems = async (fieldsList, query) =>
  findTitles(await indexItems(fieldsList.map(buildLibraryItem)), query);

describe("matching", () => {
  const library = [
    { title: "Concrete", code: "BS EN 1992-1-1", edition: "2004" },
    { title: "Steel", code: "EN 1993-1-1" },
    { title: "Crack in masonry" },
    { title: "Fundação", stageTags: ["Earthworks"] },
    {
      title: "Handbook",
      body: `${"filler text ".repeat(16_000)}efflorescence`,
    },
  ];
  let indexer;
  beforeAll(async () => {
    indexer = await indexItems(library.map(buildLibraryItem));
  });

  it.each(["en1992", "EN 1992", "EN-1992", "bsen1992", "EN 1992-1-1:2004"])(
    "finds only that standard for the code %s",
    (query) => {
      expect(findTitles(indexer, query)).toEqual(["Concrete"]);
    },
  );

  it.each([
    ["an extra letter", "masonary"],
    ["a missing letter", "masnry"],
    ["a wrong letter", "masomry"],
    ["a wrong first letter", "nasonry"],
    ["swapped letters", "masnory"],
    ["swapped first letters", "amsonry"],
    ["a plural", "cracks"],
  ])("accepts %s", (_, query) => {
    expect(findTitles(indexer, query)).toEqual(["Crack in masonry"]);
  });

  it("keeps the result at every keystroke of a misspelled word", () => {
    for (let length = 1; length <= "masonary".length; length += 1)
      expect(findTitles(indexer, "masonary".slice(0, length))).toEqual([
        "Crack in masonry",
      ]);
  });

  it("rejects two typos", () => {
    expect(findTitles(indexer, "mosonary")).toEqual([]);
  });

  it.each(["FUNDACAO", "fundação", "fundação".normalize("NFD")])(
    "ignores case and accents in %s",
    (query) => {
      expect(findTitles(indexer, query)).toEqual(["Fundação"]);
    },
  );

  it("searches tags", () => {
    expect(findTitles(indexer, "earth")).toEqual(["Fundação"]);
  });

  it("accepts a typo in the last word of a long body", () => {
    expect(findTitles(indexer, "eflorescence")).toEqual(["Handbook"]);
  });

  it("requires every word", () => {
    expect(findTitles(indexer, "crack steel")).toEqual([]);
  });

  it.each(["", " (* "])(
    "lists every item by title for the query %j",
    (query) => {
      expect(findTitles(indexer, query)).toEqual([
        "Concrete",
        "Crack in masonry",
        "Fundação",
        "Handbook",
        "Steel",
      ]);
    },
  );
});

describe("ranking", () => {
  it("puts titles before tags, and tags before bodies", async () => {
    const items = [
      { title: "A", body: "roof roof roof" },
      { title: "B", stageTags: ["Roof"] },
      { title: "Roofing" },
    ];
    expect(await searchItems(items, "roof")).toEqual(["Roofing", "B", "A"]);
  });

  it("puts the typed part of a standard before its other parts", async () => {
    const items = [
      { title: "Fire", code: "EN 1992-1-2" },
      { title: "General", code: "EN 1992-1-1" },
    ];
    expect(await searchItems(items, "en 1992-1-1")).toEqual([
      "General",
      "Fire",
    ]);
  });

  it("still finds the right spelling when an item has the typo", async () => {
    const items = [
      { title: "Masonry" },
      { title: "Site memo", body: "masonary" },
    ];
    expect(await searchItems(items, "masonary")).toEqual([
      "Site memo",
      "Masonry",
    ]);
  });
});

describe("updating the index", () => {
  const [wall, roof] = [
    buildLibraryItem({ title: "Wall", body: "mortar" }),
    buildLibraryItem({ title: "Roof" }),
  ];

  it("replaces the words of an edited item", async () => {
    const indexer = await indexItems(
      [{ ...wall, body: "plaster" }, roof],
      await indexItems([wall, roof]),
    );
    expect([
      findTitles(indexer, "mortar"),
      findTitles(indexer, "plaster"),
    ]).toEqual([[], ["Wall"]]);
  });

  it("drops a deleted item", async () => {
    expect(
      findTitles(await indexItems([roof], await indexItems([wall, roof])), ""),
    ).toEqual(["Roof"]);
  });

  it("keeps no words of a project that closes while it is being indexed", async () => {
    const indexer = createLibraryIndexer();
    indexer.setItems(
      Array.from({ length: 200 }, () =>
        buildLibraryItem({ body: "mortar ".repeat(20_000) }),
      ),
    );
    expect(indexer.store.getState().phase).not.toBe("complete");

    await indexItems([roof], indexer);

    expect(findTitles(indexer, "mortar")).toEqual([]);
  });
});

describe("excerpts", () => {
  const matchedWords = new Set(["fundacao"]);
  const findExcerpt = async (body) => {
    const item = buildLibraryItem({ title: "Fundação", body });
    const { store } = await indexItems([item]);
    return getExcerpt(item, searchLibrary(store.getState(), "fundacao"));
  };

  it.each(["NFC", "NFD"])(
    "highlights a word as it is written, in %s",
    (form) => {
      const word = "Fundação".normalize(form);
      expect(highlightWords(`A ${word}.`, matchedWords)).toEqual([
        { text: "A ", isMatch: false },
        { text: word, isMatch: true },
        { text: ".", isMatch: false },
      ]);
    },
  );

  it("starts three words before the first match", async () => {
    const body = `${"área ".repeat(5_000)}one two three\nFundação ${"end ".repeat(5_000)}fundação`;
    expect(await findExcerpt(body)).toMatch(
      /^…one two three Fundação( end)+…$/,
    );
  });

  it("starts at the beginning without a match", async () => {
    expect(await findExcerpt("(a) word ".repeat(50))).toMatch(
      /^\(a\) word .*…$/,
    );
  });
});
