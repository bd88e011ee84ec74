import { z } from "zod";
import { projectRecordSchema } from "./base";

export const CHANNELS = ["chat", "email"] as const;
export type Channel = (typeof CHANNELS)[number];

/** Error codes, which clients translate. */
export type FailureReason =
  | "address_rejected"
  | "mailbox_full"
  | "mail_rejected"
  | "mail_unavailable"
  | "photos_missing"
  | "note_pdf_failed"
  | "recipient_removed"
  | "not_forwardable"
  | "note_voided";

export const dispatchSchema = projectRecordSchema.extend({
  noteId: z.string(),
  channel: z.enum(CHANNELS),
  /** An address for e-mail (empty after its owner's data deletion), a user id for chat. */
  recipient: z.string(),
  /** `null` for an address outside the project. */
  recipientUserId: z.string().nullable(),
  /** Shared by the dispatches of one request, which also share one PDF. */
  forwardId: z.string(),
  senderId: z.string(),
  state: z.enum(["queued", "sent", "failed"]),
  failureReason: z.string().nullable(),
  /** While queued: the photos whose upload the PDF waits for. */
  awaitedPhotoCount: z.number(),
  /** While queued: an attempt met a temporary mail failure, and another follows. */
  isDelayed: z.boolean(),
  /** The three PDF fields are `null` until sent. */
  pdfUrl: z.string().nullable(),
  pdfName: z.string().nullable(),
  /** The note's `hashNoteContent` when the PDF was rendered. */
  pdfContentHash: z.string().nullable(),
  /** When the server accepted the request. */
  at: z.string(),
});
export type Dispatch = z.infer<typeof dispatchSchema>;
