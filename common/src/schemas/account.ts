import { z } from "zod";
import { createTextSchema, emailSchema } from "./fields";
import {
  MAX_ALERT_LEAD_DAYS,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from "./limits";

export const LANGUAGES = ["en", "es"] as const;
export type Language = (typeof LANGUAGES)[number];

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** `null` until the user has entered a name. */
  displayName: z.string().nullable(),
  language: z.enum(LANGUAGES),
  alertLeadDays: z.number(),
  hasPassword: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `language` is that of the e-mail, and of the account if it is new. */
export const codeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).optional(),
});

export const verifyRequestSchema = codeRequestSchema.extend({
  code: z
    .string()
    .max(20)
    .overwrite((code) => code.replace(/\s/g, "")),
});

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});

export const profileRequestSchema = z
  .object({
    displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1),
    language: z.enum(LANGUAGES),
    alertLeadDays: z.int().min(0).max(MAX_ALERT_LEAD_DAYS),
  })
  .partial();
export type ProfileRequest = z.infer<typeof profileRequestSchema>;

export const passwordRequestSchema = z.object({
  password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
});
