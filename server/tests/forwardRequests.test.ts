import { randomUUID } from "node:crypto";
import {
  downloadPdf,
  postForward,
  pullDispatches,
  waitForDispatches,
} from "@chalkline/dev/testing/forwards";
import {
  applyOperations,
  buildPhotoSave,
  createJpeg,
  createNote,
  uploadMedia,
} from "@chalkline/dev/testing/notes";
import { createTeam } from "@chalkline/dev/testing/projects";
import { registerTestDevice } from "@chalkline/dev/testing/push";
import { readPdf } from "@chalkline/dev/testing/readPdf";
import { startTestServer } from "@chalkline/dev/testing/server";
import { createEmailAddress } from "@chalkline/dev/testing/serverControl";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";
import { addMinutes } from "date-fns/addMinutes";

let server;
let team;
let note;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.setClock(new Date());
  team = await createTeam(server);
  note = await createNote(team.inspector, team.project.id, {
    severity: "urgent",
  });
});
afterAll(() => server.stop());

const forwardNote = (fields, sender = team.inspector) =>
  postForward(sender, note, {
    recipients: [{ email: "site@example.com" }],
    ...fields,
  });
const waitForOutcome = (isExpected) =>
  waitForDispatches(team.inspector, note, isExpected);
const applyOperation = (operation) =>
  applyOperations(team.inspector, note.projectId, [operation]);
const updateNote = (changes) =>
  applyOperation({
    type: "note.update",
    payload: { id: note.id, changes, updatedAt: new Date().toISOString() },
  });
const readSentPdf = async () => {
  const [{ pdfUrl }] = await waitForOutcome();
  return readPdf(await downloadPdf(team.responsible, pdfUrl));
};

describe("a request", () => {
  it("queues one dispatch per person and channel, and e-mail alone for an external address", async () => {
    const { id, email } = team.responsible;

    const { status, data } = await forwardNote({
      channels: ["chat", "email", "email"],
      recipients: [
        { userId: id },
        { email },
        { email: " Site@Example.com " },
        { email: "site@example.com" },
      ],
    });

    expect(status).toBe(202);
    expect(data.dispatches).toMatchObject([
      { channel: "chat", recipient: id, state: "queued", pdfUrl: null },
      { channel: "email", recipient: email },
      { channel: "email", recipient: "site@example.com" },
    ]);
  });

  it.each([
    [{ severity: "low" }, "not_forwardable"],
    [{ severity: "medium" }, "not_forwardable"],
    [{ isVoided: true }, "note_voided"],
  ])("returns 422 for a note with %j", async (changes, code) => {
    await updateNote(changes);

    expect(await forwardNote()).toMatchObject({ status: 422, data: { code } });
  });

  it("returns 422 for a retry once the note is voided", async () => {
    const [{ id }] = (await forwardNote()).data.dispatches;
    await updateNote({ isVoided: true });

    expect(
      await team.inspector.http.post(`/dispatches/${id}/retry`),
    ).toMatchObject({ status: 422, data: { code: "note_voided" } });
  });

  it("returns 403 for the responsible role", async () => {
    expect((await forwardNote({}, team.responsible)).status).toBe(403);
  });

  it("returns 403 when a non-member retries or skips photos", async () => {
    const [{ id, forwardId }] = (await forwardNote()).data.dispatches;
    const { http } = await server.signIn();

    expect((await http.post(`/dispatches/${id}/retry`)).status).toBe(403);
    expect((await http.post(`/forwards/${forwardId}/skip-photos`)).status).toBe(
      403,
    );
  });

  it("returns 422 for a user outside the project", async () => {
    const { id: userId } = await server.signIn();

    expect(await forwardNote({ recipients: [{ userId }] })).toMatchObject({
      status: 422,
      data: { code: "invalid_reference" },
    });
  });

  it("returns 422 for an external address by chat alone", async () => {
    expect(await forwardNote({ channels: ["chat"] })).toMatchObject({
      status: 422,
      data: { code: "external_needs_email" },
    });
  });

  it("returns 409 for the id of another sender's forward", async () => {
    const id = randomUUID();
    await forwardNote({ id });

    expect((await forwardNote({ id }, team.manager)).status).toBe(409);
  });

  it("fails only the dispatches of a member who was removed meanwhile", async () => {
    await team.removeMember("responsible");

    await forwardNote({
      recipients: [
        { userId: team.responsible.id },
        { userId: team.manager.id },
      ],
    });

    const reasons = (await waitForOutcome()).map(
      ({ recipient, failureReason }) => [recipient, failureReason],
    );
    expect(Object.fromEntries(reasons)).toEqual({
      [team.responsible.email]: "recipient_removed",
      [team.manager.email]: null,
    });
  });

  it("keeps the sent PDF as it was when the note is edited", async () => {
    await forwardNote();
    await waitForOutcome();

    await updateNote({ title: "Repaired" });

    expect((await readSentPdf()).text).toContain("Crack in beam");
  });
});

describe("a chat forward", () => {
  const forwardByChat = () =>
    forwardNote({
      channels: ["chat"],
      message: "Today, please",
      recipients: [
        { userId: team.responsible.id },
        { userId: team.manager.id },
      ],
    });

  it("posts one message with the PDF for all its recipients", async () => {
    await forwardByChat();
    const [{ pdfUrl }] = await waitForOutcome();

    const { data } = await team.responsible.http.get(
      `/chats/${note.id}/messages`,
    );

    expect(data.messages).toMatchObject([
      { authorId: team.inspector.id, text: "Today, please", pdfUrl },
    ]);
  });

  it("notifies a chosen member", async () => {
    const device = await registerTestDevice(team.responsible);

    await forwardByChat();

    const push = await waitUntil(async () => (await device.getPushes())[0]);
    expect(push.body).toContain("Ivan Inspector forwarded this note");
  });
});

describe("photos that are not uploaded", () => {
  const savePhoto = async () =>
    (await applyOperation(buildPhotoSave(note.id))).notePhotos[0].id;
  const uploadPhoto = async (id) =>
    uploadMedia(
      team.inspector,
      { id, projectId: note.projectId, kind: "photo" },
      { bytes: await createJpeg() },
    );
  const skipPhotos = ({ forwardId }) =>
    team.inspector.http.post(`/forwards/${forwardId}/skip-photos`);
  const expireForward = async () => {
    await forwardNote();
    await server.setClock(addMinutes(new Date(), 11));
    return (await waitForOutcome())[0];
  };

  it("are counted down, and the PDF then has them all", async () => {
    const photoIds = [await savePhoto(), await savePhoto()];
    expect((await forwardNote()).data.dispatches).toMatchObject([
      { awaitedPhotoCount: 2 },
    ]);

    await uploadPhoto(photoIds[0]);
    await waitForOutcome(({ awaitedPhotoCount }) => awaitedPhotoCount === 1);
    await uploadPhoto(photoIds[1]);

    expect((await readSentPdf()).imageCount).toBe(2);
  });

  it("are not awaited once deleted, or when added after the request", async () => {
    const id = await savePhoto();
    await forwardNote();

    await savePhoto();
    await applyOperation({ type: "photo.delete", payload: { id } });

    expect(await waitForOutcome()).toMatchObject([{ state: "sent" }]);
  });

  it("are left out on request, in one e-mail however often that is sent", async () => {
    const email = createEmailAddress();
    await savePhoto();
    const [dispatch] = (await forwardNote({ recipients: [{ email }] })).data
      .dispatches;

    await Promise.all([skipPhotos(dispatch), skipPhotos(dispatch)]);

    expect((await readSentPdf()).imageCount).toBe(0);
    expect(await server.getEmails(email)).toHaveLength(1);
  });

  it("fail the dispatch after 10 minutes", async () => {
    await savePhoto();

    expect(await expireForward()).toMatchObject({
      state: "failed",
      failureReason: "photos_missing",
    });
  });

  it("can still be left out after that failure", async () => {
    await savePhoto();

    await skipPhotos(await expireForward());

    expect(await waitForOutcome()).toMatchObject([
      { state: "sent", failureReason: null },
    ]);
  });

  it("are sent by a retry once they have arrived", async () => {
    const photoId = await savePhoto();
    const { id } = await expireForward();
    await uploadPhoto(photoId);

    await team.inspector.http.post(`/dispatches/${id}/retry`);

    expect((await readSentPdf()).imageCount).toBe(1);
  });
});

describe("limits", () => {
  const createRecipients = (length) =>
    Array.from({ length }, () => ({ email: createEmailAddress() }));

  it("returns 400 for 21 recipients", async () => {
    const { status, data } = await forwardNote({
      recipients: createRecipients(21),
    });

    expect([status, data.message]).toEqual([
      400,
      expect.stringContaining("20"),
    ]);
  });

  it("returns 429 for a user's 501st e-mail of the day, and queues nothing", async () => {
    // The missing photo keeps the 500 e-mails from being sent.
    await applyOperation(buildPhotoSave(note.id));
    for (let index = 0; index < 25; index += 1)
      await forwardNote({ recipients: createRecipients(20) });

    expect(await forwardNote()).toMatchObject({
      status: 429,
      data: { code: "email_limit_reached" },
    });
    expect(await pullDispatches(team.inspector, note)).toHaveLength(500);
  });
});
