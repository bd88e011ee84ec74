import type { Role } from "@chalkline/common/schemas/records/projects";
import { runQuery } from "../database";
import { createJpeg, createNote } from "../testing/notes";
import { startTestPhone, type TestPhone } from "../testing/phone";
import { createTeam } from "../testing/projects";
import type { TestServer } from "../testing/server";
import { waitUntil } from "../testing/waitUntil";
import { runEnvironmentStep } from "./environmentSteps";
import { checkInvariants } from "./invariants";
import type { Step } from "./steps";
import { runUserStep } from "./userSteps";
import type { World } from "./world";

const createWorld = async (server: TestServer): Promise<World> => {
  // A long series of runs would reach the limit of sign-ins per IP address.
  await runQuery(server.databaseUrl, "delete from rate_limit_attempts");
  const team = await createTeam(server);
  // Notes that every phone has from the start make conflicts likely.
  const sharedNotes = [
    await createNote(team.inspector, team.project.id, {
      title: "First",
      assigneeId: team.responsible.id,
    }),
    await createNote(team.inspector, team.project.id, {
      title: "Second",
      assigneeId: team.inspector.id,
    }),
  ];
  const startPhone = async (role: Role): Promise<TestPhone> => {
    const phone = await startTestPhone(server.url);
    await phone.signIn(team[role], team.project.id);
    phone.client.socket.connect();
    return phone;
  };
  return {
    server,
    team,
    phones: {
      manager: await startPhone("manager"),
      inspector: await startPhone("inspector"),
      responsible: await startPhone("responsible"),
    },
    removedRoles: new Set(),
    image: await createJpeg(40, 30),
    savedTexts: sharedNotes.map(({ title }) => title),
    savedPhotoIds: [],
    deletedPhotoIds: new Set(),
  };
};

const runStep = (world: World, step: Step): Promise<void> => {
  if ("environment" in step) return runEnvironmentStep(world, step.environment);
  if (step.isReplyLost)
    world.phones[step.user.role].device.link.setFaults([
      { mode: "dropResponse", route: "POST /sync", count: 1 },
    ]);
  return runUserStep(world, step.user);
};

/** Ends every fault, lets each phone send, and then lets each pull what the others sent. */
const drainPhones = async ({ team, phones }: World): Promise<void> => {
  for (const { client, device } of Object.values(phones)) {
    device.link.setFaults([]);
    device.setOnline(true);
    device.storage.isFull = false;
    await waitUntil(client.syncNow);
  }
  for (const { client } of Object.values(phones)) {
    await client.openProject(team.project.id);
    await waitUntil(client.refresh);
  }
};

/** Runs `steps` on three phones in a new project, and checks the invariants. */
export const runSimulation = async (
  server: TestServer,
  steps: Step[],
): Promise<void> => {
  const world = await createWorld(server);
  try {
    for (const step of steps) {
      await runStep(world, step);
    }
    await drainPhones(world);
    await checkInvariants(world);
  } finally {
    await Promise.all(
      Object.values(world.phones).map((phone) => phone.dispose()),
    );
  }
};
