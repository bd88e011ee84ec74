import type {
  CreateProjectRequest,
  InvitationRequest,
  UpdateProjectRequest,
} from "../schemas/projects";
import {
  membershipSchema,
  projectSchema,
  type Membership,
  type Project,
  type Role,
} from "../schemas/records/projects";
import { emptyResponseSchema, type JsonApi } from "./api";

export const createProject = (
  api: JsonApi,
  body: CreateProjectRequest,
): Promise<Project> =>
  api.request({
    method: "POST",
    path: "/projects",
    body,
    schema: projectSchema,
  });

export const updateProject = (
  api: JsonApi,
  projectId: string,
  body: UpdateProjectRequest,
): Promise<Project> =>
  api.request({
    method: "PATCH",
    path: `/projects/${projectId}`,
    body,
    schema: projectSchema,
  });

export const inviteMember = (
  api: JsonApi,
  projectId: string,
  body: InvitationRequest,
): Promise<Membership> =>
  api.request({
    method: "POST",
    path: `/projects/${projectId}/members`,
    body,
    schema: membershipSchema,
  });

const getMemberPath = ({ id, projectId }: Membership): string =>
  `/projects/${projectId}/members/${id}`;

export const changeRole = (
  api: JsonApi,
  membership: Membership,
  role: Role,
): Promise<Membership> =>
  api.request({
    method: "PATCH",
    path: getMemberPath(membership),
    body: { role },
    schema: membershipSchema,
  });

export const removeMember = (
  api: JsonApi,
  membership: Membership,
): Promise<void> =>
  api.request({
    method: "DELETE",
    path: getMemberPath(membership),
    schema: emptyResponseSchema,
  });
