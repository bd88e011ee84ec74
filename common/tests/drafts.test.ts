import { buildDraftOperations } from "../src/drafts/buildDraftOperations";
import {
  createEditDraft,
  createNewDraft,
  hasDraftChanges,
  setDraftContent,
  setDraftFields,
} from "../src/drafts/draft";
import { createRecordIndex } from "../src/records/recordIndex";

const NOW = "2027-03-01T10:00:00.000Z";
const note = {
  id: "note",
  projectId: "project",
  deletedAt: null,
  title: "Crack",
  body: "",
  severity: "medium",
  stageId: null,
  assigneeId: null,
  dueDate: null,
  location: null,
};
const photo = {
  id: "photo",
  noteId: "note",
  deletedAt: null,
  kind: "finding",
  width: 4,
  height: 3,
  capturedAt: NOW,
  caption: null,
  annotations: [],
};
const records = createRecordIndex({ notes: [note], notePhotos: [photo] });

it("sends only the changed fields of an edit, with their previous values", () => {
  const draft = setDraftFields(createEditDraft(note, records), {
    title: "Wide crack",
  });

  expect(buildDraftOperations(draft, records, NOW)).toEqual([
    {
      type: "note.update",
      payload: {
        id: "note",
        changes: { title: "Wide crack" },
        previous: { title: "Crack" },
        updatedAt: NOW,
      },
    },
  ]);
});

it("leaves alone a photo that someone added while the draft was open", () => {
  const draft = createEditDraft(note, createRecordIndex({ notes: [note] }));

  expect(buildDraftOperations(draft, records, NOW)).toEqual([]);
});

it("deletes a replaced photo before it saves the new one", () => {
  const draft = setDraftContent(createEditDraft(note, records), {
    photos: [{ ...photo, id: "new" }],
  });

  expect(
    buildDraftOperations(draft, records, NOW).map(({ type }) => type),
  ).toEqual(["photo.delete", "photo.save"]);
});

it("updates the note when a new draft outlived its own save", () => {
  const draft = setDraftFields(createNewDraft("project", "note", {}), {
    title: "Crack",
    body: "Typed after the restart",
  });

  expect(buildDraftOperations(draft, records, NOW)).toMatchObject([
    {
      type: "note.update",
      payload: { changes: { body: "Typed after the restart" } },
    },
  ]);
});

it("does not count the fields that Save and next carried over as changes", () => {
  expect(
    hasDraftChanges(createNewDraft("project", "next", { location: "Level 2" })),
  ).toBe(false);
});
