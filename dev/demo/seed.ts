import sharp from "sharp";
import { requireSuccess } from "../testing/http";
import { addPhoto, createNote } from "../testing/notes";
import { addMember, createProject, createStage } from "../testing/projects";
import type { ServerControl, TestUser } from "../testing/serverControl";
import { DEMO_LOGINS, DEMO_PASSWORD } from "./logins";
import { drawSitePicture } from "./pictures";

const PHOTO_SIZE = { width: 1200, height: 900 };

const FINDINGS = [
  {
    scene: "honeycombing",
    title: "Honeycombing at the base of column C4",
    severity: "serious",
    location: "Basement, grid C4",
  },
  {
    scene: "exposedRebar",
    title: "Reinforcement exposed in retaining wall",
    severity: "urgent",
    location: "Basement, north wall",
  },
  {
    scene: "dampStain",
    title: "Damp stain under the drain pipe",
    severity: "low",
    location: "Plant room",
  },
] as const;

/** Fills an empty server with the demo site, through the public API. */
export const seedDemoSite = async (server: ServerControl): Promise<void> => {
  const createAccount = async (
    role: keyof typeof DEMO_LOGINS,
  ): Promise<TestUser> => {
    const user = await server.signIn(DEMO_LOGINS[role]);
    await requireSuccess(
      user.http.put("/me/password", { password: DEMO_PASSWORD }),
    );
    return user;
  };
  const manager = await createAccount("manager");
  const inspector = await createAccount("inspector");
  const responsible = await createAccount("responsible");

  const project = await createProject(manager, {
    name: "Harbour View Apartments",
    code: "HV-24",
    organizationName: "Northgate Construction",
  });
  await addMember(manager, project.id, inspector, "inspector");
  await addMember(manager, project.id, responsible, "responsible");
  const stage = await createStage(manager, project.id, { name: "Foundations" });

  for (const [index, { scene, ...fields }] of FINDINGS.entries()) {
    const note = await createNote(inspector, project.id, {
      ...fields,
      stageId: stage.id,
      assigneeId: responsible.id,
    });
    await addPhoto(
      inspector,
      note,
      PHOTO_SIZE,
      await sharp(Buffer.from(drawSitePicture(scene, PHOTO_SIZE, index)))
        .jpeg()
        .toBuffer(),
    );
  }
};
