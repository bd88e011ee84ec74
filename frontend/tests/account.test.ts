import { createTeam } from "@chalkline/dev/testing/projects";
import {
  findSeriousViolations,
  openWorkspace,
  server,
} from "./support/workspace";

const openAccountPage = async () => {
  const team = await createTeam(server, {
    organizationName: "Okafor Builders",
  });
  const page = await openWorkspace({ user: team.manager, path: "account" });
  await page.getByLabel("Next owner").waitFor();
  return { team, page };
};

const clickButton = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

it("saves the name and the language", async () => {
  const { team, page } = await openAccountPage();

  await page.getByLabel("Full name").fill("Marta Okafor");
  await page.getByLabel("Language").selectOption("Español");
  await clickButton(page, "Save");

  await page.getByText("Guardado").waitFor();
  expect((await team.manager.http.get("/me")).data).toMatchObject({
    displayName: "Marta Okafor",
    language: "es",
  });
});

it("asks an owner for a successor before deletion", async () => {
  const { page } = await openAccountPage();

  await clickButton(page, "Request data deletion");

  expect(await page.getByRole("alert").textContent()).toMatch(
    /needs a next owner/,
  );
});

it("deletes the account after a confirmation that names the successor", async () => {
  const { team, page } = await openAccountPage();
  await page.getByLabel("Next owner").selectOption(team.inspector.id);
  await clickButton(page, "Request data deletion");
  await page
    .getByText("Ivan Inspector will become the owner of Okafor Builders.")
    .waitFor();

  await clickButton(page, "Delete my data");

  await page.getByText("Your data is being deleted").waitFor();
  expect((await team.manager.http.get("/me")).status).toBe(401);
});

it("has no serious accessibility violations", async () => {
  const { page } = await openAccountPage();

  expect(await findSeriousViolations(page)).toEqual([]);
});
