import {
  sessionSchema,
  userSchema,
  type Language,
  type ProfileRequest,
  type Session,
  type User,
} from "../schemas/account";
import { emptyResponseSchema, type JsonApi } from "./api";

export const requestSignInCode = (
  api: JsonApi,
  body: { email: string; language: Language },
): Promise<void> =>
  api.request({
    method: "POST",
    path: "/auth/code",
    body,
    schema: emptyResponseSchema,
  });

export const verifySignInCode = (
  api: JsonApi,
  body: { email: string; code: string; language: Language },
): Promise<Session> =>
  api.request({
    method: "POST",
    path: "/auth/verify",
    body,
    schema: sessionSchema,
  });

export const signInWithPassword = (
  api: JsonApi,
  body: { email: string; password: string },
): Promise<Session> =>
  api.request({
    method: "POST",
    path: "/auth/login",
    body,
    schema: sessionSchema,
  });

export const updateProfile = (
  api: JsonApi,
  body: ProfileRequest,
): Promise<User> =>
  api.request({ method: "PATCH", path: "/me", body, schema: userSchema });

export const fetchProfile = (api: JsonApi): Promise<User> =>
  api.request({ method: "GET", path: "/me", schema: userSchema });

export const setPassword = (api: JsonApi, password: string): Promise<void> =>
  api.request({
    method: "PUT",
    path: "/me/password",
    body: { password },
    schema: emptyResponseSchema,
  });
