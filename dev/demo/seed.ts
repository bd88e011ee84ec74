import { toCalendarDate } from "@chalkline/common/format/dates";
import { subDays } from "date-fns/subDays";
import { requireSuccess } from "../testing/http";
import { addMember, createProject } from "../testing/projects";
import type { ServerControl, TestUser } from "../testing/serverControl";
import { seedConversations } from "./conversations";
import { seedDemoLibrary } from "./library";
import { DEMO_LOGINS, DEMO_PASSWORD } from "./logins";
import { seedNotes } from "./notes";
import { seedSchedule } from "./schedule";

const PROJECT_AGE_DAYS = 212;

const OTHER_CONTRACTORS = [
  { email: "tomasz@chalkline.test", displayName: "Tomasz Wrona" },
  { email: "amira@chalkline.test", displayName: "Amira Haddad" },
];

/** Fills an empty server with the demo site, through the public API. */
export const seedDemoSite = async (server: ServerControl): Promise<void> => {
  const createAccount = async (login: {
    email: string;
    displayName: string;
  }): Promise<TestUser> => {
    const user = await server.signIn(login);
    await requireSuccess(
      user.http.put("/me/password", { password: DEMO_PASSWORD }),
    );
    return user;
  };
  const manager = await createAccount(DEMO_LOGINS.manager);
  const inspector = await createAccount(DEMO_LOGINS.inspector);
  const contractors = await Promise.all(
    [DEMO_LOGINS.responsible, ...OTHER_CONTRACTORS].map(createAccount),
  );

  const { id: projectId } = await createProject(manager, {
    name: "Harbour View Apartments",
    code: "HV-24",
    organizationName: "Northgate Construction",
    startDate: toCalendarDate(subDays(new Date(), PROJECT_AGE_DAYS)),
  });
  await addMember(manager, projectId, inspector, "inspector");
  for (const contractor of contractors)
    await addMember(manager, projectId, contractor, "responsible");

  await seedNotes({
    projectId,
    authors: [inspector, inspector, inspector, manager],
    contractors,
    stages: await seedSchedule(manager, projectId),
    libraryItems: await seedDemoLibrary(manager, projectId),
  });
  await seedConversations({
    serverUrl: server.url,
    projectId,
    manager,
    inspector,
    contractors,
  });
};
