import { mkdir, readFile, rm, rmdir, writeFile } from "node:fs/promises";
import { runQuery } from "@chalkline/dev/database";
import {
  deleteUser,
  requestDeletion,
  waitForDeletion,
} from "@chalkline/dev/testing/deletion";
import { downloadPdf } from "@chalkline/dev/testing/forwards";
import { listMediaFiles } from "@chalkline/dev/testing/mediaFiles";
import { createNote, pullRecords } from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
import { readPdf } from "@chalkline/dev/testing/readPdf";
import {
  createTestReport,
  getReport,
  renderReport,
  waitForPdfUrl,
} from "@chalkline/dev/testing/reports";
import { startTestServer } from "@chalkline/dev/testing/server";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { Client } from "pg";

const JOB_TIMEOUT_MS = 60_000;

let server, team, report, earlierFiles;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server);
  const { manager, inspector, project } = team;
  const note = await createNote(manager, project.id, {
    assigneeId: inspector.id,
  });
  report = await createTestReport(manager, project.id, { noteIds: [note.id] });
  earlierFiles = await listMediaFiles(server);
});
afterAll(() => server.stop());

const queryDatabase = (sql, params) =>
  runQuery(server.databaseUrl, sql, params);

const waitForRow = (sql, params) =>
  waitUntil(
    async () => (await queryDatabase(sql, params)).length > 0,
    JOB_TIMEOUT_MS,
  );

const requestPdf = () => team.manager.http.post(`/reports/${report.id}/pdf`);

it("deletes a rendered file when its rows cannot be stored", async () => {
  await queryDatabase(
    "alter table pdf_documents add constraint reject_rows check (false) not valid",
  );

  await requestPdf();
  await waitUntil(
    async () =>
      (await getReport(team.manager, report.id)).pdfState === "failed",
    JOB_TIMEOUT_MS,
  );
  await queryDatabase("alter table pdf_documents drop constraint reject_rows");

  expect(server.getLog()).toContain("reject_rows");
  expect(await listMediaFiles(server)).toEqual(earlierFiles);
});

it("deletes the file that names a deleted user when the first attempt fails", async () => {
  await renderReport(team.manager, report.id);
  const filePath = (await listMediaFiles(server)).find(
    (path) => !earlierFiles.includes(path),
  );
  const bytes = await readFile(filePath);
  // The media store fails to delete a directory.
  await rm(filePath);
  await mkdir(filePath);
  await requestDeletion(team.inspector);
  await waitForRow(
    "select from pgboss.job where name = 'delete-user' and state = 'retry'",
  );

  await rmdir(filePath);
  await writeFile(filePath, bytes);
  await waitForDeletion(server, team.inspector);

  expect(await listMediaFiles(server)).not.toContain(filePath);
});

describe("the job that checks the PDFs again after a deletion", () => {
  const IS_RECHECK_JOB =
    "name = 'recheck-deleted-user-pdfs' and data->>'userId' = $1";

  const readPdfText = async (url) =>
    (await readPdf(await downloadPdf(team.manager, url))).text;

  /** Returns the URL of a PDF that is rendered before the inspector's deletion, and stored after it. */
  const storePdfAfterDeletion = async () => {
    const lockHolder = new Client(server.databaseUrl);
    await lockHolder.connect();
    try {
      await lockHolder.query("begin; lock table media in share mode");
      await requestPdf();
      await waitForRow(
        `select from pg_stat_activity
        where datname = current_database() and wait_event = 'relation' and query like 'insert into "media"%'`,
      );
      await deleteUser(server, team.inspector);
    } finally {
      await lockHolder.end();
    }
    return waitForPdfUrl(team.manager, report.id);
  };

  it("is due 20 minutes later", async () => {
    await deleteUser(server, team.inspector);

    expect(
      await queryDatabase(
        `select (extract(epoch from start_after - created_on) / 60)::int as "delayMinutes"
        from pgboss.job where ${IS_RECHECK_JOB}`,
        [team.inspector.id],
      ),
    ).toEqual([{ delayMinutes: 20 }]);
  });

  const runRecheckJob = async () => {
    const params = [team.inspector.id];
    await queryDatabase(
      `update pgboss.job set start_after = now() where ${IS_RECHECK_JOB}`,
      params,
    );
    await waitForRow(
      `select from pgboss.job where ${IS_RECHECK_JOB} and state = 'completed'`,
      params,
    );
  };

  it("replaces the name in a PDF that was being rendered during the deletion", async () => {
    const pdfUrl = await storePdfAfterDeletion();
    expect(await readPdfText(pdfUrl)).toContain("Ivan Inspector");

    await runRecheckJob();

    const text = await readPdfText(pdfUrl);
    expect(text).toContain("Former member");
    expect(text).not.toContain("Ivan");
  });

  it("gives the membership a new version afterwards, which outdates phones' copies", async () => {
    const getVersion = async () =>
      (await pullRecords(team.manager, team.project.id)).memberships.find(
        ({ userId }) => userId === team.inspector.id,
      ).version;
    await storePdfAfterDeletion();
    const earlierVersion = await getVersion();

    await runRecheckJob();

    expect(await getVersion()).toBeGreaterThan(earlierVersion);
  });
});
