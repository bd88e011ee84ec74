import { createLibraryItem } from "@chalkline/dev/testing/library";
import { pullRecords } from "@chalkline/dev/testing/notes";
import { createStage, createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, launchApp, pressControl } from "./support/app";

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

const openLibrary = async (role) => {
  const phone = await launchApp(server, team[role], team.project.id);
  await pressControl("Library");
  return phone;
};

const saveItem = async () => {
  await pressControl("Save");
  await screen.findByText("Saved to the library");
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

  it.each([
    ["roof", ["Done"], ["Roof"]],
    ["Walls, roof", ["Done"], ["Walls", "Roof"]],
    ["ro", ["Roof", "Done"], ["Roof"]],
  ])(
    "turns the typed text %j and presses of %j into the tags %j",
    async (text, labels, expectedTags) => {
      await createStage(team.manager, team.project.id, { name: "Roof" });
      await openLibrary("manager");
      await pressControl("New item");
      await fillField("Title", "Curing");
      await pressControl("WBS tags");

      await fillField("Find a stage or type a tag", text);
      for (const label of labels) await pressControl(label);
      await saveItem();

      expect(await pullItems()).toMatchObject([{ stageTags: expectedTags }]);
    },
  );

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

  it("closes the editor without a question once the changes are discarded", async () => {
    const { id } = await createItem();
    await openLibrary("manager");
    await pressControl("Concrete cover");
    await pressControl("Edit");
    await fillField("Text", "Use 50 mm spacers.");
    await createItem({ id, title: "Cover to bars" });
    await pressControl("Discard my changes");

    await pressControl("Back");

    await waitFor(() => expect(screen.queryByText("Edit item")).toBeNull());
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
