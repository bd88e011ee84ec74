import { createChatClient } from "@app/features/Chat/services/chatClient";
import { enqueueMessage } from "@app/features/Chat/services/enqueueMessage";
import { TransientError } from "@chalkline/common/client/errors";
import { MAX_MESSAGE_PAGE_SIZE } from "@chalkline/common/schemas/limits";
import { runQuery } from "../database";
import { sendChatMessage } from "../testing/chat";
import { requireSuccess } from "../testing/http";
import { waitUntil } from "../testing/waitUntil";
import { phone, server, team, waitForEmptyOutbox } from "./support/site";

const enqueueTexts = async (texts: string[]) => {
  const { id } = team.project;
  const thread = { projectId: id, chatId: id, title: "Block A" };
  for (const text of texts)
    await enqueueMessage(phone.session, thread, text, null);
};

const listStoredTexts = async () => {
  const { messages } = await requireSuccess<{ messages: { text: string }[] }>(
    team.manager.http.get(`/chats/${team.project.id}/messages`),
  );
  return messages.map(({ text }) => text);
};

it("sends queued messages without waiting for each acknowledgement", async () => {
  await enqueueTexts(["First", "Second", "Third"]);
  const send = jest.spyOn(phone.client.socket, "send").mockReturnValue();
  phone.client.socket.connect();
  await waitUntil(() => send.mock.calls.length > 0);

  expect(send).toHaveBeenCalledTimes(3);
});

it("keeps queued messages in order when the server fails to store the first", async () => {
  await runQuery(
    server.databaseUrl,
    `create sequence attempt_counter;
    alter table messages add check (text <> 'Fails once' or nextval('attempt_counter') > 1)`,
  );
  await enqueueTexts(["Fails once", "Second", "Third"]);
  phone.client.socket.connect();
  await waitForEmptyOutbox();

  expect(await listStoredTexts()).toEqual(["Fails once", "Second", "Third"]);
});

it("requests a smaller page of messages after a timeout", async () => {
  const chatId = team.project.id;
  await sendChatMessage(server.url, team.manager, {
    chatId,
    text: "Props are in",
  });
  const { api } = phone.session;
  const { request } = api;
  jest
    .spyOn(api, "request")
    .mockImplementation((options) =>
      options.query?.limit === MAX_MESSAGE_PAGE_SIZE
        ? Promise.reject(new TransientError("timeout", ""))
        : request(options),
    );
  const { store, catchUp } = createChatClient(phone.session);

  catchUp();

  expect(await waitUntil(() => store.getState().unreadCounts.get(chatId))).toBe(
    1,
  );
});
