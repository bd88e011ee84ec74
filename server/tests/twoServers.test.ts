import { randomUUID } from "node:crypto";
import { runQuery } from "@chalkline/dev/database";
import { sendChatMessage } from "@chalkline/dev/testing/chat";
import { createHttpClient, requireSuccess } from "@chalkline/dev/testing/http";
import { createNote } from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
import { registerTestDevice } from "@chalkline/dev/testing/push";
import { buildTask, importTasks } from "@chalkline/dev/testing/schedule";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { openTestSocket } from "@chalkline/dev/testing/socket";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";

let firstServer;
let secondServer;
let team;
beforeAll(async () => {
  firstServer = await startTestServer();
  secondServer = await startTestServer({ sharesDataWith: firstServer });
});
beforeEach(async () => {
  team = await createTeam(firstServer);
});
afterAll(async () => {
  await secondServer.stop();
  await firstServer.stop();
});

const collectFromBoth = async (getItems) =>
  (await Promise.all([firstServer, secondServer].map(getItems))).flat();

const waitForJobs = () =>
  waitUntil(
    async () =>
      (
        await runQuery(
          firstServer.databaseUrl,
          "select from pgboss.job where state < 'completed' and start_after <= now()",
        )
      ).length === 0,
    60_000,
  );

it("delivers note:updated to a socket on the other server", async () => {
  const socket = await openTestSocket(secondServer.url, team.responsible);

  const note = await createNote(team.inspector, team.project.id);

  const { records } = await waitUntil(() =>
    socket.getEvents("note:updated").find((event) => event.records?.notes),
  );
  expect(records.notes).toEqual([note]);
});

it("delivers a chat message to a socket on the other server", async () => {
  const socket = await openTestSocket(secondServer.url, team.responsible);

  const message = await sendChatMessage(firstServer.url, team.inspector, {
    chatId: team.project.id,
    text: "Pour is at 7",
  });

  expect(await waitUntil(() => socket.getEvents("message:new")[0])).toEqual(
    message,
  );
});

it("sends no more notes to a member who was removed through the other server", async () => {
  const removedSocket = await openTestSocket(
    secondServer.url,
    team.responsible,
  );
  const remainingSocket = await openTestSocket(
    secondServer.url,
    team.inspector,
  );
  const hasNote = (socket) =>
    socket.getEvents("note:updated").some(({ records }) => records?.notes);

  await team.removeMember("responsible");
  await createNote(team.manager, team.project.id);

  await waitUntil(
    () =>
      hasNote(remainingSocket) &&
      removedSocket.getEvents("project:removed").length > 0,
  );
  expect(hasNote(removedSocket)).toBe(false);
});

it("closes a socket whose session was ended through the other server", async () => {
  const socket = await openTestSocket(secondServer.url, team.inspector);

  await team.inspector.http.post("/auth/logout");

  expect(await waitUntil(socket.isClosed)).toBe(true);
});

it("sends each e-mail once when both servers get the same forward", async () => {
  const note = await createNote(team.inspector, team.project.id, {
    severity: "urgent",
  });
  const addresses = Array.from({ length: 10 }, createEmailAddress);
  const request = {
    id: randomUUID(),
    channels: ["email"],
    recipients: addresses.map((email) => ({ email })),
  };

  await collectFromBoth(({ url }) =>
    requireSuccess(
      createHttpClient(url, team.inspector.session.token).post(
        `/notes/${note.id}/forward`,
        request,
      ),
    ),
  );

  await waitForJobs();
  const emailCounts = await Promise.all(
    addresses.map(
      async (address) =>
        (await collectFromBoth((server) => server.getEmails(address))).length,
    ),
  );
  expect(emailCounts).toEqual(Array(10).fill(1));
});

it("pushes an alert once when both servers reach its time", async () => {
  const { pushToken } = await registerTestDevice(team.responsible);
  const getDateIn = (dayCount) =>
    new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
  await importTasks(team.manager, team.project.id, [
    buildTask(1, "Pour slab", 1, getDateIn(10)),
  ]);

  await collectFromBoth((server) =>
    server.setClock(new Date(`${getDateIn(8)}T08:00:01Z`)),
  );

  await waitForJobs();
  expect(
    await collectFromBoth((server) =>
      requireSuccess(
        server.http.get("/dev/pushes", { params: { to: pushToken } }),
      ),
    ),
  ).toHaveLength(1);
});
