import { createJpeg } from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { act, screen, waitFor } from "@testing-library/react-native";
import { fillField, launchApp, pressControl, restartApp } from "./support/app";
import { openNewNote, saveAndPull, takePhoto } from "./support/noteEditor";

let server;
let team;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server);
});
afterAll(() => server.stop());

const recordNoteOffline = async () => {
  const phone = await launchApp(server, team.inspector, team.project.id);
  phone.device.setOnline(false);
  await pressControl("New note");
  await pressControl("Camera");
  await screen.findByLabelText("Photo 1");
  await fillField("Title", "Crack in beam");
  await pressControl("Save");
  await screen.findByText("Pending");
  return phone;
};

it("acceptance check 2: an offline note is pending, and synced after reconnecting", async () => {
  const phone = await recordNoteOffline();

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

it("says in the outbox why a note is waiting", async () => {
  await recordNoteOffline();

  await pressControl(/^Offline: 1 note/);

  expect(
    await screen.findByText(/No connection to the server/),
  ).toBeOnTheScreen();
});

it("delivers an offline note and its photo to a second member after a restart", async () => {
  const phone = await recordNoteOffline();
  await restartApp(phone);
  await screen.findByText("Pending");
  phone.device.setOnline(true);
  await screen.findByText("Synced");
  await screen.unmount();

  await launchApp(server, team.responsible, team.project.id);

  expect(await screen.findByText("#1 Crack in beam")).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByTestId("photo")).toBeOnTheScreen());
});

describe("drafts", () => {
  it("lists a draft after the app is killed, and saves it with its photo", async () => {
    const phone = await openNewNote(server, team);
    await takePhoto();

    await restartApp(phone);
    await pressControl("Draft");
    const { notes, notePhotos } = await saveAndPull(phone, team);

    expect(notes).toMatchObject([{ title: "Crack in beam" }]);
    expect(notePhotos).toMatchObject([{ remoteUrl: expect.any(String) }]);
  });

  it("field case 12: restores the draft and the photo when the app is killed behind the camera", async () => {
    const phone = await openNewNote(server, team);
    const { camera } = phone.device;
    camera.queuedResults.push("neverReturns");
    await pressControl("Camera");
    await waitUntil(() => camera.openCount === 1);
    camera.interruptedImages.push(await createJpeg());

    await restartApp(phone);

    expect(await screen.findByLabelText("Photo 1")).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Crack in beam");
  });

  it("deletes a discarded draft's photo file", async () => {
    const phone = await openNewNote(server, team);
    await takePhoto();

    await pressControl("Discard draft");
    await pressControl("Discard");

    await screen.findByText("No notes yet — tap + to record one");
    expect(
      await phone.device.files.listFiles(`pending/${team.inspector.id}`),
    ).toEqual([]);
  });

  it("warns when keystrokes share a write that fails", async () => {
    const phone = await openNewNote(server, team);
    const firstWrite = Promise.withResolvers();
    const setItem = jest
      .spyOn(phone.device.storage, "setItem")
      .mockRejectedValue(new Error("ENOSPC"))
      .mockReturnValueOnce(firstWrite.promise);
    for (const text of ["C", "Cr", "Cra"]) await fillField("Title", text);

    await act(() => firstWrite.resolve());

    expect(await screen.findByText(/storage may be full/)).toBeOnTheScreen();
    setItem.mockRestore();
  });
});
