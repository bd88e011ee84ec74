import {
  createApi,
  emptyResponseSchema,
  type Api,
  type UploadFile,
} from "@chalkline/common/client/api";
import { TransientError } from "@chalkline/common/client/errors";
import { createMemoryReplica } from "@chalkline/common/client/memoryReplica";
import {
  createReplicaClient,
  type ReplicaClient,
} from "@chalkline/common/client/replicaClient";
import { watchProfile } from "@chalkline/common/client/watchProfile";
import { userSchema, type User } from "@chalkline/common/schemas/account";
import axios from "axios";
import { z } from "zod";
import { create } from "zustand";
import { setLanguage } from "./language";

export interface WebSession {
  user: User;
  api: Api<File>;
  client: ReplicaClient;
}

export const useSessionStore = create<{ session: WebSession | null }>(() => ({
  session: null,
}));

const uploadFile: UploadFile<File> = async ({
  url,
  fields,
  file,
  onProgress,
  signal,
}) => {
  const { status, data } = await axios.postForm<string>(
    url,
    { ...fields, file },
    {
      signal,
      responseType: "text",
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => {
        onProgress(progress);
      },
    },
  );
  return { status, body: data };
};

const createWebApi = (onUnauthorized?: () => void): Api<File> =>
  createApi({ baseUrl: location.origin, uploadFile, onUnauthorized });

export const anonymousApi = createWebApi();

/** Forgets the session in this tab, and shows Sign-in. */
export const endSession = (): void => {
  void useSessionStore.getState().session?.client.stop();
  useSessionStore.setState({ session: null });
};

const startSession = (user: User, projectId?: string): void => {
  const api = createWebApi(endSession);
  const client = createReplicaClient({
    api,
    userId: user.id,
    replica: createMemoryReplica(),
    createSocket: (url) => new WebSocket(url),
    onError: reportError,
  });
  if (projectId) client.openProject(projectId).catch(reportError);
  watchProfile(api, client, setSessionUser);
  client.socket.connect();
  void client.refresh();
  setLanguage(user.language);
  useSessionStore.setState({ session: { user, api, client } });
};

/** @param projectId - The project that the URL names, whose pull then precedes the first render. */
export const restoreSession = async (projectId?: string): Promise<void> => {
  try {
    startSession(
      await anonymousApi.request({
        method: "GET",
        path: "/me",
        schema: userSchema,
      }),
      projectId,
    );
  } catch (error) {
    if (!(error instanceof TransientError && error.code === "unauthorized"))
      throw error;
    endSession();
  }
};

/** The server keeps the token in an HttpOnly cookie, out of scripts' reach. */
export const signIn = async (
  path: "/auth/verify" | "/auth/login",
  body: object,
): Promise<void> => {
  const { user } = await anonymousApi.request({
    method: "POST",
    path,
    query: { cookie: "true" },
    body,
    schema: z.object({ user: userSchema }),
  });
  startSession(user);
};

export const signOut = async ({ api }: WebSession): Promise<void> => {
  await api.request({
    method: "POST",
    path: "/auth/logout",
    schema: emptyResponseSchema,
  });
  endSession();
};

/** Takes the response of a profile change. */
export const setSessionUser = (user: User): void => {
  setLanguage(user.language);
  useSessionStore.setState(({ session }) => ({
    session: session && { ...session, user },
  }));
};
