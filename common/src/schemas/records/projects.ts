import { z } from "zod";
import { baseRecordSchema, projectRecordSchema } from "./base";

export const ROLES = ["manager", "inspector", "responsible"] as const;
export type Role = (typeof ROLES)[number];

export const projectSchema = baseRecordSchema.extend({
  organizationId: z.string(),
  name: z.string(),
  code: z.string().nullable(),
  startDate: z.string(),
  timeZone: z.string(),
  logoUrl: z.string().nullable(),
  ownerId: z.string(),
  createdAt: z.string(),
});
export type Project = z.infer<typeof projectSchema>;

export const membershipSchema = projectRecordSchema.extend({
  userId: z.string(),
  role: z.enum(ROLES),
  status: z.enum(["invited", "active", "removed"]),
  /** `null` once the user's data has been deleted. */
  invitedEmail: z.string().nullable(),
  /** `null` while invited, and once the user's data has been deleted. */
  displayName: z.string().nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;
