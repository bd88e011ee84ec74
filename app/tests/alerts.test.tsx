import { rescheduleAlerts } from "@app/features/Schedule/services/rescheduleAlerts";
import { createLibraryItem } from "@chalkline/dev/testing/library";
import {
  addMember,
  createProject,
  createTeam,
} from "@chalkline/dev/testing/projects";
import { registerTestDevice } from "@chalkline/dev/testing/push";
import { buildTask, importTasks } from "@chalkline/dev/testing/schedule";
import { startTestServer } from "@chalkline/dev/testing/server";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { screen, waitFor } from "@testing-library/react-native";
import { pressControl, renderApp, startPhone } from "./support/app";

const NOW = "2040-03-12T12:00:00.000Z";
const ALERT_TIME = "2040-03-13T07:00:00.000Z";

let server, team, phone, notifications;
beforeAll(async () => {
  server = await startTestServer();
  await server.setClock(new Date(NOW));
});
afterAll(() => server.stop());

const setPhoneClock = (time) => {
  phone.device.clockOffsetMs = Date.parse(time) - Date.now();
};
const importPour = (start) =>
  importTasks(team.manager, team.project.id, [
    buildTask(1, "Pour slab", 1, start),
  ]);
const listScheduledTimes = () =>
  notifications.scheduled.map(({ at }) => at.toISOString());
const expectScheduledTimes = (times) =>
  waitFor(() => expect(listScheduledTimes()).toEqual(times));

beforeEach(async () => {
  team = await createTeam(server);
  await importPour("2040-03-15");
  await createLibraryItem(team.manager, team.project.id, {
    code: "QS-4",
    title: "Curing",
    stageTags: ["slab"],
  });
  phone = await startPhone(server, team.inspector, team.project.id);
  ({ notifications } = phone.device);
  notifications.permission = "granted";
  notifications.pushToken = null;
  setPhoneClock(NOW);
});

describe("while the app is open", () => {
  beforeEach(async () => {
    await renderApp(phone);
    await waitFor(() => expect(notifications.scheduled).toHaveLength(1));
  });

  it("acceptance check 8: schedules the next day's 08:00 notification with the linked standards", () => {
    expect(notifications.scheduled).toMatchObject([
      {
        id: `alert:${team.project.id}:2040-03-13`,
        at: new Date(ALERT_TIME),
        body: "Pour slab (15 Mar 2040): QS-4 Curing",
      },
    ]);
  });

  it("opens the activities and their guidance on a tap", async () => {
    notifications.emitTap(notifications.scheduled[0].data);

    expect(await screen.findByText("Pour slab")).toBeOnTheScreen();
    expect(screen.getByText("QS-4 Curing")).toBeOnTheScreen();
  });

  it("reschedules when the start date changes", async () => {
    await importPour("2040-03-20");

    await expectScheduledTimes(["2040-03-18T07:00:00.000Z"]);
  });

  it("reschedules when the guidance changes", async () => {
    await createLibraryItem(team.manager, team.project.id, {
      title: "Joints",
      stageTags: ["slab"],
    });

    await waitFor(() =>
      expect(notifications.scheduled[0].body).toContain("Joints"),
    );
  });

  it("reschedules when the lead days change in Profile", async () => {
    await pressControl("Profile");
    await pressControl("Activity alerts");
    await pressControl("On the day");

    await expectScheduledTimes(["2040-03-15T07:00:00.000Z"]);
  });

  it("covers a project that was never opened", async () => {
    const project = await createProject(team.manager, { name: "Block B" });
    await importTasks(team.manager, project.id, [
      buildTask(1, "Excavate", 1, "2040-03-20"),
    ]);
    await addMember(team.manager, project.id, team.inspector, "inspector");

    await phone.client.refresh();

    await waitFor(() =>
      expect(listScheduledTimes()).toContain("2040-03-18T07:00:00.000Z"),
    );
  });

  it("cancels a project's alerts when the member is removed", async () => {
    await team.removeMember("inspector");

    await phone.client.refresh();

    await expectScheduledTimes([]);
  });

  it("cancels all alerts on sign-out", async () => {
    await phone.runtime.signOut();

    expect(notifications.scheduled).toEqual([]);
  });
});

describe("rescheduleAlerts", () => {
  const syncAndReschedule = async () => {
    await phone.client.refresh();
    await rescheduleAlerts(phone.session, team.inspector.session.user);
  };
  /** Sets the clock, and drops the notifications that the system has shown by then. */
  const triggerNotificationsUntil = (time) => {
    setPhoneClock(time);
    notifications.scheduled = notifications.scheduled.filter(
      ({ at }) => at > new Date(time),
    );
  };

  it("follows the phone to another time zone, offline", async () => {
    phone.device.setOnline(false);
    phone.device.timeZone = "America/Sao_Paulo";

    await syncAndReschedule();

    expect(listScheduledTimes()).toEqual(["2040-03-13T11:00:00.000Z"]);
  });

  it("shows an overdue alert once, also across a restart", async () => {
    await importPour("2040-03-13");
    await syncAndReschedule();
    await phone.restart();

    await syncAndReschedule();

    expect(notifications.shown).toHaveLength(1);
  });

  it("does not repeat an alert that the system showed at 08:00", async () => {
    await syncAndReschedule();
    triggerNotificationsUntil("2040-03-13T10:00:00Z");

    await syncAndReschedule();

    expect([...notifications.shown, ...notifications.scheduled]).toEqual([]);
  });

  it("shows an alert once when the system has delayed it past 08:00", async () => {
    await syncAndReschedule();
    setPhoneClock("2040-03-13T07:05:00Z");

    await syncAndReschedule();
    await syncAndReschedule();

    expect(notifications.shown).toMatchObject([
      { body: "Pour slab (15 Mar 2040): QS-4 Curing" },
    ]);
  });

  it("does not repeat an alert that the server pushed while the app was closed", async () => {
    await registerTestDevice(team.inspector);
    await importPour("2040-03-13");
    await waitUntil(
      async () =>
        (
          await team.inspector.http.get(
            `/projects/${team.project.id}/pushed-alerts`,
          )
        ).data.deliveries[0],
    );

    await syncAndReschedule();

    expect(notifications.shown).toEqual([]);
  });

  it("shows an alert that came due without the permission, once that is granted", async () => {
    notifications.permission = "denied";
    await syncAndReschedule();
    setPhoneClock("2040-03-13T10:00:00Z");
    notifications.permission = "granted";

    await syncAndReschedule();

    expect(notifications.shown).toHaveLength(1);
  });

  describe("field case 22: 800 future activities", () => {
    const listStartDates = () =>
      notifications.scheduled.flatMap(({ data }) => data.startDates);
    const startDates = Array.from({ length: 800 }, (_, index) =>
      new Date(Date.UTC(2040, 2, 15 + index)).toISOString().slice(0, 10),
    );
    beforeEach(async () => {
      await importTasks(
        team.manager,
        team.project.id,
        startDates
          .map((start, index) =>
            buildTask(index + 1, `Zone ${index}`, 1, start),
          )
          .reverse(),
      );
      await syncAndReschedule();
    });

    it("schedules the earliest 60", () => {
      expect(listStartDates()).toEqual(startDates.slice(0, 60));
    });

    it("tops them up from the background task", async () => {
      triggerNotificationsUntil("2040-03-22T12:00:00Z");

      await phone.runtime.syncInBackground();

      expect(listStartDates()).toEqual(startDates.slice(10, 70));
    });
  });
});

it("explains a denied permission in Profile, with a link to Settings", async () => {
  notifications.permission = "denied";
  await renderApp(phone);
  await pressControl("Profile");
  await screen.findByText(/Notifications are turned off/);

  await pressControl("Open Settings");

  await waitFor(() => expect(phone.device.settingsOpenCount).toBe(1));
});

it("offers Android's exact-alarm setting in Profile", async () => {
  notifications.isExactTimingAllowed = false;
  await renderApp(phone);
  await pressControl("Profile");

  await pressControl("Allow reminders");

  expect(notifications.isExactTimingAllowed).toBe(true);
});
