import { randomUUID } from "node:crypto";
import { startEchoMember } from "@chalkline/dev/demo/echoMember";
import { sendChatMessage, uploadPdf } from "@chalkline/dev/testing/chat";
import { requireSuccess } from "@chalkline/dev/testing/http";
import { createNote } from "@chalkline/dev/testing/notes";
import { createProject, createTeam } from "@chalkline/dev/testing/projects";
import { startTestServer } from "@chalkline/dev/testing/server";
import { openTestSocket } from "@chalkline/dev/testing/socket";
import { waitUntil } from "@chalkline/dev/testing/waitUntil";

let server, secondServer, team, chatId;
beforeAll(async () => {
  server = await startTestServer();
  secondServer = await startTestServer({ sharesDataWith: server });
});
afterAll(async () => {
  await secondServer.stop();
  await server.stop();
});
beforeEach(async () => {
  team = await createTeam(server);
  chatId = team.project.id;
});

const sendMessage = (fields = {}, user = team.inspector) =>
  sendChatMessage(server.url, user, {
    chatId,
    text: "Props are in",
    ...fields,
  });

const getPage = (after?, threadId = chatId) =>
  requireSuccess(
    team.manager.http.get(`/chats/${threadId}/messages`, { params: { after } }),
  );

const waitForMessages = (socket, count) =>
  waitUntil(
    () =>
      socket.getEvents("message:new").length >= count &&
      socket.getEvents("message:new"),
  );

const sendBurst = (socket, count) => {
  for (let index = 0; index < count; index++)
    socket.send("message:send", {
      id: randomUUID(),
      chatId,
      text: String(index),
    });
};

describe("sending", () => {
  it("acknowledges a message with its stored form", async () => {
    const id = randomUUID();

    expect(
      await sendMessage({ id, text: " Ø12 裂缝\r\n🚧\0 " }, team.responsible),
    ).toMatchObject({
      id,
      chatId,
      sequence: 1,
      authorId: team.responsible.id,
      text: "Ø12 裂缝\n🚧",
      pdfUrl: null,
      createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
    });
  });

  it("delivers messages in order to a member on another server", async () => {
    const receiver = await openTestSocket(secondServer.url, team.responsible);

    sendBurst(await openTestSocket(server.url, team.inspector), 20);

    const messages = await waitForMessages(receiver, 20);
    expect(messages.map(({ text }) => Number(text))).toEqual([
      ...Array(20).keys(),
    ]);
  });

  it("stores a repeated message once, and acknowledges it again", async () => {
    const message = await sendMessage();

    expect(await sendMessage({ id: message.id })).toEqual(message);
    expect((await getPage()).messages).toEqual([message]);
  });

  it("carries a PDF with its name, and needs no text then", async () => {
    const pdfUrl = await uploadPdf(
      team.responsible,
      team.project.id,
      "Método.pdf",
    );

    expect(
      await sendMessage({ text: "", pdfUrl }, team.responsible),
    ).toMatchObject({ pdfUrl, pdfName: "Método.pdf" });
  });

  it.each([
    ["blank text", { text: " \n" }, "invalid_request"],
    ["4,001 characters", { text: "a".repeat(4_001) }, "invalid_request"],
    ["an unknown chatId", { chatId: randomUUID() }, "not_found"],
  ])("rejects %s", async (_name, fields, expectedCode) => {
    await expect(sendMessage(fields)).rejects.toThrow(expectedCode);
  });

  it("rejects another project's PDF", async () => {
    const otherProject = await createProject(team.manager);
    const pdfUrl = await uploadPdf(team.manager, otherProject.id, "Other.pdf");

    await expect(sendMessage({ pdfUrl }, team.manager)).rejects.toThrow(
      "invalid_reference",
    );
  });

  it("rejects the id of another user's message", async () => {
    const { id } = await sendMessage();

    await expect(sendMessage({ id }, team.manager)).rejects.toThrow(
      "id_in_use",
    );
  });

  it("rejects a frame without data, with a null id", async () => {
    const socket = await openTestSocket(server.url, team.inspector);

    socket.send("message:send", null);

    expect(
      await waitUntil(() => socket.getEvents("message:rejected")[0]),
    ).toMatchObject({ id: null, error: { code: "invalid_request" } });
  });
});

describe("catching up", () => {
  it("keeps a note's thread apart from the project's", async () => {
    const note = await createNote(team.inspector, team.project.id);
    await sendMessage();
    const noteMessage = await sendMessage({ chatId: note.id });

    expect(await getPage(undefined, note.id)).toEqual({
      messages: [noteMessage],
      hasMore: false,
    });
  });

  it("continues a long history from `after`", async () => {
    const socket = await openTestSocket(server.url, team.inspector);
    sendBurst(socket, 201);
    await waitForMessages(socket, 201);

    const firstPage = await getPage();
    const lastPage = await getPage(firstPage.messages.at(-1).sequence);

    expect(firstPage.hasMore).toBe(true);
    expect(lastPage).toMatchObject({
      messages: [{ text: "200" }],
      hasMore: false,
    });
  });

  it("ends a page at `limit`", async () => {
    const firstMessage = await sendMessage();
    await sendMessage();

    expect(
      await requireSuccess(
        team.manager.http.get(`/projects/${chatId}/messages?limit=1`),
      ),
    ).toMatchObject({ messages: [firstMessage], hasMore: true });
  });

  it("skips no message while ten sockets write through two servers", async () => {
    const sockets = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        openTestSocket((index % 2 ? server : secondServer).url, team.inspector),
      ),
    );
    for (const socket of sockets) sendBurst(socket, 10);

    const messages = [];
    await waitUntil(async () => {
      messages.push(...(await getPage(messages.at(-1)?.sequence)).messages);
      return messages.at(-1)?.sequence === 100;
    });

    expect(messages).toHaveLength(100);
  });

  it("returns all threads of a project in one request", async () => {
    const note = await createNote(team.inspector, team.project.id);
    const messages = [
      await sendMessage({ chatId: note.id }),
      await sendMessage(),
    ];

    const { data } = await team.responsible.http.get(
      `/projects/${team.project.id}/messages`,
    );

    expect(data.messages).toEqual(messages);
  });

  it.each(["abc", "-1", "99999999999"])(
    "returns 400 for after=%s",
    async (after) => {
      await expect(getPage(after)).rejects.toThrow("status 400");
    },
  );
});

describe("read markers", () => {
  const putMarker = (sequence) =>
    requireSuccess(
      team.manager.http.put(`/projects/${team.project.id}/read-markers`, {
        readMarkers: [{ chatId, sequence }],
      }),
    );
  const getMarkers = async (user) =>
    (
      await requireSuccess(
        user.http.get(`/projects/${team.project.id}/messages`),
      )
    ).readMarkers;

  it("never moves a marker back", async () => {
    await sendMessage();
    await sendMessage();

    await putMarker(2);
    await putMarker(1);

    expect(await getMarkers(team.manager)).toEqual([{ chatId, sequence: 2 }]);
  });

  it("ignores a marker beyond the thread's messages", async () => {
    await sendMessage();

    await putMarker(2);

    expect(await getMarkers(team.manager)).toEqual([]);
  });

  it("keeps markers per user", async () => {
    await sendMessage();

    await putMarker(1);

    expect(await getMarkers(team.responsible)).toEqual([]);
  });
});

describe("access", () => {
  it("sends nothing to a removed member's open socket", async () => {
    const socket = await openTestSocket(server.url, team.responsible);
    await team.removeMember("responsible");

    await sendMessage();

    // Frames arrive in order, so the rejection would follow any broadcast.
    socket.send("message:send", null);
    await waitUntil(() => socket.getEvents("message:rejected").length > 0);
    expect(socket.getEvents("message:new")).toEqual([]);
  });

  it("closes a signed-out user's socket on another server", async () => {
    const socket = await openTestSocket(secondServer.url, team.responsible);

    await team.responsible.http.post("/auth/logout");
    await sendMessage();

    await waitUntil(socket.isClosed);
    expect(socket.getEvents("message:new")).toEqual([]);
  });

  it("rejects a removed member's message", async () => {
    await team.removeMember("inspector");

    await expect(sendMessage()).rejects.toThrow("not_a_member");
  });

  it("returns 403 to a non-member on every route", async () => {
    const note = await createNote(team.inspector, team.project.id);
    const { http } = await server.signIn();

    const responses = await Promise.all([
      http.get(`/chats/${note.id}/messages`),
      http.get(`/chats/${team.project.id}/messages`),
      http.get(`/projects/${team.project.id}/messages`),
      http.put(`/projects/${team.project.id}/read-markers`, {
        readMarkers: [],
      }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  });
});

it("has the demo's echo member repeat a message", async () => {
  const login = { email: team.responsible.email, password: "echo-password" };
  await requireSuccess(team.responsible.http.put("/me/password", login));
  await startEchoMember(server.url, login);
  const socket = await openTestSocket(server.url, team.manager);

  await sendMessage();

  expect(await waitForMessages(socket, 2)).toMatchObject([
    { text: "Props are in" },
    { text: "Echo: Props are in", authorId: team.responsible.id },
  ]);
});
