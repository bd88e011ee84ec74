import { addPhoto, createNote } from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
import { readPdf } from "@chalkline/dev/testing/readPdf";
import {
  createReportSite,
  createTestReport,
  getReport,
} from "@chalkline/dev/testing/reports";
import { startTestServer } from "@chalkline/dev/testing/server";
import { screen, waitFor, within } from "@testing-library/react-native";
import { fillField, launchApp, pressControl } from "./support/app";

const PDF_TIMEOUT_MS = 60_000;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const launchAsInspector = ({ inspector, project }) =>
  launchApp(server, inspector, project.id);

const listReports = async ({ manager, project }) =>
  (await manager.http.get(`/projects/${project.id}/reports`)).data.reports;

/** Waits for the app to hand the system a file, and takes it from `files`. */
const takePdf = async (files) => {
  await waitFor(() => expect(files).toHaveLength(1), {
    timeout: PDF_TIMEOUT_MS,
  });
  const { name, bytes } = files.pop();
  return { name, ...(await readPdf(bytes)) };
};

const disconnectPhone = async (phone) => {
  phone.device.setOnline(false);
  await waitFor(() =>
    expect(phone.client.store.getState().isOnline).toBe(false),
  );
};

describe("Report preview", () => {
  it("groups the notes by stage in WBS order, with No stage last", async () => {
    await launchAsInspector(await createReportSite(server));

    await pressControl("Report from filter");

    const list = within(await screen.findByTestId("report-preview"));
    expect(
      list.getAllByRole("heading").map(({ children }) => children[0]),
    ).toEqual([
      "1 Foundations",
      "1 Foundations › 1.1 Piles",
      "2 Roof",
      "No stage",
    ]);
  });

  it("acceptance check 9: shares a numbered PDF of the filtered notes", async () => {
    const phone = await launchAsInspector(await createReportSite(server));
    await pressControl("Filters");
    await pressControl(/^Stage/);
    await pressControl("1 Foundations");
    await pressControl("Done");
    await pressControl("Show 3 notes");

    await pressControl("Report from filter");
    await pressControl("Share PDF");

    const { name, text } = await takePdf(phone.device.documents.sharedFiles);
    expect(name).toBe("Report 1 - Block A.pdf");
    expect(new Set(text.match(/#\d/g))).toEqual(new Set(["#3", "#4", "#5"]));
  });

  it("field case 23: an offline report holds every photo on the phone", async () => {
    const site = await createReportSite(server);
    const cachedPhoto = await addPhoto(site.manager, site.notes.pile);
    const phone = await launchAsInspector(site);
    await phone.session.photoCache.fetchPhoto(cachedPhoto, "print");
    await disconnectPhone(phone);
    await pressControl("New note");
    await pressControl("Camera");
    await screen.findByLabelText("Photo 1");
    await fillField("Title", "Recorded offline");
    await pressControl("Save");

    await pressControl("Report from filter");
    await pressControl("Share PDF");

    const { text, imageCount } = await takePdf(
      phone.device.documents.sharedFiles,
    );
    expect(text).toContain("Recorded offline");
    expect(imageCount).toBe(2);
  });

  it("warns of a photo that cannot be fetched, and prints a placeholder", async () => {
    const site = await createReportSite(server);
    await addPhoto(site.manager, site.notes.pile);
    const phone = await launchAsInspector(site);
    await disconnectPhone(phone);
    await pressControl("Report from filter");

    await pressControl("Share PDF");
    await screen.findByText("1 photo isn't available");
    await pressControl("Generate anyway");

    expect((await takePdf(phone.device.documents.sharedFiles)).text).toContain(
      "Photo not available",
    );
  });

  it("has the server render more than 100 photos, and shows progress", async () => {
    const team = await createTeam(server);
    for (const photoCount of [...Array(10).fill(10), 1]) {
      const note = await createNote(team.manager, team.project.id);
      await Promise.all(
        Array.from({ length: photoCount }, () => addPhoto(team.manager, note)),
      );
    }
    const phone = await launchAsInspector(team);
    const printToPdf = jest.spyOn(phone.device, "printToPdf");
    await pressControl("Report from filter");

    await pressControl("Share PDF");

    await screen.findByText("The server is generating the PDF…");
    expect((await takePdf(phone.device.documents.sharedFiles)).imageCount).toBe(
      101,
    );
    expect(printToPdf).not.toHaveBeenCalled();
  });

  it("queues Send to web editing while offline, and sends it on reconnecting", async () => {
    const site = await createReportSite(server);
    const phone = await launchAsInspector(site);
    await disconnectPhone(phone);
    await pressControl("Report from filter");
    await pressControl("Send to web editing");
    await screen.findByText("Will send when online");

    phone.device.setOnline(true);

    await screen.findByText("Sent to web editing");
    const [{ id }] = await listReports(site);
    expect(await getReport(site.manager, id)).toMatchObject({
      webEditable: true,
      noteIds: Object.values(site.notes).map((note) => note.id),
    });
  });

  it("stores one report when the same notes are shared and then sent", async () => {
    const site = await createReportSite(server);
    const phone = await launchAsInspector(site);
    await pressControl("Report from filter");
    await pressControl("Share PDF");
    await takePdf(phone.device.documents.sharedFiles);

    await pressControl("Send to web editing");

    await screen.findByText("Sent to web editing");
    expect(await listReports(site)).toMatchObject([
      { reportNumber: 1, webEditable: true },
    ]);
  });

  it("is not offered to the responsible role", async () => {
    const { responsible, project } = await createTeam(server);

    await launchApp(server, responsible, project.id);

    await screen.findByLabelText("Filters");
    expect(screen.queryByLabelText("Report from filter")).toBeNull();
  });
});

describe("the reports list", () => {
  const openStoredReport = async () => {
    const site = await createReportSite(server);
    await createTestReport(site.manager, site.project.id, {
      noteIds: [site.notes.roof.id],
    });
    const phone = await launchAsInspector(site);
    await pressControl("Report from filter");
    await pressControl("Reports");
    await pressControl(/^Report 1 · .* · Marta Manager$/);
    return { phone, pdf: await takePdf(phone.device.documents.openedFiles) };
  };

  it("opens a report's PDF", async () => {
    const { pdf } = await openStoredReport();

    expect(pdf.text).toContain("Torn membrane");
  });

  it("opens the PDFs that are on the phone while offline", async () => {
    const { phone, pdf } = await openStoredReport();
    await disconnectPhone(phone);

    await pressControl("Report 1 - Block A.pdf");

    expect(await takePdf(phone.device.documents.openedFiles)).toEqual(pdf);
  });

  it("keeps an offline report's PDF when another is generated", async () => {
    const phone = await launchAsInspector(await createReportSite(server));
    await disconnectPhone(phone);
    await pressControl("Report from filter");
    await pressControl("Share PDF");
    await takePdf(phone.device.documents.sharedFiles);
    phone.device.clockOffsetMs = 60_000;

    await pressControl("Share PDF");
    await takePdf(phone.device.documents.sharedFiles);

    await pressControl("Reports");
    expect(
      await screen.findAllByText(/^Report .* - Block A\.pdf$/),
    ).toHaveLength(2);
  });
});
