import { randomBytes } from "node:crypto";
import { MAX_ATTACHMENT_BYTES } from "@chalkline/common/schemas/limits";
import {
  createLibraryItem,
  uploadAttachment,
} from "@chalkline/dev/testing/library";
import { pullRecords } from "@chalkline/dev/testing/notes";
import { createStage, createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, launchApp, pressControl, restartApp } from "./support/app";

let server;
let team;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  team = await createTeam(server);
});
afterAll(() => server.stop());

const createItem = (fields) =>
  createLibraryItem(team.manager, team.project.id, fields);
const pullItems = async () =>
  (await pullRecords(team.manager, team.project.id)).libraryItems;

const createItemWithFile = async (fileName, bytes, fields) =>
  createItem({
    ...fields,
    fileUrl: await uploadAttachment(team.manager, team.project.id, {
      fileName,
      bytes,
      mimeType: "application/pdf",
    }),
  });

const openLibrary = async (role) => {
  const phone = await launchApp(server, team[role], team.project.id);
  await pressControl("Library");
  return phone;
};

const saveItem = async () => {
  await pressControl("Save");
  await screen.findByText("Saved to the library");
};

const openAttachment = async ({ documents }, fileName) => {
  await pressControl(fileName);
  await waitFor(() => expect(documents.openedFiles).toHaveLength(1));
  return documents.openedFiles.pop();
};

describe("browsing", () => {
  beforeEach(async () => {
    await createItem({
      title: "Concrete cover",
      scope: "organization",
      stageTags: ["Foundations"],
    });
    await createItem({ title: "Membranes", stageTags: ["Roof"] });
    await createItem({
      kind: "template",
      title: "Stepped crack",
      body: "It follows the masonry joints.",
    });
  });

  it("searches offline, moves to the tab with results and highlights the match", async () => {
    const { device } = await openLibrary("inspector");
    await screen.findByLabelText("Standards, 2");
    device.setOnline(false);

    await fillField("Search the library", "masonary");

    expect(await screen.findByTestId("match")).toHaveTextContent("masonry");
    expect(screen.getByLabelText("Note templates, 1")).toBeSelected();
    expect(screen.getByLabelText("Standards, 0")).toBeOnTheScreen();
  });

  it.each([
    [["Whole company"], /Concrete cover/],
    [["WBS tag", "Roof"], /Membranes/],
  ])("filters by %j", async (labels, expectedTitle) => {
    await openLibrary("inspector");

    for (const label of labels) await pressControl(label);

    await waitFor(() =>
      expect(screen.getByTestId("library-item")).toHaveTextContent(
        expectedTitle,
      ),
    );
  });

  it("shows an inspector no editing controls", async () => {
    const editingLabels = /^(New item|Edit|More actions)$/;
    await openLibrary("inspector");
    await screen.findByText("Membranes");
    expect(screen.queryAllByLabelText(editingLabels)).toEqual([]);

    await pressControl("Membranes");

    await screen.findByText("Notes that cite it");
    expect(screen.queryAllByLabelText(editingLabels)).toEqual([]);
  });
});

describe("managing", () => {
  const openItemAction = async (label) => {
    await openLibrary("manager");
    await pressControl("Concrete cover");
    await pressControl("More actions");
    await pressControl(label);
  };

  it("offers the starter templates in an empty library", async () => {
    await openLibrary("manager");

    await pressControl("Add starter templates");

    expect(await screen.findByLabelText("Note templates, 20")).toBeSelected();
  });

  it("adds an item with a stage's name and a typed tag", async () => {
    await createStage(team.manager, team.project.id, { name: "Foundations" });
    await openLibrary("manager");
    await pressControl("New item");
    await fillField("Title", "Curing");
    await fillField("Code", "QP-04");
    await pressControl("WBS tags");
    await pressControl("Foundations");
    await fillField("Find a stage or type a tag", "Slab");
    await pressControl("Done");

    await saveItem();

    expect(await pullItems()).toMatchObject([
      {
        kind: "standard",
        title: "Curing",
        code: "QP-04",
        stageTags: ["Foundations", "Slab"],
      },
    ]);
  });

  it("keeps what was typed while offline, and saves it after reconnecting", async () => {
    const { device } = await openLibrary("manager");
    await pressControl("New item");
    await fillField("Title", "Curing");
    device.setOnline(false);
    await screen.findByText(/Library changes need a connection/);
    device.setOnline(true);

    await saveItem();

    expect(await pullItems()).toMatchObject([{ title: "Curing" }]);
  });

  it("saves one item when the response to the first attempt is lost", async () => {
    const { device } = await openLibrary("manager");
    device.link.setFaults([
      { mode: "dropResponse", route: "PUT /projects", count: 1 },
    ]);
    await pressControl("New item");
    await fillField("Title", "Curing ");
    await pressControl("Save");
    await screen.findByText(/Can't reach the server/);

    await saveItem();

    expect(await pullItems()).toHaveLength(1);
  });

  it("reports a newer version, and keeps both people's changes", async () => {
    const { id } = await createItem();
    await openLibrary("manager");
    await pressControl("Concrete cover");
    await pressControl("Edit");
    await fillField("Text", "Use 50 mm spacers.");

    await createItem({ id, title: "Cover to bars" });
    await screen.findByText(/newer version.*They changed: Title\./);
    await pressControl("Keep my changes");
    await saveItem();

    expect(await pullItems()).toMatchObject([
      { title: "Cover to bars", body: "Use 50 mm spacers." },
    ]);
  });

  it("duplicates a company-wide item into the project", async () => {
    await createItem({ scope: "organization", body: "Keep wet" });
    await openItemAction("Duplicate");

    await saveItem();

    expect(await pullItems()).toContainEqual(
      expect.objectContaining({
        title: "Concrete cover (copy)",
        body: "Keep wet",
        projectId: team.project.id,
      }),
    );
  });

  it("shares an item with the whole company", async () => {
    await createItem();
    await openItemAction("Share with the whole company");

    await pressControl("Share");

    await screen.findByText("Shared with the whole company");
    expect(await pullItems()).toMatchObject([{ projectId: null }]);
  });

  it("restores a deleted item", async () => {
    await createItem();
    await openItemAction("Delete");
    await pressControl("Delete");
    await screen.findByText("The library is empty");

    await pressControl("More actions");
    await pressControl("Deleted items");
    await pressControl("Restore");

    await screen.findByText("No deleted items");
    expect(await pullItems()).toMatchObject([{ deletedAt: null }]);
  });
});

describe("attachments", () => {
  const bytes = randomBytes(300 * 1024);

  const attachFile = async (file) => {
    const { device } = await openLibrary("manager");
    device.documents.queuedPicks.push({
      name: "Fundação.pdf",
      mimeType: "application/pdf",
      ...file,
    });
    await pressControl("New item");
    await fillField("Title", "Footings");
    await pressControl("Attach a file");
    return device;
  };

  it("uploads a picked file under its own name", async () => {
    await attachFile({ bytes });
    await screen.findByText("Fundação.pdf");

    await saveItem();

    expect(await pullItems()).toMatchObject([
      { file: { name: "Fundação.pdf", byteCount: bytes.length } },
    ]);
    expect(
      await screen.findByText("300 kB · Available offline"),
    ).toBeOnTheScreen();
  });

  it("refuses a file over 50 MB, and names the limit", async () => {
    await attachFile({ bytes: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1) });

    expect(
      await screen.findByText(
        "This file is too large. An attachment can be up to 50 MB.",
      ),
    ).toBeOnTheScreen();
  });

  it("opens a file with a very long accented name, offline after a restart", async () => {
    const fileName = `${"Especificação ".repeat(30)}final.pdf`;
    await createItemWithFile(fileName, bytes);
    const phone = await openLibrary("responsible");
    await pressControl("Concrete cover");
    await openAttachment(phone.device, /^Especificação/);

    phone.device.setOnline(false);
    await restartApp(phone);
    await pressControl("Library");
    await pressControl("Concrete cover");
    const file = await openAttachment(phone.device, /^Especificação/);

    expect(file.name).toMatch(/^Especificação .*\.pdf$/);
    expect(bytes.equals(file.bytes)).toBe(true);
  });

  it("opens the new file after an attachment is replaced", async () => {
    const { id } = await createItemWithFile(
      "plan.pdf",
      Buffer.from("revision A"),
    );
    const { device } = await openLibrary("inspector");
    await pressControl("Concrete cover");
    await openAttachment(device, "plan.pdf");
    await screen.findByText(/Available offline/);

    await createItemWithFile("plan.pdf", Buffer.from("revision B"), { id });
    await screen.findByText(/Tap to download/);

    expect(String((await openAttachment(device, "plan.pdf")).bytes)).toBe(
      "revision B",
    );
  });

  describe("Download all for offline", () => {
    let device;
    beforeEach(async () => {
      await createItemWithFile("a.pdf", bytes, { title: "Footings" });
      await createItemWithFile("b.pdf", bytes, { title: "Walls" });
      ({ device } = await openLibrary("inspector"));
      await pressControl("Download all for offline");
      await screen.findByText(
        "2 attachments (600 kB) aren't on this phone yet.",
      );
    });

    it("shows the size first, and then makes the files available offline", async () => {
      expect(device.link.requestLog.join()).not.toContain("/media");

      await pressControl("Download 600 kB");
      await pressControl("Done");
      device.setOnline(false);
      await pressControl("Walls");

      expect(bytes.equals((await openAttachment(device, "b.pdf")).bytes)).toBe(
        true,
      );
    });

    it("goes on after a failure, and offers the missing file again", async () => {
      device.link.setFaults([
        { mode: "status", route: "GET /media", count: 1 },
      ]);

      await pressControl("Download 600 kB");

      expect(
        await screen.findByText(/Some attachments couldn't be downloaded/),
      ).toBeOnTheScreen();
      expect(await screen.findByText("Download 300 kB")).toBeOnTheScreen();
    });

    it("does not keep a Wi-Fi login page as an attachment", async () => {
      device.link.setFaults([
        { mode: "loginPage", route: "GET /media", count: 1 },
      ]);

      await pressControl("Download 600 kB");

      expect(await screen.findByText("Download 300 kB")).toBeOnTheScreen();
    });
  });
});
