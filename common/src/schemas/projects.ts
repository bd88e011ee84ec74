import { z } from "zod";
import {
  createNullableTextSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  timeZoneSchema,
} from "./fields";
import { MAX_CODE_LENGTH, MAX_PROJECT_NAME_LENGTH } from "./limits";
import { mediaUrlSchema } from "./media";
import { projectSchema, ROLES } from "./records/projects";

const projectInputSchema = z.object({
  name: createTextSchema(MAX_PROJECT_NAME_LENGTH).min(1),
  code: createNullableTextSchema(MAX_CODE_LENGTH).optional(),
  startDate: dateSchema,
  timeZone: timeZoneSchema,
});

export const createProjectRequestSchema = projectInputSchema.extend({
  id: idSchema,
  organizationId: idSchema.nullish(),
  organizationName: createNullableTextSchema(
    MAX_PROJECT_NAME_LENGTH,
  ).optional(),
});
export type CreateProjectRequest = z.infer<typeof createProjectRequestSchema>;

export const updateProjectRequestSchema = projectInputSchema
  .extend({
    logoUrl: mediaUrlSchema.nullable(),
    /** Renames the project's organization, which only its owner may do. */
    organizationName: createTextSchema(MAX_PROJECT_NAME_LENGTH).min(1),
  })
  .partial();
export type UpdateProjectRequest = z.infer<typeof updateProjectRequestSchema>;

const projectSummarySchema = projectSchema.extend({
  role: z.enum(ROLES),
  openNoteCount: z.number(),
  organizationName: z.string(),
  organizationOwnerId: z.string(),
  /** The cursor at which a pull of this project would end. */
  cursor: z.string(),
});
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

export const projectListSchema = z.object({
  projects: z.array(projectSummarySchema),
});

export const roleRequestSchema = z.object({ role: z.enum(ROLES) });

export const invitationRequestSchema = roleRequestSchema.extend({
  email: emailSchema,
});
export type InvitationRequest = z.infer<typeof invitationRequestSchema>;
