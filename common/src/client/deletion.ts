import {
  deletionRequestSchema,
  ownedOrganizationListSchema,
  type DeletionInput,
  type DeletionRequest,
  type OwnedOrganization,
} from "../schemas/deletion";
import type { JsonApi } from "./api";

export const fetchOwnedOrganizations = async (
  api: JsonApi,
): Promise<OwnedOrganization[]> => {
  const { organizations } = await api.request({
    method: "GET",
    path: "/me/organizations",
    schema: ownedOrganizationListSchema,
  });
  return organizations;
};

export const requestDeletion = (
  api: JsonApi,
  body: DeletionInput,
): Promise<DeletionRequest> =>
  api.request({
    method: "POST",
    path: "/me/deletion-request",
    body,
    schema: deletionRequestSchema,
  });
