import { randomUUID } from "node:crypto";
import { generateReportPdf } from "@app/features/Reports/services/generateReportPdf";
import { getInitialNoteIds } from "@chalkline/common/rules/reports";
import { filterNotes } from "@chalkline/common/search/filterNotes";
import { requireSuccess } from "@chalkline/dev/testing/http";
import { createLibraryItem } from "@chalkline/dev/testing/library";
import {
  addPhoto,
  applyOperations,
  createJpeg,
  createNote,
  pullRecords,
  uploadMedia,
} from "@chalkline/dev/testing/notes";
import { startTestPhone } from "@chalkline/dev/testing/phone";
import { createStage, createTeam } from "@chalkline/dev/testing/projects";
import { readPdf } from "@chalkline/dev/testing/readPdf";
import {
  createReportSite,
  createTestReport,
  downloadReport,
  renderReport,
  waitForPdfUrl,
} from "@chalkline/dev/testing/reports";
import { startTestServer } from "@chalkline/dev/testing/server";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const renderOnServer = async ({ inspector, project }, request) => {
  await createTestReport(inspector, project.id, request);
  return downloadReport(inspector, request.id);
};

const renderOnPhone = async ({ project }, request, phone) => {
  const path = await generateReportPdf(phone.session, {
    project: phone.client.store.getState().records.get("projects", project.id),
    request,
    onProgress: jest.fn(),
    confirmMissingPhotos: () => Promise.resolve(true),
  });
  return Buffer.from(await phone.device.files.readBase64(path), "base64");
};

const citeItem = async ({ manager, project }, notes, itemFields) => {
  const { id: libraryItemId } = await createLibraryItem(manager, project.id, {
    kind: "standard",
    ...itemFields,
  });
  await applyOperations(
    manager,
    project.id,
    notes.map(({ id }) => ({
      type: "link.save",
      payload: { id: randomUUID(), noteId: id, libraryItemId },
    })),
  );
};

const updateNote = ({ manager, project }, { id }, changes) =>
  applyOperations(manager, project.id, [
    {
      type: "note.update",
      payload: { id, changes, updatedAt: new Date().toISOString() },
    },
  ]);

describe.each([
  ["the server's renderer", renderOnServer],
  ["the phone's renderer", renderOnPhone],
])("%s", (_name, render) => {
  const readReport = async (team, filter = {}, language = "en") => {
    const { inspector, project } = team;
    const phone = await startTestPhone(server.url);
    try {
      await phone.signIn(inspector, project.id);
      const { records } = phone.client.store.getState();
      const notes = filterNotes(filter, {
        records,
        timeZone: project.timeZone,
      });
      const request = {
        id: randomUUID(),
        filter,
        noteIds: getInitialNoteIds(notes),
        webEditable: false,
        language,
      };
      return await readPdf(await render(team, request, phone));
    } finally {
      await phone.dispose();
    }
  };

  it("acceptance check 9: holds the Foundations notes, sub-stages included, and no others", async () => {
    const site = await createReportSite(server);

    const { text } = await readReport(site, {
      stageIds: [site.foundations.id],
    });

    const printedTitles = Object.values(site.notes)
      .map(({ title }) => title)
      .filter((title) => text.includes(title));
    expect(printedTitles).toEqual([
      "Tilted pile",
      "Flooded footing",
      "Exposed rebar",
    ]);
  });

  it("prints markup in every field as text", async () => {
    const fields = [
      "project",
      "code",
      "name",
      "stage",
      "title",
      "body",
      "location",
      "caption",
      "item",
    ];
    const markup = Object.fromEntries(
      fields.map((field) => [field, `<i>${field}</i> &lt;`]),
    );
    const team = await createTeam(server, {
      name: markup.project,
      code: markup.code,
    });
    const { manager, inspector, project } = team;
    await inspector.http.patch("/me", { displayName: markup.name });
    const stage = await createStage(manager, project.id, {
      name: markup.stage,
    });
    const note = await createNote(inspector, project.id, {
      title: markup.title,
      body: markup.body,
      location: markup.location,
      stageId: stage.id,
    });
    await addPhoto(inspector, note, { caption: markup.caption });
    await citeItem(team, [note], { title: markup.item });

    const { text } = await readReport(team, { query: "</i>" });

    expect(
      [...Object.values(markup), "“</i>”"].filter(
        (value) => !text.includes(value),
      ),
    ).toEqual([]);
  });

  it("writes the report in its language", async () => {
    const { text } = await readReport(await createReportSite(server), {}, "es");

    expect(text).toContain("Hallazgos: Sin etapa");
  });

  describe("with a logo, photos and citations", () => {
    let pdf;

    beforeAll(async () => {
      const site = await createReportSite(server);
      const { manager, inspector, project, notes } = site;
      const logo = await requireSuccess(
        uploadMedia(
          manager,
          { projectId: project.id, kind: "logo" },
          { bytes: await createJpeg(200, 80) },
        ),
      );
      await requireSuccess(
        manager.http.patch(`/projects/${project.id}`, { logoUrl: logo.url }),
      );
      await addPhoto(inspector, notes.pile, { caption: "As found" });
      await addPhoto(inspector, notes.pile, {
        caption: "Recast",
        kind: "repair",
        width: 300,
        height: 400,
      });
      await citeItem(site, [notes.pile, notes.footing], {
        title: "Bored piles",
        code: null,
        edition: null,
      });
      await updateNote(site, notes.pile, { severity: "urgent" });
      await updateNote(site, notes.rebar, { isVoided: true });
      pdf = await readReport(site, { statuses: ["open"] });
    });

    it("has a title block", () => {
      expect(pdf.text).toMatch(
        /Block A BA-01 .* Report number 1 Date \d+ \w+ \d{4} Author Ivan Inspector Filter Status: Open /,
      );
    });

    it("counts the notes by severity and status", () => {
      expect(pdf.text).toMatch(
        /Urgent 1 0 0 0 1 25.0% .* Medium 3 0 0 0 3 75.0% .* Total 4 0 0 0 4/,
      );
    });

    it("lists each note in the register", () => {
      expect(pdf.text).toContain(
        "#3 Tilted pile 1.1 Piles Urgent Open Unassigned",
      );
    });

    it("groups the findings in WBS order, with No stage last", () => {
      expect(pdf.text.match(/(?<=Findings: ).+? #\d/g)).toEqual([
        "1 Foundations #4",
        "1 Foundations › 1.1 Piles #3",
        "2 Roof #2",
        "No stage #1",
      ]);
    });

    it("draws the logo and both photos", () => {
      expect(pdf.imageCount).toBe(3);
    });

    it("shows repair photos apart from the finding's", () => {
      expect(pdf.text).toMatch(/As found .*Repair photos .*Recast/);
    });

    it("lists a cited standard once, with its notes", () => {
      expect(pdf.text).toContain("Cited in Bored piles #4, #3");
    });
  });
});

describe("a stored report's PDF", () => {
  let site;
  let report;

  beforeEach(async () => {
    site = await createReportSite(server);
    report = await createTestReport(site.inspector, site.project.id, {
      noteIds: [site.notes.footing.id, site.notes.rebar.id],
    });
  });

  const readText = async (reportId = report.id) =>
    (await readPdf(await downloadReport(site.manager, reportId))).text;
  const patchReport = (changes) =>
    requireSuccess(
      site.manager.http.patch(`/reports/${report.id}`, {
        baseVersion: report.version,
        ...changes,
      }),
    );

  it("shows a reworded note, and leaves the note itself unchanged", async () => {
    const { footing } = site.notes;
    await patchReport({
      noteOverrides: { [footing.id]: { title: "Standing water" } },
    });

    const text = await readText();

    expect(text).toContain("#4 Standing water");
    expect(text).not.toContain(footing.title);
    expect(
      (await pullRecords(site.manager, site.project.id)).notes,
    ).toContainEqual(footing);
  });

  it("leaves out a note that was voided since the last rendering", async () => {
    await renderReport(site.manager, report.id);
    await updateNote(site, site.notes.rebar, { isVoided: true });

    expect(await readText()).not.toContain("Exposed rebar");
  });

  it("keeps its URL while nothing changes", async () => {
    const pdfUrl = await renderReport(site.manager, report.id);

    expect(await renderReport(site.manager, report.id)).toBe(pdfUrl);
  });

  it("has no URL after an edit", async () => {
    await renderReport(site.manager, report.id);

    expect((await patchReport({ title: "Edited" })).pdfUrl).toBeNull();
  });

  it("is deleted when a newer one replaces it", async () => {
    const pdfUrl = await renderReport(site.manager, report.id);
    await patchReport({ title: "Edited" });

    await renderReport(site.manager, report.id);

    await expect(
      waitUntil(
        async () => (await site.manager.http.get(pdfUrl)).status === 404,
      ),
    ).resolves.toBe(true);
  });

  it("no longer follows the notes once the report is issued", async () => {
    await requireSuccess(
      site.manager.http.post(`/reports/${report.id}/issue`, {
        baseVersion: report.version,
      }),
    );
    await waitForPdfUrl(site.manager, report.id);

    await updateNote(site, site.notes.footing, { title: "Edited later" });

    expect(await readText()).toMatch(
      /Issued by Marta Manager .*Flooded footing/,
    );
  });

  it("returns 403 to the responsible role", async () => {
    const pdfUrl = await renderReport(site.manager, report.id);

    expect((await site.responsible.http.get(pdfUrl)).status).toBe(403);
  });

  it("does not name another project's stage that its filter cites", async () => {
    const { manager, project } = await createTeam(server);
    const stage = await createStage(manager, project.id, { name: "Vault" });
    const { id } = await createTestReport(site.manager, site.project.id, {
      filter: { stageIds: [stage.id] },
    });

    expect(await readText(id)).toContain("Stage: (deleted)");
  });
});
