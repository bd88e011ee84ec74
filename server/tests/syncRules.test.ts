import { randomUUID } from "node:crypto";
import type { OperationInput } from "@chalkline/common/schemas/operations";
import type { Role } from "@chalkline/common/schemas/records/projects";
import { createLibraryItem } from "@chalkline/dev/testing/library";
import {
  applyOperations,
  buildNoteCreate,
  buildPhotoSave,
  createNote,
  pullRecords,
} from "@chalkline/dev/testing/notes";
import {
  buildNoteUpdate,
  buildStatusChange,
  pushForOutcomes,
} from "@chalkline/dev/testing/operations";
import {
  addMember,
  createStage,
  createTeam,
  type TestTeam,
} from "@chalkline/dev/testing/projects";
import {
  startTestServer,
  type TestServer,
} from "@chalkline/dev/testing/server";
import type { TestUser } from "@chalkline/dev/testing/serverControl";

let server: TestServer;
let team: TestTeam;
let projectId: string;
let author: TestUser;
let libraryItemId: string;

beforeAll(async () => {
  server = await startTestServer();
  team = await createTeam(server);
  projectId = team.project.id;
  author = await server.signIn();
  await addMember(team.manager, projectId, author, "inspector");
  libraryItemId = (await createLibraryItem(team.manager, projectId)).id;
});
afterAll(() => server.stop());

const buildLinkSave = (noteId: string, fields = {}) => ({
  type: "link.save" as const,
  payload: { id: randomUUID(), noteId, libraryItemId, ...fields },
});

const pushAsAuthor = (...inputs: OperationInput[]) =>
  pushForOutcomes(author, projectId, inputs);

describe("the roles table", () => {
  const ACTORS = ["manager", "author", "inspector", "responsible"] as const;
  const EDITORS = ["manager", "author"];

  /** Creates a note of `author` with a finding photo, a link, and a repair photo by its assignee. */
  const createTarget = async (assignee: TestUser, transitionCount: number) => {
    const { id: noteId } = await createNote(author, projectId, {
      assigneeId: assignee.id,
    });
    const finding = buildPhotoSave(noteId);
    const authorRepair = buildPhotoSave(noteId, { kind: "repair" });
    const repair = buildPhotoSave(noteId, { kind: "repair" });
    const link = buildLinkSave(noteId);
    const transitions = [
      buildStatusChange(noteId, "open", "in_progress"),
      buildStatusChange(noteId, "in_progress", "resolved"),
    ];
    await applyOperations(author, projectId, [finding, authorRepair, link]);
    await applyOperations(assignee, projectId, [
      repair,
      ...transitions.slice(0, transitionCount),
    ]);
    return {
      noteId,
      findingId: finding.payload.id,
      repairId: repair.payload.id,
      authorRepairId: authorRepair.payload.id,
      linkId: link.payload.id,
    };
  };

  type Row = [
    action: string,
    permitted: "editors" | "assignee" | "both",
    build: (target: Awaited<ReturnType<typeof createTarget>>) => OperationInput,
    transitionCount?: number,
  ];
  const ROWS: Row[] = [
    [
      "edit a note",
      "editors",
      ({ noteId }) => buildNoteUpdate(noteId, { title: "New" }),
    ],
    [
      "void a note",
      "editors",
      ({ noteId }) => buildNoteUpdate(noteId, { isVoided: true }),
    ],
    ["add a photo", "editors", ({ noteId }) => buildPhotoSave(noteId)],
    [
      "caption a photo",
      "editors",
      ({ noteId, findingId }) =>
        buildPhotoSave(noteId, {
          id: findingId,
          kind: "repair",
          caption: "New",
        }),
    ],
    [
      "delete a photo",
      "editors",
      ({ findingId: id }) => ({ type: "photo.delete", payload: { id } }),
    ],
    [
      "delete the author's repair photo",
      "editors",
      ({ authorRepairId: id }) => ({ type: "photo.delete", payload: { id } }),
    ],
    ["add a link", "editors", ({ noteId }) => buildLinkSave(noteId)],
    [
      "delete a link",
      "editors",
      ({ linkId: id }) => ({ type: "link.delete", payload: { id } }),
    ],
    [
      "add a repair photo",
      "both",
      ({ noteId }) => buildPhotoSave(noteId, { kind: "repair" }),
    ],
    [
      "delete the assignee's repair photo",
      "both",
      ({ repairId: id }) => ({ type: "photo.delete", payload: { id } }),
    ],
    [
      "start",
      "assignee",
      ({ noteId }) => buildStatusChange(noteId, "open", "in_progress"),
    ],
    [
      "resolve",
      "assignee",
      ({ noteId }) => buildStatusChange(noteId, "in_progress", "resolved"),
      1,
    ],
    [
      "close",
      "editors",
      ({ noteId }) => buildStatusChange(noteId, "resolved", "closed"),
      2,
    ],
    [
      "reopen",
      "editors",
      ({ noteId }) => buildStatusChange(noteId, "resolved", "open"),
      2,
    ],
  ];

  describe.each(
    ROWS.map(([action, permitted, build, transitionCount = 0]) => ({
      action,
      permitted,
      build,
      transitionCount,
    })),
  )("$action", ({ permitted, build, transitionCount }) => {
    const cells = ACTORS.flatMap((actor) =>
      [true, false].map((isAssignee) => ({
        actor,
        isAssignee,
        isPermitted:
          (isAssignee && permitted !== "editors") ||
          (EDITORS.includes(actor) && permitted !== "assignee"),
      })),
    );

    it.each(cells)(
      "$actor, isAssignee $isAssignee: isPermitted $isPermitted",
      async ({ actor, isAssignee, isPermitted }) => {
        const user = actor === "author" ? author : team[actor];
        const otherUser =
          actor === "responsible" ? team.inspector : team.responsible;
        const target = await createTarget(
          isAssignee ? user : otherUser,
          transitionCount,
        );

        const [outcome] = await pushForOutcomes(user, projectId, [
          build(target),
        ]);

        expect(outcome).toMatch(isPermitted ? /^applied$/ : /forbidden$/);
      },
    );
  });

  it.each<[Role, string]>([
    ["manager", "applied"],
    ["inspector", "applied"],
    ["responsible", "forbidden"],
  ])("create a note as %s: %s", async (role, outcome) => {
    expect(
      await pushForOutcomes(team[role], projectId, [buildNoteCreate()]),
    ).toEqual([outcome]);
  });

  it.each<Role>(["manager", "inspector", "responsible"])(
    "read another member's note as %s",
    async (role) => {
      const note = await createNote(author, projectId);
      expect((await pullRecords(team[role], projectId)).notes).toContainEqual(
        note,
      );
    },
  );
});

describe("operation rules", () => {
  it("rejects a transition that skips a status", async () => {
    const { id } = await createNote(author, projectId, {
      assigneeId: author.id,
    });
    expect(
      await pushAsAuthor(
        buildStatusChange(id, "open", "resolved"),
        buildStatusChange(id, "in_progress", "resolved"),
      ),
    ).toEqual(["transition_forbidden", "status_changed"]);
  });

  it("rejects a transition of a voided note", async () => {
    const { id } = await createNote(author, projectId, {
      assigneeId: author.id,
    });
    expect(
      await pushAsAuthor(
        buildNoteUpdate(id, { isVoided: true }),
        buildStatusChange(id, "open", "in_progress"),
      ),
    ).toEqual(["applied", "note_voided"]);
  });

  it("rejects the eleventh photo", async () => {
    const { id } = await createNote(author, projectId);
    const outcomes = await pushAsAuthor(
      ...Array.from({ length: 11 }, () => buildPhotoSave(id)),
    );
    expect(outcomes.slice(9)).toEqual(["applied", "too_many_photos"]);
  });

  it("saves a note without its deleted stage and removed assignee", async () => {
    const { project, manager, responsible, removeMember } =
      await createTeam(server);
    const stage = await createStage(manager, project.id, { name: "Roof" });
    await manager.http.delete(`/projects/${project.id}/stages/${stage.id}`);
    await removeMember("responsible");

    const note = await createNote(manager, project.id, {
      stageId: stage.id,
      assigneeId: responsible.id,
    });

    expect(note).toMatchObject({ stageId: null, assigneeId: null });
  });

  it("rejects ids of another project", async () => {
    const { project, manager } = await createTeam(server);
    const stage = await createStage(manager, project.id, { name: "Roof" });
    const item = await createLibraryItem(manager, project.id);
    const foreignNote = await createNote(manager, project.id);
    const ownNote = await createNote(author, projectId);

    expect(
      await pushAsAuthor(
        buildNoteCreate({ stageId: stage.id }),
        buildNoteCreate({ assigneeId: manager.id }),
        buildLinkSave(ownNote.id, { libraryItemId: item.id }),
        buildNoteCreate({ id: foreignNote.id }),
        buildNoteUpdate(foreignNote.id, { title: "New" }),
        buildPhotoSave(foreignNote.id),
      ),
    ).toEqual([
      "invalid_reference",
      "invalid_reference",
      "invalid_reference",
      "id_in_use",
      "not_found",
      "not_found",
    ]);
  });

  it("stores pasted text without NUL and unpaired surrogates", async () => {
    const { body } = await createNote(author, projectId, {
      body: "Ø12\0 裂缝 🚧\r\n\ud83d",
    });
    expect(body).toBe("Ø12 裂缝 🚧\n\uFFFD");
  });

  it("keeps a deleted photo's link as a link of the note", async () => {
    const { id } = await createNote(author, projectId);
    const photo = buildPhotoSave(id);
    const photoId = photo.payload.id;
    await applyOperations(author, projectId, [
      photo,
      buildLinkSave(id, { photoId }),
    ]);

    const { noteLinks } = await applyOperations(author, projectId, [
      { type: "photo.delete", payload: { id: photoId } },
    ]);

    expect(noteLinks).toMatchObject([{ photoId: null, deletedAt: null }]);
  });
});
