import type { DeletionInput } from "@chalkline/common/schemas/deletion";
import type { AxiosResponse } from "axios";
import { runQuery } from "../database";
import type { StoredEmail } from "../server/fakeMailer";
import { requireSuccess } from "./http";
import type { TestServer } from "./server";
import type { TestUser } from "./serverControl";
import { waitUntil } from "./waitUntil";

const DELETION_TIMEOUT_MS = 60_000;

export const requestDeletion = (
  user: TestUser,
  input?: DeletionInput,
): Promise<AxiosResponse> => user.http.post("/me/deletion-request", input);

export const waitForDeletion = async (
  server: TestServer,
  user: TestUser,
): Promise<void> => {
  await waitUntil(async () => {
    const rows = await runQuery(
      server.databaseUrl,
      "select from deletion_requests where user_id = $1 and state = 'done'",
      [user.id],
    );
    return rows.length > 0;
  }, DELETION_TIMEOUT_MS);
};

export const deleteUser = async (
  server: TestServer,
  user: TestUser,
  input?: DeletionInput,
): Promise<void> => {
  await requireSuccess(requestDeletion(user, input));
  await waitForDeletion(server, user);
};

export const getConfirmations = async (
  server: TestServer,
  user: TestUser,
): Promise<StoredEmail[]> =>
  (await server.getEmails(user.email)).filter(
    ({ subject }) => subject === "Your Chalkline data has been deleted",
  );
