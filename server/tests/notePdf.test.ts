import { randomBytes, randomUUID } from "node:crypto";
import { downloadPdf } from "@chalkline/dev/testing/forwards";
import { requireSuccess } from "@chalkline/dev/testing/http";
import { createLibraryItem } from "@chalkline/dev/testing/library";
import {
  addPhoto,
  applyOperations,
  createJpeg,
  createNote,
  uploadMedia,
} from "@chalkline/dev/testing/notes";
import { createStage, createTeam } from "@chalkline/dev/testing/projects";
import { readPdf } from "@chalkline/dev/testing/readPdf";
import { startTestServer } from "@chalkline/dev/testing/server";
import sharp from "sharp";

const RIGHT_MARGIN_X = 553;

let server;
let team;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server, { timeZone: "Pacific/Auckland" });
});
afterAll(() => server.stop());

const createUrgentNote = (fields) =>
  createNote(team.inspector, team.project.id, {
    severity: "urgent",
    ...fields,
  });
const fetchPreview = (note) =>
  downloadPdf(team.inspector, `/notes/${note.id}/pdf`);
const readPreview = async (note) => readPdf(await fetchPreview(note));

it("prints the header and every fact, with times in the project's zone", async () => {
  const { manager, project, responsible } = team;
  const parent = await createStage(manager, project.id, {
    code: "2",
    name: "Structure",
  });
  const stage = await createStage(manager, project.id, {
    code: "2.1",
    name: "Beams",
    parentId: parent.id,
  });
  const note = await createUrgentNote({
    body: "Prop it today.",
    stageId: stage.id,
    location: "Level 2",
    assigneeId: responsible.id,
    dueDate: "2026-03-01",
    createdAt: "2026-02-01T20:00:00Z",
  });

  const { text } = await readPreview(note);

  expect(text).toMatch(
    /^Block A BA-01 Preliminary report Note #1 · \d+ \w{3} \d{4} Crack in beam/,
  );
  expect(text).toContain(
    "Severity Urgent Status Open Due date 1 Mar 2026 Assignee Rosa Responsible Author Ivan Inspector Recorded 2 Feb 2026, 09:00 Location Level 2 Stage 2 Structure › 2.1 Beams Description Prop it today.",
  );
});

it("prints in the sender's language", async () => {
  await team.inspector.http.patch("/me", { language: "es" });

  const { text } = await readPreview(await createUrgentNote());

  expect(text).toMatch(/Informe preliminar.*Urgente.*Página 1 de 1/);
});

it("prints the project's logo", async () => {
  const { manager, project } = team;
  const { url } = await requireSuccess(
    uploadMedia(
      manager,
      { projectId: project.id, kind: "logo" },
      { bytes: await createJpeg() },
    ),
  );
  await requireSuccess(
    manager.http.patch(`/projects/${project.id}`, { logoUrl: url }),
  );

  expect((await readPreview(await createUrgentNote())).imageCount).toBe(1);
});

it("prints a photo's caption and linked item, and lists the standard with its clause", async () => {
  const note = await createUrgentNote();
  const photo = await addPhoto(team.inspector, note, { caption: "From below" });
  const item = await createLibraryItem(team.manager, note.projectId, {
    kind: "standard",
    code: "EN 206",
    title: "Concrete",
  });
  await applyOperations(team.inspector, note.projectId, [
    {
      type: "link.save",
      payload: {
        id: randomUUID(),
        noteId: note.id,
        libraryItemId: item.id,
        photoId: photo.id,
        clause: "5.2",
      },
    },
  ]);

  expect((await readPreview(note)).text).toContain(
    "Photo 1 · From below EN 206 Concrete, § 5.2 Linked standards and references EN 206 Concrete, § 5.2",
  );
});

it.each([
  ["landscape", 1600, 1200],
  ["portrait", 1200, 1600],
])(
  "fits a typical note with one %s photo on one page",
  async (_, width, height) => {
    const note = await createUrgentNote({
      body: "The crack runs from the support to mid-span. ".repeat(14),
    });
    await addPhoto(team.inspector, note, {
      width,
      height,
      annotations: [
        {
          type: "circle",
          points: [
            [0, 0],
            [1, 1],
          ],
        },
      ],
    });

    expect(await readPreview(note)).toMatchObject({
      pages: [expect.stringContaining("Page 1 of 1")],
      imageCount: 1,
    });
  },
);

it("flows ten heavy photos and a 20,000-character body over pages, under 7 MB", async () => {
  const words = Array.from(
    { length: 2_000 },
    (_, index) => `word${10_000 + index}`,
  );
  const note = await createUrgentNote({ body: words.join(" ") });
  const size = { width: 1600, height: 1600 };
  const noise = await sharp(randomBytes(size.width * size.height * 3), {
    raw: { ...size, channels: 3 },
  })
    .jpeg({ quality: 70 })
    .toBuffer();
  for (let index = 0; index < 10; index += 1)
    await addPhoto(team.inspector, note, size, noise);

  const bytes = await fetchPreview(note);

  const { text, pages, imageCount } = await readPdf(bytes);
  expect(bytes.length).toBeLessThan(7_000_000);
  expect(imageCount).toBe(10);
  expect(text.match(/word\d+/g)).toEqual(words);
  expect(pages[1]).toContain(`Page 2 of ${pages.length}`);
});

it("wraps long words and Chinese text inside the margins", async () => {
  const note = await createUrgentNote({
    title: "W".repeat(140),
    location: "W".repeat(140),
    body: `${"W".repeat(500)} ${"裂缝，".repeat(100)}`,
  });

  const { text, maxTextX } = await readPreview(note);

  expect(text.match(/W/g)).toHaveLength(780);
  expect(maxTextX).toBeLessThan(RIGHT_MARGIN_X);
});

it.each([
  [
    "field case 18: extracts accents, symbols, Chinese and emoji as typed",
    "Fundação, Łódź, ≥30 MPa, Ø12, σ, 裂缝 🚧",
  ],
  [
    "extracts Greek, Cyrillic and engineering symbols as typed",
    "Ρωγμή, трещина, ⌀16 ±2 m² 45° ✓ 👷",
  ],
  [
    "extracts markup and placeholders as typed",
    "<b>bold</b> &amp; {{number}} $t(common.save)",
  ],
])("%s", async (_, body) => {
  expect((await readPreview(await createUrgentNote({ body }))).text).toContain(
    body,
  );
});

it("draws a photo's markup", async () => {
  const note = await createUrgentNote();
  await addPhoto(team.inspector, note, {
    annotations: [
      {
        type: "circle",
        points: [
          [0, 0],
          [1, 1],
        ],
      },
    ],
  });

  expect((await readPreview(note)).strokeColors).toContain("#ef1d1d");
});

it("prints pasted tabs, blank lines and decomposed accents as clean text", async () => {
  const note = await createUrgentNote({
    body: "Fundac\u0327a\u0303o\tB12\n\n\nLevel\u000B2\u0007",
  });

  expect((await readPreview(note)).text).toContain("Fundação B12 Level 2 ");
});

it.each(["محمد عبد الله", "דוד בן גוריון"])(
  "keeps the word order of the name %s",
  async (displayName) => {
    await team.inspector.http.patch("/me", { displayName });

    expect((await readPreview(await createUrgentNote())).text).toContain(
      displayName,
    );
  },
);

it("keeps the word order of a Hebrew paragraph across its lines", async () => {
  const body = `ראשון ${"סדק בקורה ".repeat(40)}אחרון`;

  expect((await readPreview(await createUrgentNote({ body }))).text).toContain(
    body,
  );
});

it("returns 403 for the responsible role", async () => {
  const note = await createUrgentNote();

  expect(
    (await team.responsible.http.get(`/notes/${note.id}/pdf`)).status,
  ).toBe(403);
});
