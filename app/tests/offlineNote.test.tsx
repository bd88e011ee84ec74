import { createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, launchApp, pressControl, restartApp } from "./support/app";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const recordNoteOffline = async () => {
  const team = await createTeam(server);
  const phone = await launchApp(server, team.inspector, team.project.id);
  phone.device.setOnline(false);
  await pressControl("New note");
  await pressControl("Camera");
  await screen.findByLabelText("Photo 1");
  await fillField("Title", "Crack in beam");
  await pressControl("Save");
  await screen.findByText("Pending");
  return { team, phone };
};

it("acceptance check 2: an offline note is pending, and synced after reconnecting", async () => {
  const { phone } = await recordNoteOffline();

  phone.device.setOnline(true);

  expect(await screen.findByText("Synced")).toBeOnTheScreen();
  expect(screen.getByText("#1 Crack in beam")).toBeOnTheScreen();
});

it("counts the waiting notes and photos in the offline banner", async () => {
  await recordNoteOffline();

  expect(
    await screen.findByText("Offline: 1 note and 1 photo waiting"),
  ).toBeOnTheScreen();
});

it("delivers an offline note and its photo to a second member after a restart", async () => {
  const { team, phone } = await recordNoteOffline();
  await restartApp(phone);
  await screen.findByText("Pending");
  phone.device.setOnline(true);
  await screen.findByText("Synced");
  await screen.unmount();

  await launchApp(server, team.responsible, team.project.id);

  expect(await screen.findByText("#1 Crack in beam")).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByTestId("photo")).toBeOnTheScreen());
});
