import { createJpeg, pullRecords } from "../../testing/notes";
import { startTestPhone, type TestPhone } from "../../testing/phone";
import { getOutboxEntries } from "../../testing/phoneNotes";
import { createTeam, type TestTeam } from "../../testing/projects";
import { startTestServer, type TestServer } from "../../testing/server";
import { waitUntil } from "../../testing/waitUntil";

// Importing this module gives each test a new team, and its inspector's phone with the project open.
export let server: TestServer;
export let team: TestTeam;
export let phone: TestPhone;
export let image: Buffer;

beforeAll(async () => {
  [server, image] = await Promise.all([startTestServer(), createJpeg()]);
});
beforeEach(async () => {
  [team, phone] = await Promise.all([
    createTeam(server),
    startTestPhone(server.url),
  ]);
  await phone.signIn(team.inspector, team.project.id);
});
afterEach(async () => {
  await phone.dispose();
  expect(phone.device.reportedErrors).toEqual([]);
});
afterAll(() => server.stop());

export const pullProject = () => pullRecords(team.manager, team.project.id);

export const waitForEmptyOutbox = () =>
  waitUntil(() => getOutboxEntries(phone).length === 0);

export const countRequests = (route: string) =>
  phone.device.link.requestLog.filter((request) => request.startsWith(route))
    .length;

/** Runs `work` offline. Until the next `await`, nothing of it has been sent. */
export const runOffline = async <Result>(work: () => Promise<Result>) => {
  phone.device.setOnline(false);
  const result = await work();
  await phone.client.syncNow();
  phone.device.setOnline(true);
  return result;
};

/** Holds back the phone's uploads until `resumeUploads` is called. */
export const pauseUploads = () => {
  const { api } = phone.session;
  const { upload } = api;
  const resumeCallbacks: (() => void)[] = [];
  const spy = jest.spyOn(api, "upload").mockImplementation(async (request) => {
    await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
    return upload(request);
  });
  return {
    listPhotoIds: () => spy.mock.calls.map(([{ fields }]) => fields.id),
    resumeUploads: () => {
      spy.mockImplementation(upload);
      for (const resume of resumeCallbacks) resume();
    },
  };
};
