import {
  addPhoto,
  applyOperations,
  buildNoteCreate,
  createNote,
} from "@chalkline/dev/testing/notes";
import { createProject, createTeam } from "@chalkline/dev/testing/projects";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import {
  findSeriousViolations,
  openWorkspace,
  server,
} from "./support/workspace";

const openNotesTable = async (options = {}) => {
  const team = await createTeam(server);
  const { inspector, project } = team;
  const urgentNote = await createNote(inspector, project.id, {
    title: "Open shaft",
    severity: "urgent",
    body: "<b>No</b> barrier",
  });
  await createNote(inspector, project.id, {
    title: "Chipped tile",
    severity: "low",
  });
  await createNote(inspector, project.id, {
    title: "Loose rail",
    severity: "serious",
  });
  const page = await openWorkspace({
    user: inspector,
    path: `projects/${project.id}/notes`,
    ...options,
  });
  await page.getByText("3 notes").waitFor();
  return { team, urgentNote, page };
};

const getTitles = (page) => page.locator("tbody a").allTextContents();

const signInByCode = async () => {
  const email = createEmailAddress();
  const page = await openWorkspace();
  await page.getByLabel("E-mail").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await page.getByText("Check your e-mail").waitFor();
  await page.getByLabel("6-digit code").fill(await server.getLatestCode(email));
  await page.keyboard.press("Enter");
  await page.getByLabel("Full name").fill("Noor Haddad");
  await page.keyboard.press("Enter");
  await page.getByText("You have no projects yet").waitFor();
  return page;
};

describe("signing in", () => {
  it("keeps a new account's token in a cookie that scripts cannot read", async () => {
    const page = await signInByCode();

    expect(await page.context().cookies()).toMatchObject([
      { httpOnly: true, sameSite: "Strict" },
    ]);
  });

  it("stays signed out after Sign out and a reload", async () => {
    const page = await signInByCode();

    await page.getByRole("button", { name: "Sign out" }).click();
    await page.getByLabel("E-mail").waitFor();
    await page.reload();

    expect(await page.getByRole("heading").textContent()).toBe("Sign in");
  });

  it("uses the browser's language before sign-in", async () => {
    const page = await openWorkspace({ locale: "es-MX" });

    expect(await page.getByRole("heading").textContent()).toBe(
      "Iniciar sesión",
    );
  });
});

describe("the notes table", () => {
  it("sorts by severity rank, not by its name", async () => {
    const { page } = await openNotesTable();

    await page
      .getByRole("table")
      .getByRole("button", { name: "Severity" })
      .click();

    expect(await getTitles(page)).toEqual([
      "Chipped tile",
      "Loose rail",
      "Open shaft",
    ]);
  });

  it("keeps the filter across a reload", async () => {
    const { page } = await openNotesTable();
    await page
      .getByRole("search")
      .getByRole("button", { name: "Severity" })
      .click();
    await page.getByLabel("Urgent").check();

    await page.reload();

    await page.getByText("1 note", { exact: true }).waitFor();
    expect(await getTitles(page)).toEqual(["Open shaft"]);
  });

  it("keeps the added rows after a visit to a note", async () => {
    const { team, page } = await openNotesTable();
    await applyOperations(
      team.inspector,
      team.project.id,
      Array.from({ length: 100 }, () => buildNoteCreate()),
    );
    await page.getByText("103 notes").waitFor();
    await page.getByRole("button", { name: "Show more" }).click();
    await page.getByRole("link", { name: "Open shaft" }).click();
    await page.getByText("barrier").waitFor();

    await page.goBack();

    await page.getByRole("table").waitFor();
    expect(await getTitles(page)).toHaveLength(103);
  });

  it("opens every filter menu inside a narrow window", async () => {
    const viewport = { width: 360, height: 640 };
    const { page } = await openNotesTable({ viewport });

    for (const name of [
      "Stage",
      "Severity",
      "Status",
      "Assignee",
      "Shortcut",
    ]) {
      await page.getByRole("search").getByRole("button", { name }).click();
      const { x, width } = await page
        .getByRole("group", { name })
        .boundingBox();
      expect(x).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(viewport.width);
      await page.keyboard.press("Escape");
    }
  });

  it("shows another member's new note without a reload", async () => {
    const { team, page } = await openNotesTable();

    await createNote(team.manager, team.project.id, {
      title: "Wet insulation",
    });

    await page.getByText("4 notes").waitFor();
    expect(await getTitles(page)).toContain("Wet insulation");
  });

  it("shows only the notes of the project chosen in the switcher", async () => {
    const { team, page } = await openNotesTable();
    const otherProject = await createProject(team.inspector, { name: "Depot" });
    await createNote(team.inspector, otherProject.id, {
      title: "Blocked drain",
    });

    await page
      .getByLabel("Project", { exact: true })
      .selectOption({ label: "Depot" });
    await page.locator(`nav a[href*="${otherProject.id}/notes"]`).click();

    await page.getByRole("link", { name: "Blocked drain" }).waitFor();
    expect(await getTitles(page)).toEqual(["Blocked drain"]);
  });

  it.each(["light", "dark"])(
    "has no serious axe violation in the %s theme",
    async (colorScheme) => {
      const { page } = await openNotesTable({ colorScheme });

      expect(await findSeriousViolations(page)).toEqual([]);
    },
  );
});

describe("note detail", () => {
  it("shows markup typed into the body as text", async () => {
    const { page } = await openNotesTable();

    await page.getByRole("link", { name: "Open shaft" }).click();

    expect(await page.getByText("barrier").textContent()).toBe(
      "<b>No</b> barrier",
    );
  });

  it("loads a private photo with the session cookie", async () => {
    const { team, urgentNote, page } = await openNotesTable();
    const photo = await addPhoto(team.inspector, urgentNote);
    const photoResponse = page.waitForResponse(`**${photo.remoteUrl}`);

    await page.getByRole("link", { name: "Open shaft" }).click();

    expect((await photoResponse).status()).toBe(200);
  });

  it("shows a removed member nothing of the project", async () => {
    const { team, page } = await openNotesTable();
    await team.removeMember("inspector");

    await page.reload();

    await page.getByText("You aren't a member of this project").waitFor();
    expect(await page.getByText("Open shaft").count()).toBe(0);
  });
});
