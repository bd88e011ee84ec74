import type { Note, NotePhoto, Status } from "../schemas/records/notes";
import type { Membership, Role } from "../schemas/records/projects";
import { findMembership } from "./members";
import { isOpen } from "./noteState";

/** An active member who performs an action. */
export interface Actor {
  userId: string;
  role: Role;
}

/** Covers the library, stages, schedule, members and issuing reports. */
export const canManageProject = ({ role }: Actor): boolean =>
  role === "manager";

/** Covers creating and forwarding notes, and reading and writing reports. */
export const canInspect = ({ role }: Actor): boolean => role !== "responsible";

/** Covers the note's fields, photos and links, and voiding it. */
export const canEditNote = (actor: Actor, note: Note): boolean =>
  canManageProject(actor) ||
  (canInspect(actor) && note.authorId === actor.userId);

const isAssignee = (actor: Actor, note: Note): boolean =>
  note.assigneeId === actor.userId;

export const canEditPhoto = (
  actor: Actor,
  note: Note,
  photo: Pick<NotePhoto, "kind" | "createdBy">,
): boolean =>
  canEditNote(actor, note) ||
  (isAssignee(actor, note) &&
    photo.kind === "repair" &&
    photo.createdBy === actor.userId);

/** Returns the statuses to which `actor` may move `note` now. */
export const getAllowedStatuses = (actor: Actor, note: Note): Status[] => {
  if (note.isVoided) return [];
  switch (note.status) {
    case "open":
      return isAssignee(actor, note) ? ["in_progress"] : [];
    case "in_progress":
      return isAssignee(actor, note) ? ["resolved"] : [];
    case "resolved":
      return canEditNote(actor, note) ? ["closed", "open"] : [];
    case "closed":
      return [];
  }
};

/** An open note without an active assignee can be taken over, so that it can be closed. */
export const canSelfAssign = (
  actor: Actor,
  note: Note,
  memberships: readonly Membership[],
): boolean =>
  isOpen(note) &&
  canEditNote(actor, note) &&
  findMembership(memberships, note.assigneeId)?.status !== "active";
