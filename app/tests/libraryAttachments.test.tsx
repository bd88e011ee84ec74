import { randomBytes } from "node:crypto";
import { MAX_ATTACHMENT_BYTES } from "@chalkline/common/schemas/limits";
import {
  createLibraryItem,
  uploadAttachment,
} from "@chalkline/dev/testing/library";
import { pullRecords } from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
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
    await screen.findByText("2 attachments (600 kB) aren't on this phone yet.");
  });

  const countMediaRequests = () =>
    device.link.requestLog.filter((line) => line.startsWith("GET /media"))
      .length;

  /** Resolves once `skipCount` files are downloaded and the next request gets no response. */
  const startStalledDownload = async ({ skipCount }) => {
    device.link.setFaults([
      {
        mode: "delay",
        delayMs: 3_600_000,
        route: "GET /media",
        skipCount,
        count: 1,
      },
    ]);
    await pressControl("Download 600 kB");
    await waitFor(() => expect(countMediaRequests()).toBe(skipCount + 1));
  };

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
    device.link.setFaults([{ mode: "status", route: "GET /media", count: 1 }]);

    await pressControl("Download 600 kB");

    expect(
      await screen.findByText(/Some attachments couldn't be downloaded/),
    ).toBeOnTheScreen();
    expect(await screen.findByText("Download 300 kB")).toBeOnTheScreen();
  });

  it("aborts the running download on Stop, and keeps the finished one", async () => {
    await startStalledDownload({ skipCount: 1 });

    await pressControl("Stop");

    expect(await screen.findByText("Download 300 kB")).toBeOnTheScreen();
    expect(screen.queryByText(/couldn't be downloaded/)).toBeNull();
  });

  it("requests no further file after Stop", async () => {
    await startStalledDownload({ skipCount: 0 });

    await pressControl("Stop");

    await screen.findByText("Download 600 kB");
    expect(countMediaRequests()).toBe(1);
  });

  it("downloads the remaining file when started again after Stop", async () => {
    await startStalledDownload({ skipCount: 1 });
    await pressControl("Stop");

    await pressControl("Download 300 kB");

    expect(
      await screen.findByText("The whole library is on this phone."),
    ).toBeOnTheScreen();
  });

  it("says that it needs a connection while offline", async () => {
    device.setOnline(false);

    expect(
      await screen.findByText("You're offline. Connect to download."),
    ).toBeOnTheScreen();
  });

  it("does not keep a Wi-Fi login page as an attachment", async () => {
    device.link.setFaults([
      { mode: "loginPage", route: "GET /media", count: 1 },
    ]);

    await pressControl("Download 600 kB");

    expect(await screen.findByText("Download 300 kB")).toBeOnTheScreen();
  });
});
