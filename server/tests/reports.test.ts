import { randomUUID } from "node:crypto";
import {
  createReportAutosave,
  hasUnsavedChanges,
} from "@chalkline/common/client/reportAutosave";
import { createNote } from "@chalkline/dev/testing/notes";
import { startTestPhone } from "@chalkline/dev/testing/phone";
import { createTeam } from "@chalkline/dev/testing/projects";
import { createTestReport, getReport } from "@chalkline/dev/testing/reports";
import { startTestServer } from "@chalkline/dev/testing/server";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";

let server;
let team;
let report;
let reportsPath;
let reportPath;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  team = await createTeam(server);
  report = await createTestReport(team.inspector, team.project.id);
  reportsPath = `/projects/${team.project.id}/reports`;
  reportPath = `/reports/${report.id}`;
});

const postReport = (user, fields = {}) =>
  user.http.post(reportsPath, {
    id: randomUUID(),
    filter: {},
    noteIds: [],
    webEditable: true,
    ...fields,
  });
const patchReport = (user, changes) =>
  user.http.patch(reportPath, { baseVersion: report.version, ...changes });
const issueReport = (user) =>
  user.http.post(`${reportPath}/issue`, { baseVersion: report.version });
const listReportNumbers = async () =>
  (await team.manager.http.get(reportsPath)).data.reports.map(
    ({ reportNumber }) => reportNumber,
  );

const createForeignNote = async () => {
  const { inspector, project } = await createTeam(server);
  return createNote(inspector, project.id);
};

describe("creating a report", () => {
  it("stores the filter, the note ids and webEditable", async () => {
    const note = await createNote(team.inspector, team.project.id);
    const fields = {
      filter: { severities: ["medium"] },
      noteIds: [note.id],
      webEditable: false,
    };

    const response = await postReport(team.inspector, fields);

    expect(response.status).toBe(201);
    expect(await getReport(team.manager, response.data.id)).toMatchObject({
      ...fields,
      createdBy: team.inspector.id,
      pdfUrl: null,
    });
  });

  it("numbers concurrent reports without gaps, and lists the newest first", async () => {
    await Promise.all(
      Array.from({ length: 4 }, () => postReport(team.inspector)),
    );

    expect(await listReportNumbers()).toEqual([5, 4, 3, 2, 1]);
  });

  it("stores a repeated request once", async () => {
    const response = await postReport(team.inspector, { id: report.id });

    expect(response.data).toEqual(report);
    expect(await listReportNumbers()).toEqual([1]);
  });

  it("returns 409 for the id of another project's report", async () => {
    const { manager, project } = await createTeam(server);
    const { id } = await createTestReport(manager, project.id);

    expect((await postReport(team.inspector, { id })).status).toBe(409);
  });

  it("returns 422 for another project's note", async () => {
    const { id } = await createForeignNote();

    expect((await postReport(team.inspector, { noteIds: [id] })).status).toBe(
      422,
    );
  });

  it("names the limit when there are more than 2,000 notes", async () => {
    const response = await postReport(team.inspector, {
      noteIds: Array.from({ length: 2_001 }, () => randomUUID()),
    });

    expect(response.status).toBe(400);
    expect(response.data.message).toMatch(/noteIds.*2000/);
  });
});

describe("access", () => {
  const getStatuses = async (user) => {
    const responses = await Promise.all([
      user.http.get(reportsPath),
      postReport(user),
      user.http.get(reportPath),
      patchReport(user, { title: "Edited" }),
      user.http.post(`${reportPath}/pdf`),
      issueReport(user),
      user.http.delete(reportPath),
    ]);
    return new Set(responses.map(({ status }) => status));
  };

  it("returns 403 on every route for the responsible role", async () => {
    expect(await getStatuses(team.responsible)).toEqual(new Set([403]));
  });

  it("returns 403 on every route for an author who was removed", async () => {
    await team.removeMember("inspector");

    expect(await getStatuses(team.inspector)).toEqual(new Set([403]));
  });

  it("returns 403 when an inspector issues a report", async () => {
    expect((await issueReport(team.inspector)).status).toBe(403);
  });

  it("returns 403 when an inspector deletes someone else's report", async () => {
    const { id } = await createTestReport(team.manager, team.project.id);

    expect((await team.inspector.http.delete(`/reports/${id}`)).status).toBe(
      403,
    );
  });
});

describe("editing a report", () => {
  it("returns 409 for a save over a newer version, which it keeps", async () => {
    await patchReport(team.manager, { title: "Newer" });

    const response = await patchReport(team.inspector, { title: "Stale" });

    expect(response.status).toBe(409);
    expect((await getReport(team.manager, report.id)).title).toBe("Newer");
  });

  it("refuses a report that was not sent to web editing", async () => {
    const { id, version } = await createTestReport(
      team.inspector,
      team.project.id,
      { webEditable: false },
    );

    const response = await team.inspector.http.patch(`/reports/${id}`, {
      baseVersion: version,
      title: "Edited",
    });

    expect(response.data.code).toBe("report_not_editable");
  });

  it("returns 422 for another project's note", async () => {
    const { id } = await createForeignNote();

    expect((await patchReport(team.inspector, { noteIds: [id] })).status).toBe(
      422,
    );
  });

  it("returns 400 for rich text that the editor cannot produce", async () => {
    expect(
      (await patchReport(team.inspector, { introduction: [{ type: "image" }] }))
        .status,
    ).toBe(400);
  });

  it("strips NUL from rich text, and keeps its spaces", async () => {
    const buildText = (text) => [
      { type: "paragraph", content: [{ type: "text", text }] },
    ];

    const response = await patchReport(team.inspector, {
      introduction: buildText(" pas\0ted "),
    });

    expect(response.data.introduction).toEqual(buildText(" pasted "));
  });

  it("never reuses a deleted report's number", async () => {
    await team.inspector.http.delete(reportPath);
    await postReport(team.inspector);

    expect(await listReportNumbers()).toEqual([2]);
  });
});

describe("issuing a report", () => {
  it("refuses later edits and deletion", async () => {
    await issueReport(team.manager);

    const responses = [
      await patchReport(team.manager, { title: "Edited" }),
      await team.manager.http.delete(reportPath),
    ];

    expect(responses.map(({ data }) => data.code)).toEqual([
      "report_issued",
      "report_issued",
    ]);
  });

  it("returns 409 when the manager has not seen the latest version", async () => {
    await patchReport(team.inspector, { title: "Edited" });

    expect((await issueReport(team.manager)).status).toBe(409);
  });
});

describe("autosave", () => {
  let phone;
  let autosave;

  beforeEach(async () => {
    phone = await startTestPhone(server.url);
    await phone.signIn(team.inspector);
    autosave = createReportAutosave(phone.session.api, report);
  });
  afterEach(async () => {
    await autosave.stop();
    await phone.dispose();
  });

  const waitUntilSaved = () =>
    waitUntil(() => !hasUnsavedChanges(autosave.store.getState()));

  it("keeps a trailing space that the server trims, so typing can go on", async () => {
    autosave.edit(() => ({ title: "Weekly " }));

    await waitUntilSaved();

    expect(autosave.store.getState().content.title).toBe("Weekly ");
  });

  it("does not conflict with its own save whose reply was lost", async () => {
    phone.device.link.setFaults([
      { mode: "dropResponse", route: "PATCH", count: 1 },
    ]);
    autosave.edit(() => ({ title: "First" }));
    await expect(autosave.flush()).rejects.toMatchObject({
      code: "report_unsaved",
    });

    autosave.edit(() => ({ title: "First and second" }));
    await waitUntilSaved();

    expect((await getReport(team.manager, report.id)).title).toBe(
      "First and second",
    );
  });

  it("saves only the edited fields over a newer version", async () => {
    const conclusion = [
      { type: "paragraph", content: [{ type: "text", text: "Theirs" }] },
    ];
    await patchReport(team.manager, { title: "Theirs", conclusion });
    autosave.edit(() => ({ title: "Mine" }));
    await waitUntil(() => autosave.store.getState().refusal);

    await autosave.reload("keep");

    expect(await getReport(team.manager, report.id)).toMatchObject({
      title: "Mine",
      conclusion,
    });
  });

  it("keeps a newer version's rewording of another note", async () => {
    const remoteOverrides = { [randomUUID()]: { title: "Theirs" } };
    const localOverrides = { [randomUUID()]: { title: "Mine" } };
    await patchReport(team.manager, { noteOverrides: remoteOverrides });
    autosave.edit(() => ({ noteOverrides: localOverrides }));
    await waitUntil(() => autosave.store.getState().refusal);

    await autosave.reload("keep");

    expect((await getReport(team.manager, report.id)).noteOverrides).toEqual({
      ...remoteOverrides,
      ...localOverrides,
    });
  });
});
