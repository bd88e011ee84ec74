import { createPhotoCache } from "@app/storage/photoCache";
import { createSqliteReplica } from "@app/storage/sqliteReplica";
import { TransientError } from "@chalkline/common/client/errors";
import type { NotePhoto } from "@chalkline/common/schemas/records/notes";
import { generateDataset } from "../bench/dataset";
import { loadDataset } from "../bench/loadDataset";
import {
  addPhoto,
  applyOperations,
  buildNoteCreate,
  createNote,
} from "../testing/notes";
import { buildNoteUpdate } from "../testing/operations";
import {
  getOutboxEntries,
  getPhoneNote,
  saveNewNote,
} from "../testing/phoneNotes";
import { addMember, createProject } from "../testing/projects";
import { waitUntil } from "../testing/waitUntil";
import {
  countRequests,
  image,
  phone,
  runOffline,
  server,
  team,
  waitForEmptyOutbox,
} from "./support/site";

const getRecords = () => phone.client.store.getState().records;

const connectSocket = async () => {
  phone.client.socket.connect();
  await waitUntil(phone.client.socket.isOpen);
  await phone.client.refresh();
};

describe("with the socket open", () => {
  beforeEach(connectSocket);

  it("applies the records of note:updated without a pull", async () => {
    const pullCount = countRequests("GET /sync");
    const note = await createNote(team.manager, team.project.id);

    expect(await waitUntil(() => getPhoneNote(phone, note.id))).toEqual(note);
    expect(countRequests("GET /sync")).toBe(pullCount);
  });

  it("pulls when note:updated has no records", async () => {
    await applyOperations(
      team.manager,
      team.project.id,
      Array.from({ length: 26 }, () => buildNoteCreate()),
    );
    await waitUntil(() => getRecords().getAll("notes").length > 0);

    expect(getRecords().getAll("notes")).toHaveLength(26);
  });

  it("pulls what it missed when it reconnects", async () => {
    const note = await runOffline(() =>
      createNote(team.manager, team.project.id),
    );

    expect(await waitUntil(() => getPhoneNote(phone, note.id))).toEqual(note);
  });

  it("closes the project as soon as the member is removed", async () => {
    await team.removeMember("inspector");
    await waitUntil(() => phone.client.store.getState().projects?.length === 0);

    expect(getRecords().getAll("memberships")).toEqual([]);
  });
});

describe("the replica", () => {
  it("keeps the higher version of a record", async () => {
    const note = await createNote(team.manager, team.project.id);
    await applyOperations(team.manager, team.project.id, [
      buildNoteUpdate(note.id, { title: "Newer" }),
    ]);
    await phone.client.refresh();
    await phone.client.storeRecords(team.project.id, { notes: [note] });

    expect(getPhoneNote(phone, note.id)?.title).toBe("Newer");
    expect(await phone.client.readRecords(team.project.id, ["notes"])).toEqual({
      notes: [getPhoneNote(phone, note.id)],
    });
  });

  it("keeps the identity of the notes that a change does not touch", async () => {
    const syncedNote = await createNote(team.manager, team.project.id);
    await phone.client.refresh();
    phone.device.link.setFaults([{ mode: "status", route: "POST /sync" }]);
    const noteIds = [syncedNote.id, await saveNewNote(phone)];
    const expectedNotes = noteIds.map((id) => getPhoneNote(phone, id));

    await createNote(team.manager, team.project.id);
    await phone.client.refresh();

    for (const [index, id] of noteIds.entries())
      expect(getPhoneNote(phone, id)).toBe(expectedNotes[index]);
  });

  it("requests a smaller page after a timeout", async () => {
    const { api } = phone.session;
    const { request } = api;
    jest
      .spyOn(api, "request")
      .mockImplementation((options) =>
        options.query?.limit === 5_000
          ? Promise.reject(new TransientError("timeout", ""))
          : request(options),
      );
    const note = await createNote(team.manager, team.project.id);

    expect(await phone.client.refresh()).toBe(false);
    expect(await waitUntil(() => getPhoneNote(phone, note.id))).toEqual(note);
  });
});

describe("losing access", () => {
  /** Leaves one synced and one pending note on the phone, each with a photo. */
  const fillPhone = async () => {
    await saveNewNote(phone, {}, [image]);
    await phone.client.syncNow();
    phone.device.setOnline(false);
    await saveNewNote(phone, { title: "Pending" }, [image]);
    const { database, photoCache } = phone.session;
    const photos = getRecords().getAll("notePhotos");
    const replica = createSqliteReplica(database);
    return async () => ({
      records: await replica.getRecords(team.project.id),
      cursor: await replica.getCursor(team.project.id),
      photoPaths: await Promise.all(
        photos.map((photo) => photoCache.findPhoto(photo, "original")),
      ),
    });
  };
  const CLEARED_STORAGE = {
    records: {},
    cursor: null,
    photoPaths: [null, expect.stringMatching(/^pending/)],
  };

  it("clears the replica and cached photos on a 401, and keeps pending photos", async () => {
    const readStorage = await fillPhone();
    await team.inspector.http.post("/auth/logout");
    phone.device.setOnline(true);
    await phone.client.syncNow();
    // Cached media is the last thing that the end of a session deletes.
    await waitUntil(async () =>
      (await readStorage()).photoPaths.includes(null),
    );

    expect(await readStorage()).toEqual(CLEARED_STORAGE);
  });

  it.each([
    { cause: "a 403", failingRoute: "GET /projects" },
    { cause: "its absence from the list", failingRoute: "GET /sync" },
  ])(
    "clears only the lost project on $cause, and keeps the outbox",
    async ({ failingRoute }) => {
      const otherProject = await createProject(team.manager);
      await addMember(
        team.manager,
        otherProject.id,
        team.inspector,
        "inspector",
      );
      const readStorage = await fillPhone();
      await phone.client.storeRecords(otherProject.id, {
        projects: [otherProject],
      });
      await team.removeMember("inspector");
      phone.device.link.setFaults([{ mode: "status", route: failingRoute }]);
      phone.device.setOnline(true);
      await phone.client.syncNow();

      expect(await readStorage()).toEqual(CLEARED_STORAGE);
      expect(
        (await phone.client.readRecords(otherProject.id)).projects,
      ).toEqual([otherProject]);
      expect(getOutboxEntries(phone)).toMatchObject([
        {
          title: "Pending",
          projectName: team.project.name,
          failure: { code: "not_a_member" },
        },
      ]);
    },
  );
});

describe("the photo cache", () => {
  it("field case 11: a project with 4,000 photos opens without downloads, which then run four at a time", async () => {
    const dataset = generateDataset("typical");
    const { responsible } = await loadDataset(server, dataset, 1);
    await phone.signIn(responsible, dataset.project.id);
    const photos = getRecords().getAll("notePhotos");
    expect([photos.length, countRequests("GET /media")]).toEqual([4_000, 0]);

    const { files } = phone.device;
    const { downloadFile } = files;
    const activeCounts: number[] = [];
    let activeCount = 0;
    files.downloadFile = (request) => {
      activeCounts.push(++activeCount);
      return downloadFile(request).finally(() => activeCount--);
    };
    await Promise.all(
      photos
        .slice(0, 20)
        .map((photo) =>
          phone.session.photoCache.fetchPhoto(photo, "thumbnail"),
        ),
    );

    expect(activeCounts).toHaveLength(20);
    expect(Math.max(...activeCounts)).toBeLessThanOrEqual(4);
  });

  describe("with room for two photos", () => {
    const createSmallCache = () =>
      createPhotoCache({
        ...phone.session,
        files: phone.device.files,
        maxBytes: image.length * 2,
      });
    const createRemotePhoto = async (): Promise<NotePhoto> =>
      addPhoto(
        team.manager,
        await createNote(team.manager, team.project.id),
        {},
        image,
      );

    it("evicts the least recently viewed one", async () => {
      const cache = createSmallCache();
      const first = await createRemotePhoto();
      const second = await createRemotePhoto();
      await cache.fetchPhoto(first, "original");
      await cache.fetchPhoto(second, "original");
      const third = await createRemotePhoto();
      await cache.fetchPhoto(first, "original");
      await cache.fetchPhoto(third, "original");

      const paths = await Promise.all(
        [first, second, third].map((photo) =>
          cache.findPhoto(photo, "original"),
        ),
      );
      expect(paths.map(Boolean)).toEqual([true, false, true]);
    });

    it("never evicts a pending upload", async () => {
      const cache = createSmallCache();
      phone.device.link.setFaults([{ mode: "status", route: "POST /media" }]);
      const noteId = await saveNewNote(phone, {}, [image, image, image]);
      const viewedPhotos = [
        ...getRecords().getByNote("notePhotos", noteId),
        ...(await Promise.all([1, 2, 3].map(createRemotePhoto))),
      ];
      for (const photo of viewedPhotos)
        await cache.fetchPhoto(photo, "original");

      phone.device.link.setFaults([]);
      await phone.client.syncNow();
      await waitForEmptyOutbox();

      expect(
        getRecords()
          .getByNote("notePhotos", noteId)
          .filter(({ remoteUrl }) => remoteUrl),
      ).toHaveLength(3);
    });
  });
});
