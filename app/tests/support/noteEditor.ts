import { pullRecords } from "@chalkline/dev/testing/notes";
import type { TestPhone } from "@chalkline/dev/testing/phone";
import type { TestTeam } from "@chalkline/dev/testing/projects";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, launchApp, pressControl, waitForSync } from "./app";

/** Opens the inspector's editor, and types a title. */
export const openNewNote = async (server: { url: string }, team: TestTeam) => {
  const phone = await launchApp(server, team.inspector, team.project.id);
  await pressControl("New note");
  await fillField("Title", "Crack in beam");
  return phone;
};

export const takePhoto = async () => {
  await pressControl("Camera");
  await screen.findByLabelText("Photo 1");
  await waitFor(() => expect(screen.getByLabelText("Save")).toBeEnabled());
};

export const saveAndPull = async (phone: TestPhone, team: TestTeam) => {
  await pressControl("Save");
  await waitFor(() => expect(screen.queryByLabelText("Title")).toBeNull());
  await waitForSync(phone);
  return pullRecords(team.manager, team.project.id);
};
