import { createTeam } from "@chalkline/dev/testing/projects";
import {
  buildScheduleXml,
  buildTask,
  importTasks,
} from "@chalkline/dev/testing/schedule";
import {
  findSeriousViolations,
  openWorkspace,
  server,
} from "./support/workspace";

const TASKS = [
  buildTask(1, "Foundations"),
  buildTask(2, "Pour <b>slab</b>", 2),
  { ...buildTask(3, "Old plan", 2), Active: 0 },
];

const openSchedule = (team, role = "manager") =>
  openWorkspace({
    user: team[role],
    path: `projects/${team.project.id}/schedule`,
  });

const chooseFile = async (content) => {
  const page = await openSchedule(await createTeam(server));
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: "Import XML" }).click(),
  ]);
  await chooser.setFiles({
    name: "plan.xml",
    mimeType: "text/xml",
    buffer: Buffer.from(content),
  });
  return page;
};

const getRowNames = (page) => page.getByRole("rowheader").allTextContents();

it("shows the dry run, with each skip reason in plain words", async () => {
  const page = await chooseFile(buildScheduleXml(TASKS));

  await page.getByText("2 added").waitFor();

  expect(
    await page.getByText("“Old plan” is marked inactive").isVisible(),
  ).toBe(true);
});

it("lists the schedule once the manager confirms", async () => {
  const page = await chooseFile(buildScheduleXml(TASKS));

  await page.getByRole("button", { name: "Import", exact: true }).click();
  await page.getByText("Schedule imported").waitFor();

  expect(await getRowNames(page)).toEqual([
    "1 Foundations",
    "Pour <b>slab</b>",
  ]);
  expect(await findSeriousViolations(page)).toEqual([]);
});

it("explains a file that is not a schedule", async () => {
  const page = await chooseFile("<menu/>");

  expect(await page.getByRole("alert").textContent()).toBe(
    "File not recognised as a schedule",
  );
});

it("offers an inspector no import", async () => {
  const team = await createTeam(server);
  await importTasks(team.manager, team.project.id, TASKS);

  const page = await openSchedule(team, "inspector");
  await page.getByText("1 Foundations").waitFor();

  expect(await page.getByText("Import XML").count()).toBe(0);
});
