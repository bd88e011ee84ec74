import { randomUUID } from "node:crypto";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { Stage } from "@chalkline/common/schemas/records/schedule";
import type {
  CreateReportRequest,
  Report,
} from "@chalkline/common/schemas/reports";
import { requireSuccess } from "./http";
import { createNote } from "./notes";
import { createStage, createTeam, type TestTeam } from "./projects";
import type { ServerControl, TestUser } from "./serverControl";
import { waitUntil } from "./waitUntil";

const RENDER_TIMEOUT_MS = 100_000;

export interface ReportSite extends TestTeam {
  foundations: Stage;
  notes: Record<"fence" | "roof" | "pile" | "footing" | "rebar", Note>;
}

/** Creates a project whose notes are numbered against WBS order. Three are in Foundations or its sub-stage. */
export const createReportSite = async (
  server: ServerControl,
): Promise<ReportSite> => {
  const team = await createTeam(server);
  const { manager, inspector, project } = team;
  const foundations = await createStage(manager, project.id, {
    code: "1",
    name: "Foundations",
  });
  const roof = await createStage(manager, project.id, {
    code: "2",
    name: "Roof",
  });
  const piles = await createStage(manager, project.id, {
    code: "1.1",
    name: "Piles",
    parentId: foundations.id,
  });
  const addNote = (title: string, stage?: Stage): Promise<Note> =>
    createNote(inspector, project.id, { title, stageId: stage?.id });
  const notes = {
    fence: await addNote("Broken fence"),
    roof: await addNote("Torn membrane", roof),
    pile: await addNote("Tilted pile", piles),
    footing: await addNote("Flooded footing", foundations),
    rebar: await addNote("Exposed rebar", foundations),
  };
  return { ...team, foundations, notes };
};

export const createTestReport = (
  user: TestUser,
  projectId: string,
  fields: Partial<CreateReportRequest> = {},
): Promise<Report> =>
  requireSuccess(
    user.http.post(`/projects/${projectId}/reports`, {
      id: randomUUID(),
      filter: {},
      noteIds: [],
      webEditable: true,
      ...fields,
    }),
  );

export const getReport = (user: TestUser, reportId: string): Promise<Report> =>
  requireSuccess(user.http.get(`/reports/${reportId}`));

export const waitForPdfUrl = (
  user: TestUser,
  reportId: string,
): Promise<string> =>
  waitUntil(
    async () => (await getReport(user, reportId)).pdfUrl,
    RENDER_TIMEOUT_MS,
  );

/** Has the server render the report, and returns its `pdfUrl`. */
export const renderReport = async (
  user: TestUser,
  reportId: string,
): Promise<string> => {
  await requireSuccess(user.http.post(`/reports/${reportId}/pdf`));
  return waitForPdfUrl(user, reportId);
};

export const downloadReport = async (
  user: TestUser,
  reportId: string,
): Promise<Buffer> =>
  requireSuccess(
    user.http.get(await renderReport(user, reportId), {
      responseType: "arraybuffer",
    }),
  );
