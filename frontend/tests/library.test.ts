import { text } from "node:stream/consumers";
import { createLibraryItem } from "@chalkline/dev/testing/library";
import { pullRecords } from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
import {
  findSeriousViolations,
  openWorkspace,
  server,
} from "./support/workspace";

let team;
let standard;
beforeEach(async () => {
  team = await createTeam(server);
  standard = await createLibraryItem(team.manager, team.project.id, {
    title: "Execution of walls",
    code: "EN 1996-2",
    body: "<b>Masonry</b> joints",
  });
});

const openLibrary = async (role, subpath = "") => {
  const page = await openWorkspace({
    user: team[role],
    path: `projects/${team.project.id}/library${subpath}`,
  });
  await page.getByRole("button", { name: "Standards 1" }).waitFor();
  return page;
};
const clickButton = (scope, name) =>
  scope.getByRole("button", { name, exact: true }).click();
const pullItems = async () =>
  (await pullRecords(team.manager, team.project.id)).libraryItems;
const saveItem = async (page) => {
  await clickButton(page, "Save");
  await page.getByRole("article").waitFor();
};

it("highlights a misspelled search word, and shows markup in an item as text", async () => {
  const page = await openLibrary("inspector");

  await page.getByRole("searchbox").fill("masonary");
  await page.getByRole("link", { name: /Execution of walls/ }).click();

  expect(await page.locator("article mark").textContent()).toBe("Masonry");
  expect(await page.getByRole("article").textContent()).toContain(
    "<b>Masonry</b> joints",
  );
  expect(await findSeriousViolations(page)).toEqual([]);
});

describe("a long text", () => {
  let page;
  beforeEach(async () => {
    await createLibraryItem(team.manager, team.project.id, {
      id: standard.id,
      body: `Foreword. ${"Fill the joints. ".repeat(300)}Brush off efflorescence.`,
    });
    page = await openLibrary("inspector", `/${standard.id}`);
    await page.getByRole("searchbox").fill("efflorescence");
    await page.locator("article mark").waitFor();
  });

  it("starts at the search's match", async () => {
    expect(await page.locator("article .user-text").textContent()).toBe(
      "…joints. Brush off efflorescence.",
    );
  });

  it("expands to its full length", async () => {
    await clickButton(page, "Show the full text");

    expect(await page.getByRole("article").textContent()).toContain(
      "Foreword.",
    );
  });
});

it("shows an inspector no editing controls, even at the editor's URL", async () => {
  const page = await openLibrary("inspector", `/${standard.id}?action=edit`);
  await page.getByRole("article").waitFor();

  expect(await page.getByText(/^(New item|Edit|Delete|Save)$/).count()).toBe(0);
});

it("adds a template with tags, a severity and a standard", async () => {
  const page = await openLibrary("manager");
  await page.getByRole("link", { name: "New item" }).click();
  await page.getByLabel("Title").fill("Crack in masonry");
  await page.getByLabel("Type").selectOption("Note template");
  await page.getByLabel("Default severity").selectOption("Serious");
  await page
    .getByLabel("Standards it attaches")
    .selectOption("EN 1996-2 Execution of walls");
  expect(await findSeriousViolations(page)).toEqual([]);
  await page.getByLabel("WBS tags").fill("Masonry, Facade");

  await saveItem(page);

  expect(await pullItems()).toContainEqual(
    expect.objectContaining({
      kind: "template",
      title: "Crack in masonry",
      stageTags: ["Masonry", "Facade"],
      defaultSeverity: "serious",
      standardIds: [standard.id],
    }),
  );
});

it("downloads an attached HTML file intact instead of opening it", async () => {
  const page = await openLibrary("manager", `/${standard.id}?action=edit`);
  await page.getByLabel("Attachment").setInputFiles({
    name: "Fundação.html",
    mimeType: "text/html",
    buffer: Buffer.from("<h1>Plan</h1>"),
  });
  await saveItem(page);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("link", { name: "Fundação.html" }).click(),
  ]);

  expect(download.suggestedFilename()).toBe("Fundação.html");
  expect(await text(await download.createReadStream())).toBe("<h1>Plan</h1>");
});

it("reports a newer version, and keeps both people's changes", async () => {
  const page = await openLibrary("manager", `/${standard.id}?action=edit`);
  await page.getByLabel("Edition").fill("2024");

  await createLibraryItem(team.manager, team.project.id, {
    id: standard.id,
    title: "Masonry work",
  });
  await clickButton(page, "Keep my changes");
  await saveItem(page);

  expect(await pullItems()).toMatchObject([
    { title: "Masonry work", edition: "2024" },
  ]);
});

it("asks before leaving unsaved input", async () => {
  const page = await openLibrary("manager", "?action=new");
  await page.getByLabel("Title").fill("Curing");

  await page.getByRole("link", { name: /Execution of walls/ }).click();
  await clickButton(page.getByRole("dialog"), "Cancel");

  expect(await page.getByLabel("Title").inputValue()).toBe("Curing");
});

it("restores a deleted item", async () => {
  const page = await openLibrary("manager", `/${standard.id}`);
  await clickButton(page, "Delete");
  await clickButton(page.getByRole("dialog"), "Delete");
  await page.getByText("The library is empty").waitFor();
  await page.getByRole("link", { name: "Close" }).click();

  await clickButton(page, "Deleted items");
  await page.getByRole("link", { name: /Execution of walls/ }).click();
  await clickButton(page, "Restore");

  await page.getByText("No deleted items").waitFor();
  expect(await pullItems()).toMatchObject([{ deletedAt: null }]);
});
