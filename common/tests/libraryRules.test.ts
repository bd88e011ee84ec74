import { buildLibraryItem } from "@chalkline/dev/testing/library";
import { createNewDraft, setDraftContent } from "../src/drafts/draft";
import { sanitizeFileName } from "../src/format/fileNames";
import { formatCitation, formatFileSize } from "../src/format/library";
import { filterItemsByKind } from "../src/library/filterItems";
import { findEditConflict, getItemValues } from "../src/library/itemForm";
import { suggestItems } from "../src/library/suggestions";
import { linkLibraryItem } from "../src/library/templates";
import { createRecordIndex } from "../src/records/recordIndex";
import { createTagMatcher, parseTags } from "../src/rules/stageTags";
import { noteInputSchema } from "../src/schemas/operations";
import { getTranslator } from "../src/translations/i18n";

const t = getTranslator("en");

describe("WBS tags", () => {
  it.each([
    ["foundation", "Pour Foundations", true],
    ["Foundations", "Raft foundation", true],
    ["cimentacion", "CIMENTACIONES", true],
    ["Fundação", "Fundações profundas", true],
    ["Balcony", "Balconies, level 2", true],
    ["Finishes", "Floor finish", true],
    ["concrete slab", "Slabs in concrete", true],
    ["concrete slab", "Concrete walls", false],
    ["Roof", "Waterproofing", false],
    ["Level 1", "Level 12", false],
    ["--", "Foundations", false],
  ])("matches %s against %s: %s", (tag, name, isMatch) => {
    expect(createTagMatcher([{ stageTags: [tag] }])([name])).toHaveLength(
      isMatch ? 1 : 0,
    );
  });

  it.each([
    ["Walls, roof; Slab,", ["Walls", "Roof", "Slab"]],
    ["balconies,  level 2", ["Balconies, level 2"]],
    [" ", []],
  ])("parses the typed text %j as %j", (text, expectedTags) => {
    expect(parseTags(text, ["Roof", "Balconies, level 2"])).toEqual(
      expectedTags,
    );
  });

  it("filters by tag and scope together", () => {
    const expectedItem = buildLibraryItem({
      stageTags: ["Roofs"],
      projectId: null,
    });
    const items = [
      expectedItem,
      buildLibraryItem({ stageTags: ["Roof"], projectId: "project" }),
      buildLibraryItem({ projectId: null }),
    ];
    expect(
      filterItemsByKind(items, { tag: "Roof", scope: "organization" }).standard,
    ).toEqual([expectedItem]);
  });
});

describe("linking to a draft", () => {
  const standard = buildLibraryItem();
  const deletedStandard = buildLibraryItem({
    deletedAt: "2026-04-01T00:00:00.000Z",
  });
  const template = buildLibraryItem({
    kind: "template",
    title: "Crack in masonry",
    body: "Record its width.",
    defaultSeverity: "serious",
    standardIds: [standard.id, deletedStandard.id],
  });
  const records = createRecordIndex({
    libraryItems: [standard, deletedStandard, template],
  });
  const createDraft = (fields = {}) =>
    createNewDraft("project", "note", fields);
  const linkTemplate = (draft) => linkLibraryItem(draft, template, records);

  it("fills an empty note's title, text and severity", () => {
    expect(linkTemplate(createDraft()).content.fields).toMatchObject({
      title: "Crack in masonry",
      body: "Record its width.",
      severity: "serious",
    });
  });

  it("keeps a typed title and text", () => {
    expect(
      linkTemplate(createDraft({ title: "Stair wall", body: "By the door." }))
        .content.fields,
    ).toMatchObject({
      title: "Stair wall",
      body: "By the door.\n\nRecord its width.",
    });
  });

  it("keeps a severity that the user chose", () => {
    expect(
      linkTemplate({ ...createDraft(), isSeverityChosen: true }).content.fields
        .severity,
    ).toBe("medium");
  });

  it("attaches the template and its standards that are not deleted", () => {
    expect(
      linkTemplate(createDraft()).content.links.map(
        (link) => link.libraryItemId,
      ),
    ).toEqual([template.id, standard.id]);
  });

  it("changes nothing when the template is linked again", () => {
    const draft = linkTemplate(createDraft());
    expect(linkTemplate(draft)).toEqual(draft);
  });

  it("shortens a 300-character title to one that a note accepts", () => {
    const { fields } = linkLibraryItem(
      createDraft(),
      { ...template, title: "crack ".repeat(50) },
      records,
    ).content;
    expect(noteInputSchema.parse(fields).title).toMatch(/crack…$/);
  });

  it.each([
    [null, 1],
    ["4.4", 2],
  ])(
    "relinking a standard whose clause is %s gives %i links",
    (clause, expectedCount) => {
      const draft = setDraftContent(createDraft(), {
        links: [
          { id: "link", libraryItemId: standard.id, photoId: null, clause },
        ],
      });
      expect(
        linkLibraryItem(draft, standard, records).content.links,
      ).toHaveLength(expectedCount);
    },
  );
});

it("suggests items for the stage's ancestors, then the most cited, then the rest", () => {
  const items = [
    { id: "voided" },
    { id: "once" },
    { id: "twice" },
    { id: "tagged", stageTags: ["foundation"] },
  ].map(buildLibraryItem);
  const citations = [
    ["a", "once"],
    ["a", "once"],
    ["a", "twice"],
    ["b", "twice"],
    ["c", "voided"],
  ];
  const records = createRecordIndex({
    stages: [
      { id: "parent", name: "Foundations", parentId: null },
      { id: "child", name: "Piles", parentId: "parent" },
    ],
    notes: [{ id: "c", isVoided: true }],
    noteLinks: citations.map(([noteId, libraryItemId], id) => ({
      id,
      noteId,
      libraryItemId,
      deletedAt: null,
    })),
  });

  expect(suggestItems(items, records, "child")).toMatchObject([
    { reason: "stage", items: [{ id: "tagged" }] },
    { reason: "cited", items: [{ id: "twice" }, { id: "once" }] },
    { reason: "other", items: [{ id: "voided" }] },
  ]);
});

it("merges an edit with a newer version that was shared with the company", () => {
  const item = buildLibraryItem({ projectId: "project", version: 3 });
  const baseValues = getItemValues(item);

  const conflict = findEditConflict(
    { ...item, projectId: null, version: 9 },
    baseValues,
    { ...baseValues, body: "Mine" },
    t,
  );

  expect(conflict.mergedValues).toMatchObject({
    body: "Mine",
    scope: "organization",
    baseVersion: 9,
  });
});

describe("formats", () => {
  it.each([
    [
      { code: "EN 206", edition: "2013", clause: "5.2" },
      "EN 206:2013 Concrete, § 5.2",
    ],
    [
      { code: "QP-07", edition: "Rev. C", clause: "Table 3" },
      "QP-07 (Rev. C) Concrete, Table 3",
    ],
    [{ code: null, edition: "2013" }, "Concrete (2013)"],
    [{ code: null, edition: null }, "Concrete"],
  ])("formats the citation %j", (fields, expectedText) => {
    expect(formatCitation({ title: "Concrete", ...fields })).toBe(expectedText);
  });

  it.each([
    [12, "en", "1 kB"],
    [1_572_864, "en", "1.5 MB"],
    [1_572_864, "es", "1,5 MB"],
  ])("formats %i bytes in %s", (byteCount, language, expectedText) => {
    expect(formatFileSize(byteCount, getTranslator(language))).toBe(
      expectedText,
    );
  });

  it.each([
    ["Fundação 裂缝.pdf", "Fundação 裂缝.pdf"],
    ["../a/b: #4 50%?.pdf", "a b 4 50.pdf"],
    ["Spec [Rev C] m^2.pdf", "Spec Rev C m 2.pdf"],
    ["..", "file"],
    [`${"ñ".repeat(300)}.docx`, `${"ñ".repeat(97)}.docx`],
  ])("sanitizes file name %#", (fileName, expectedName) => {
    expect(sanitizeFileName(fileName)).toBe(expectedName);
  });
});
