import { readFile } from "node:fs/promises";
import {
  applyOperations,
  buildNoteCreate,
  createNote,
} from "@chalkline/dev/testing/notes";
import { createStage, createTeam } from "@chalkline/dev/testing/projects";
import sharp from "sharp";
import {
  findSeriousViolations,
  openWorkspace,
  server,
} from "./support/workspace";

const openDashboard = async (options = {}) => {
  const team = await createTeam(server);
  const { manager, project } = team;
  const structure = await createStage(manager, project.id, {
    name: "Structure",
  });
  const slabs = await createStage(manager, project.id, {
    code: "1.1",
    name: "Slabs",
    parentId: structure.id,
  });
  const createdAt = new Date().toISOString();
  const notes = [
    {
      title: "Open shaft",
      severity: "urgent",
      stageId: slabs.id,
      dueDate: "2026-01-06",
    },
    { title: "=1+1 Fundação", severity: "low", location: "Lobby" },
    { title: "Chipped tile", severity: "low" },
    { title: "Scuffed wall", severity: "low" },
  ];
  await applyOperations(
    manager,
    project.id,
    notes.map((fields) => buildNoteCreate({ ...fields, createdAt })),
  );
  const page = await openWorkspace({
    user: manager,
    path: `projects/${project.id}`,
    ...options,
  });
  await waitForTotal(page, 4);
  return { team, page };
};

const waitForTotal = (page, count) =>
  page.getByRole("button", { name: `${count} Total notes` }).waitFor();
const getChart = (page, name) =>
  page.getByRole("region", { name, exact: true });
const clickButton = (scope, name) =>
  scope.getByRole("button", { name, exact: true }).click();

const readFigures = (page, chartTitle) =>
  getChart(page, chartTitle)
    .getByRole("button", { name: /%$/, disabled: false })
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));

const readNoteTitles = async (page) => {
  await page.getByRole("heading", { name: "Notes", level: 1 }).waitFor();
  return page.locator("tbody a").allTextContents();
};

const downloadFile = async (page, scope, buttonName) => {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    clickButton(scope, buttonName),
  ]);
  return readFile(await download.path());
};

it("acceptance check 10: with 1 urgent and 3 low notes, urgent is 25.0%", async () => {
  const { page } = await openDashboard();

  const urgentRow = getChart(page, "By severity")
    .getByRole("listitem")
    .filter({ hasText: "Urgent" });

  expect((await urgentRow.innerText()).split(/\s+/)).toEqual([
    "Urgent",
    "1",
    "25.0%",
  ]);
});

it("shows No data when no note matches", async () => {
  const { page } = await openDashboard();

  await page.getByLabel("Search notes").fill("asbestos");

  await page.getByRole("heading", { name: "No data" }).waitFor();
  expect(await page.getByRole("region").count()).toBe(0);
});

it("updates when another member records a note", async () => {
  const { team, page } = await openDashboard();

  await createNote(team.inspector, team.project.id, { severity: "urgent" });

  await waitForTotal(page, 5);
  expect(await readFigures(page, "By severity")).toEqual([
    "Urgent: 2, 40.0%",
    "Low: 3, 60.0%",
  ]);
});

it("counts a note as overdue when its due date passes while the page is open", async () => {
  const { team, page } = await openDashboard();
  await createNote(team.manager, team.project.id, { dueDate: "2099-03-01" });
  await waitForTotal(page, 5);

  await page.clock.setFixedTime("2099-03-02T12:00:00Z");

  await page.getByRole("button", { name: "2 Overdue" }).waitFor();
  expect(await getChart(page, "Open by assignee").innerText()).toContain(
    "2 overdue",
  );
});

it("shows the assignees and the stages on a laptop's first screen", async () => {
  const viewport = { width: 1366, height: 650 };
  const { page } = await openDashboard({ viewport });

  for (const title of ["Open by assignee", "By stage"]) {
    const { y, height } = await getChart(page, title).boundingBox();
    expect(y + height).toBeLessThan(viewport.height);
  }
});

it.each(["light", "dark"])(
  "has no serious accessibility violation in the %s theme",
  async (colorScheme) => {
    const { page } = await openDashboard({ colorScheme });
    await clickButton(getChart(page, "By status"), "Open");
    await clickButton(getChart(page, "Backlog"), "Show as a table");

    expect(await findSeriousViolations(page)).toEqual([]);
  },
);

describe("a mark", () => {
  it("filters the other charts when its bar is clicked", async () => {
    const { page } = await openDashboard();

    await getChart(page, "By stage").locator(".mark").first().click();

    await waitForTotal(page, 1);
    expect(await readFigures(page, "By severity")).toEqual([
      "Urgent: 1, 100.0%",
    ]);
  });

  it("keeps filtering after a reload, even where no criterion describes it", async () => {
    const { page } = await openDashboard();
    await clickButton(page, "Lobby");
    await waitForTotal(page, 1);

    await page.reload();

    await page.getByRole("link", { name: "View 1 note" }).click();
    expect(await readNoteTitles(page)).toEqual(["=1+1 Fundação"]);
  });

  it("opens its notes when its count is clicked", async () => {
    const { page } = await openDashboard();

    await clickButton(page, "Urgent: 1, 25.0%");

    expect(await readNoteTitles(page)).toEqual(["Open shaft"]);
  });

  it("shows a segment's count and percentage under the pointer", async () => {
    const { page } = await openDashboard();

    await getChart(page, "Notes raised").locator(".mark").first().hover();

    expect(await page.getByRole("tooltip").innerText()).toMatch(
      /Urgent\s+1\s+25\.0%/,
    );
  });

  it("of a chart over time is chosen with the arrow keys and Enter", async () => {
    const { team, page } = await openDashboard();
    await createNote(team.manager, team.project.id, {
      createdAt: "2026-01-10T12:00:00.000Z",
    });
    await waitForTotal(page, 5);

    await getChart(page, "Backlog")
      .locator("[tabindex='0']")
      .press("ArrowLeft");
    await page.keyboard.press("Enter");

    await waitForTotal(page, 1);
    expect(await readFigures(page, "By severity")).toEqual([
      "Medium: 1, 100.0%",
    ]);
  });
});

it("drills down from a stage to its sub-stages", async () => {
  const { page } = await openDashboard();

  await clickButton(page, "Sub-stages of 1 Structure");

  await page.getByRole("button", { name: "All stages" }).waitFor();
  expect(await readFigures(page, "By stage")).toEqual(["1.1 Slabs: 1, 25.0%"]);
});

describe("exports", () => {
  it("download the figures as CSV", async () => {
    const { page } = await openDashboard();

    const file = await downloadFile(page, page, "Figures CSV");

    expect(file.toString()).toContain('"By severity","Urgent",,1,25\r\n');
  });

  it("download the notes as CSV, with accents intact and no formula", async () => {
    const { page } = await openDashboard();

    const file = await downloadFile(page, page, "Notes CSV");

    expect(file.toString()).toMatch(
      /^\uFEFF"Number".*\r\n2,"'=1\+1 Fundação"/s,
    );
  });

  it("download a PNG in which the slices are drawn", async () => {
    const { page } = await openDashboard();

    const file = await downloadFile(
      page,
      getChart(page, "By severity"),
      "Download as PNG",
    );

    const pixels = await sharp(file).raw().toBuffer();
    // The legend's swatch alone has fewer than 800 pixels of urgent's color.
    expect(pixels.toString("hex").split("dc2626").length).toBeGreaterThan(5000);
  });

  it("print the charts without the controls", async () => {
    const { page } = await openDashboard();

    await page.emulateMedia({ media: "print" });

    expect(await page.locator("h2:visible").count()).toBe(9);
    expect(
      await page.locator(".button:visible, input:visible, a:visible").count(),
    ).toBe(0);
  });
});
