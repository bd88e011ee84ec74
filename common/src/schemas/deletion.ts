import { z } from "zod";
import { idSchema } from "./fields";

export const deletionInputSchema = z.object({
  /** The next owner of each organization that `successorUserIds` does not name. */
  successorUserId: idSchema.nullish(),
  /** By organization id, for a user who owns several. */
  successorUserIds: z.record(idSchema, idSchema).optional(),
});
export type DeletionInput = z.infer<typeof deletionInputSchema>;

export const deletionRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  requestedAt: z.string(),
  state: z.enum(["pending", "done"]),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

const ownedOrganizationSchema = z.object({
  id: z.string(),
  name: z.string(),
  projectCount: z.number(),
  /** The other active members. With none, the organization is deleted with its owner. */
  candidates: z.array(
    z.object({
      userId: z.string(),
      displayName: z.string().nullable(),
      email: z.string(),
    }),
  ),
});
export type OwnedOrganization = z.infer<typeof ownedOrganizationSchema>;

export const ownedOrganizationListSchema = z.object({
  organizations: z.array(ownedOrganizationSchema),
});
