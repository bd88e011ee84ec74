import { createLibraryItem } from "@chalkline/dev/testing/library";
import { pullRecords } from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
import { registerTestDevice } from "@chalkline/dev/testing/push";
import { buildTask, importTasks } from "@chalkline/dev/testing/schedule";
import { startTestServer } from "@chalkline/dev/testing/server";
import { openTestSocket } from "@chalkline/dev/testing/socket";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { Client } from "pg";

const START = "2040-03-15";
const BEFORE_ALERT = new Date("2040-03-12T12:00:00Z");
const ALERT_TIME = new Date("2040-03-13T08:00:00+01:00");

let server, database, team, device;
beforeAll(async () => {
  server = await startTestServer();
  database = new Client(server.databaseUrl);
  await database.connect();
});
afterAll(async () => {
  await database.end();
  await server.stop();
});

const waitForAlertJobs = () =>
  waitUntil(async () => {
    const { rowCount } = await database.query(
      "select from pgboss.job where name in ('check-alerts', 'push-alerts') and state < 'completed'",
    );
    return rowCount === 0;
  });

/** Setting the clock also starts the check that otherwise runs every minute. */
const checkAlertsAt = async (now, servers = [server]) => {
  await Promise.all(servers.map(({ setClock }) => setClock(now)));
  await waitForAlertJobs();
};

const importPour = async (start) => {
  await importTasks(team.manager, team.project.id, [
    buildTask(1, "Pour slab", 1, start),
  ]);
  await waitForAlertJobs();
};

beforeEach(async () => {
  await checkAlertsAt(BEFORE_ALERT);
  team = await createTeam(server);
  device = await registerTestDevice(team.inspector, {
    timeZone: "Europe/Madrid",
  });
  await importPour(START);
});

it("acceptance check 8: pushes the activity with its standards at 08:00 the next day", async () => {
  await createLibraryItem(team.manager, team.project.id, {
    code: "QS-4",
    title: "Curing",
    stageTags: ["slab"],
  });

  await checkAlertsAt(ALERT_TIME);

  const id = `alert:${team.project.id}:2040-03-13`;
  expect(await device.getPushes()).toMatchObject([
    {
      title: "Block A: 1 activity starts soon",
      body: "Pour slab (15 Mar 2040): QS-4 Curing",
      collapseId: id,
      tag: id,
    },
  ]);
});

it("pushes nothing before 08:00 in the device's time zone", async () => {
  const lisbonDevice = await registerTestDevice(team.responsible, {
    timeZone: "Europe/Lisbon",
  });

  await checkAlertsAt(ALERT_TIME);

  expect(await lisbonDevice.getPushes()).toEqual([]);
});

it("uses each member's lead days and language", async () => {
  await team.inspector.http.patch("/me", { alertLeadDays: 3, language: "es" });

  await checkAlertsAt(BEFORE_ALERT);

  expect(await device.getPushes()).toMatchObject([
    { title: "Block A: 1 actividad empieza pronto" },
  ]);
});

it("sends alert:new to a member without a phone, in the project's time zone", async () => {
  const socket = await openTestSocket(server.url, team.manager);

  await checkAlertsAt(ALERT_TIME);

  expect(await waitUntil(() => socket.getEvents("alert:new")[0])).toMatchObject(
    {
      projectId: team.project.id,
      startDates: [START],
      body: "Pour slab (15 Mar 2040)",
    },
  );
  socket.close();
});

it("sets the activity's alertSentAt", async () => {
  await checkAlertsAt(ALERT_TIME);

  const { activities } = await pullRecords(team.manager, team.project.id);
  expect(activities[0].alertSentAt).toMatch(/^2040-03-13T07:0/);
});

it("alerts at once when an import arrives after the alert time", async () => {
  await importPour("2040-03-13");

  expect(await device.getPushes()).toHaveLength(1);
});

it("alerts again when the start date changes", async () => {
  await checkAlertsAt(ALERT_TIME);
  await importPour("2040-03-16");

  await checkAlertsAt(new Date("2040-03-14T08:00:00+01:00"));

  expect((await device.getPushes()).map(({ data }) => data.startDates)).toEqual(
    [[START], ["2040-03-16"]],
  );
});

it("raises no alert for a start in the past", async () => {
  await importPour("2040-03-11");

  expect(await device.getPushes()).toEqual([]);
});

it("raises no alert for a removed activity", async () => {
  await importTasks(team.manager, team.project.id, []);

  await checkAlertsAt(ALERT_TIME);

  expect(await device.getPushes()).toEqual([]);
});

it("pushes nothing to a removed member", async () => {
  await team.removeMember("inspector");

  await checkAlertsAt(ALERT_TIME);

  expect(await device.getPushes()).toEqual([]);
});

it("pushes once when two servers check at the same time", async () => {
  const secondServer = await startTestServer({ sharesDataWith: server });

  await checkAlertsAt(ALERT_TIME, [server, secondServer]);

  const { data: secondPushes } = await secondServer.http.get("/dev/pushes", {
    params: { to: device.pushToken },
  });
  await secondServer.stop();
  expect([...(await device.getPushes()), ...secondPushes]).toHaveLength(1);
});

it("does not repeat an alert after a restart", async () => {
  await checkAlertsAt(ALERT_TIME);
  await server.kill();
  // A check that the kill interrupted would stay active until it expires.
  await database.query("delete from pgboss.job where name = 'check-alerts'");
  await server.restart();

  await checkAlertsAt(new Date("2040-03-13T09:00:00+01:00"));

  // The new process lists only its own pushes.
  expect(await device.getPushes()).toEqual([]);
});
