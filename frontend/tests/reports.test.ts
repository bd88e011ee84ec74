import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { requireSuccess } from "@chalkline/dev/testing/http";
import { createLibraryItem } from "@chalkline/dev/testing/library";
import { addPhoto } from "@chalkline/dev/testing/notes";
import { startTestPhone } from "@chalkline/dev/testing/phone";
import { readPdf } from "@chalkline/dev/testing/readPdf";
import { createReportSite, getReport } from "@chalkline/dev/testing/reports";
import {
  findSeriousViolations,
  openWorkspace,
  server,
} from "./support/workspace";

let site;
let reportId;
let page;

beforeEach(async () => {
  site = await createReportSite(server);
  reportId = randomUUID();
});

const sendFromPhone = async (webEditable) => {
  const { inspector, project, foundations, notes } = site;
  const phone = await startTestPhone(server.url);
  await phone.signIn(inspector, project.id);
  await phone.client.enqueueRequest({
    kind: "report",
    projectId: project.id,
    title: "Inspection report",
    request: {
      id: reportId,
      filter: { stageIds: [foundations.id] },
      noteIds: [notes.pile.id, notes.footing.id, notes.rebar.id],
      webEditable,
    },
  });
  await phone.client.syncNow();
  await phone.dispose();
};

const openReport = async ({ user = site.manager, webEditable = true } = {}) => {
  await sendFromPhone(webEditable);
  page = await openWorkspace({
    user,
    path: `projects/${site.project.id}/reports`,
  });
  await page.getByRole("link", { name: "Inspection report" }).click();
  await page.getByRole("heading", { name: "Report 1" }).waitFor();
};

const clickButton = (name, scope = page) =>
  scope.getByRole("button", { name, exact: true }).click();
const getSection = (name) => page.getByRole("region", { name });
const getTextbox = (name) => page.getByRole("textbox", { name });
const getNoteCard = (name) => page.getByRole("article", { name });

const getSavedReport = async () => {
  await page.getByText("All changes saved").waitFor();
  return getReport(site.manager, reportId);
};

const downloadPdf = async () => {
  const [download] = await Promise.all([
    page.waitForEvent("download", { timeout: 0 }),
    clickButton("Download PDF"),
  ]);
  return readPdf(await readFile(await download.path()));
};

const causeConflict = async () => {
  await openReport();
  await requireSuccess(
    site.inspector.http.patch(`/reports/${reportId}`, {
      baseVersion: 1,
      title: "Their title",
    }),
  );
  await getTextbox("Introduction").fill("My text");
  await page.getByText("Someone else saved a newer version").waitFor();
};

it("edits a report sent from the phone, and prints the edits with their markup as text", async () => {
  await openReport();

  await getTextbox("Report title").fill("Week 12 <b>review</b>");
  await getTextbox("Introduction").pressSequentially("<h1>Scope</h1> **all**");
  await getTextbox("Conclusion").fill("<script>pour()</script>");
  await clickButton("Reword", getNoteCard("Tilted pile"));
  await getTextbox("Description in this report").fill("Off by <i>4%</i>");

  const { text } = await downloadPdf();
  expect(text).toContain("Week 12 <b>review</b>");
  expect(text).toContain("Introduction <h1>Scope</h1> **all**");
  expect(text).toContain("Off by <i>4%</i>");
  expect(text).toContain("Conclusion <script>pour()</script>");
});

it("creates a report from the current filter", async () => {
  page = await openWorkspace({
    user: site.inspector,
    path: `projects/${site.project.id}/reports`,
  });
  await page.getByLabel("Search notes").fill("membrane");

  await clickButton("Report from filter");

  await page.getByRole("heading", { name: "Report 1" }).waitFor();
  expect(await page.locator("article h4").allTextContents()).toEqual([
    "#2 Torn membrane",
  ]);
});

it("saves headings, bold, italic and lists as they are typed", async () => {
  await openReport();
  const introduction = getSection("Introduction");
  await getTextbox("Introduction").click();

  for (const [command, text] of [
    ["Heading", "Scope\n"],
    ["Numbered list", "Check "],
    ["Bold", "all "],
    ["Italic", "piles"],
  ]) {
    await clickButton(command, introduction);
    await page.keyboard.type(text);
  }
  await getSavedReport();
  await page.reload();

  expect(await getTextbox("Introduction").innerHTML()).toBe(
    "<h1>Scope</h1><ol><li><p>Check <strong>all <em>piles</em></strong></p></li></ol>",
  );
  expect((await downloadPdf()).text).toMatch(
    /Introduction Scope .*Check all piles/,
  );
});

it("undoes and redoes typing", async () => {
  await openReport();
  await getTextbox("Conclusion").fill("Approved");

  await clickButton("Undo", getSection("Conclusion"));
  const undoneText = await getTextbox("Conclusion").textContent();
  await clickButton("Redo", getSection("Conclusion"));

  expect([undoneText, await getTextbox("Conclusion").textContent()]).toEqual([
    "",
    "Approved",
  ]);
});

it("inserts a library item's text as text", async () => {
  await createLibraryItem(site.manager, site.project.id, {
    kind: "template",
    title: "Cover check",
    body: "Cover <b>is</b> low.\nMeasure again.",
  });
  await openReport();

  await clickButton("Insert from library", getSection("Introduction"));
  await page.getByLabel("Search the library").fill("cover");
  await page.getByRole("button", { name: "Cover check" }).click();

  expect(
    await getTextbox("Introduction").locator("p").allTextContents(),
  ).toEqual(["Cover <b>is</b> low.", "Measure again."]);
});

it("prints the notes in their new order, without a removed one", async () => {
  await openReport();

  await clickButton("Move up", getNoteCard("Exposed rebar"));
  await clickButton("Remove from report", getNoteCard("Tilted pile"));

  expect((await downloadPdf()).text.match(/#\d/g)).toEqual([
    "#5",
    "#4",
    "#5",
    "#4",
  ]);
});

it("adds a removed note again", async () => {
  await openReport();
  await clickButton("Remove from report", getNoteCard("Tilted pile"));

  await page.getByText("1 more note can be added").click();
  await clickButton("Add to report");

  expect((await getSavedReport()).noteIds.at(-1)).toBe(site.notes.pile.id);
});

it("prints only the chosen photos", async () => {
  await addPhoto(site.inspector, site.notes.pile, { caption: "Blurred" });
  await addPhoto(site.inspector, site.notes.pile, { caption: "Sharp" });
  await openReport();

  await page.getByRole("checkbox", { name: "Photo 1" }).uncheck();

  const { text, imageCount } = await downloadPdf();
  expect(imageCount).toBe(1);
  expect(text).toContain("Photo 1 · Sharp");
});

it("keeps the typed text after a conflict, and saves it on request", async () => {
  await causeConflict();
  expect(await getTextbox("Introduction").textContent()).toBe("My text");

  await clickButton("Keep my changes");

  expect(await getSavedReport()).toMatchObject({
    title: "Their title",
    introduction: [{ content: [{ text: "My text" }] }],
  });
});

it("asks before leaving with text that could not be saved", async () => {
  await causeConflict();

  await page.getByRole("link", { name: "Notes" }).click();
  await clickButton(
    "Cancel",
    page.getByRole("dialog", { name: "Discard your changes?" }),
  );

  expect(await getTextbox("Introduction").textContent()).toBe("My text");
});

it("saves what was typed offline once the connection returns", async () => {
  await openReport();
  await page.context().setOffline(true);
  await getTextbox("Report title").fill("Typed offline");
  await page.getByText("Not saved yet").waitFor();

  await page.context().setOffline(false);

  expect((await getSavedReport()).title).toBe("Typed offline");
});

it("replaces the editor with the PDF when a manager issues the report", async () => {
  await openReport();
  await getTextbox("Report title").fill("Final");

  await clickButton("Issue report");
  await clickButton("Issue report", page.getByRole("dialog"));

  await page.getByTitle("PDF preview").waitFor();
  expect(await page.getByRole("textbox").count()).toBe(0);
  expect(await getReport(site.manager, reportId)).toMatchObject({
    title: "Final",
    issuedBy: site.manager.id,
  });
});

it("sends a report that was only shared to web editing", async () => {
  await openReport({ user: site.inspector, webEditable: false });

  await clickButton("Send to web editing");

  expect((await getSavedReport()).webEditable).toBe(true);
});

it("has no serious accessibility violations in the editor", async () => {
  await addPhoto(site.inspector, site.notes.pile);
  await openReport();

  expect(await findSeriousViolations(page)).toEqual([]);
});
