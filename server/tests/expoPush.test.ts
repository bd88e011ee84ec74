import { runQuery } from "@chalkline/dev/database";
import { sendChatMessage } from "@chalkline/dev/testing/chat";
import { startExpoPushMock } from "@chalkline/dev/testing/expoPushMock";
import { createNote } from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
import {
  registerTestDevice,
  waitForPushJobs,
} from "@chalkline/dev/testing/push";
import { startTestServer } from "@chalkline/dev/testing/server";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";

let expo, server, team, pushToken;
beforeAll(async () => {
  expo = await startExpoPushMock();
  server = await startTestServer({
    env: { EXPO_BASE_URL: expo.url, EXPO_ACCESS_TOKEN: "test-access-token" },
  });
});
afterAll(async () => {
  await server.stop();
  await expo.close();
});
beforeEach(async () => {
  expo.acceptedMessages.length = 0;
  team = await createTeam(server);
  ({ pushToken } = await registerTestDevice(team.responsible));
});

const assignNote = async () => {
  const note = await createNote(team.inspector, team.project.id, {
    assigneeId: team.responsible.id,
  });
  await waitForPushJobs(server.databaseUrl);
  return note;
};

const addDevices = (deviceCount) =>
  runQuery(
    server.databaseUrl,
    `with added as (
       insert into sessions (user_id, token_hash, created_at, last_used_at)
       select $1, gen_random_uuid(), now(), now() from generate_series(1, $2) returning id)
     insert into devices (session_id, push_token, time_zone, registered_at)
     select id, 'ExponentPushToken[' || id || ']', 'UTC', now() from added`,
    [team.responsible.id, deviceCount],
  );

const readReceiptsNow = async () => {
  await runQuery(
    server.databaseUrl,
    "update pgboss.job set start_after = now() where name = 'read-push-receipts'",
  );
  await waitForPushJobs(server.databaseUrl, "read-push-receipts");
};

const isTokenStored = async () =>
  (
    await runQuery(
      server.databaseUrl,
      "select from devices where push_token = $1",
      [pushToken],
    )
  ).length > 0;

it("sends a high-priority push on the app's channel, with the access token", async () => {
  await assignNote();

  expect(expo.acceptedMessages).toMatchObject([
    {
      to: pushToken,
      title: "Block A #1 Crack in beam",
      priority: "high",
      channelId: "default",
      authorization: "Bearer test-access-token",
    },
  ]);
});

it("delivers 250 pushes within the limit of 100 per request", async () => {
  await addDevices(249);

  await assignNote();

  expect(expo.acceptedMessages).toHaveLength(250);
});

it("truncates a long text between characters, to fit 4,096 bytes", async () => {
  const note = await assignNote();

  await sendChatMessage(server.url, team.inspector, {
    chatId: note.id,
    text: "🚧".repeat(2_000),
  });
  await waitForPushJobs(server.databaseUrl);

  expect(expo.acceptedMessages.at(-1).body).toMatch(/^Ivan Inspector: 🚧+…$/u);
});

it("sends again after a 503", async () => {
  expo.queuedStatuses.push(503);

  await assignNote();

  expect(expo.acceptedMessages).toHaveLength(1);
});

it("repeats only the failed request of a batch of jobs", async () => {
  await addDevices(59);
  expo.queuedStatuses.push(200, 503);

  await Promise.all([assignNote(), assignNote()]);

  expect(expo.acceptedMessages).toHaveLength(120);
});

it("delivers although another token belongs to a different Expo project", async () => {
  const otherDevice = await registerTestDevice(
    await server.signIn({ email: team.responsible.email }),
  );
  expo.foreignTokens.add(otherDevice.pushToken);

  await assignNote();

  expect(expo.acceptedMessages.map(({ to }) => to)).toContain(pushToken);
});

it("drops a token whose ticket says DeviceNotRegistered", async () => {
  expo.ticketErrors.set(pushToken, "DeviceNotRegistered");

  await assignNote();

  expect(await isTokenStored()).toBe(false);
});

it("schedules the reading of receipts 15 minutes after sending", async () => {
  await assignNote();

  const delays = await runQuery(
    server.databaseUrl,
    `select distinct (extract(epoch from start_after - created_on) / 60)::integer as minutes
     from pgboss.job where name = 'read-push-receipts' and state = 'created'`,
  );
  expect(delays).toEqual([{ minutes: 15 }]);
});

it("drops a token whose receipt says DeviceNotRegistered", async () => {
  expo.receiptErrors.set(pushToken, "DeviceNotRegistered");
  await assignNote();

  await readReceiptsNow();

  expect(await isTokenStored()).toBe(false);
});

it("keeps a token that was registered after the failed push", async () => {
  expo.receiptErrors.set(pushToken, "DeviceNotRegistered");
  await assignNote();
  ({ pushToken } = await registerTestDevice(team.responsible));

  await readReceiptsNow();

  expect(await isTokenStored()).toBe(true);
});

it("keeps the token after any other error", async () => {
  expo.receiptErrors.set(pushToken, "MessageRateExceeded");
  await assignNote();

  await readReceiptsNow();

  expect(await isTokenStored()).toBe(true);
});

it("logs a failure's code without the token", async () => {
  expo.ticketErrors.set(pushToken, "InvalidCredentials");

  await assignNote();

  await waitUntil(() => server.getLog().includes("InvalidCredentials"));
  expect(server.getLog()).not.toContain(pushToken);
});
