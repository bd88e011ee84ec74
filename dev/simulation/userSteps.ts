import { randomUUID } from "node:crypto";
import { RefusalError } from "@chalkline/common/client/errors";
import { findMembership } from "@chalkline/common/rules/members";
import {
  canEditNote,
  getAllowedStatuses,
  type Actor,
} from "@chalkline/common/rules/permissions";
import { buildNoteCreate } from "../testing/notes";
import { preparePhotos, saveEdit, saveStatus } from "../testing/phoneNotes";
import type { UserStep } from "./steps";
import type { World } from "./world";

const pickItem = <Item>(
  items: readonly Item[],
  index: number,
): Item | undefined => items[index % items.length];

const changeNote = async (
  world: World,
  step: Exclude<UserStep, { type: "createNote" }>,
  actor: Actor,
  text: string,
): Promise<void> => {
  const phone = world.phones[step.role];
  const { client, device } = phone;
  const { records } = client.store.getState();
  const candidates = records
    .getAll("notes")
    .filter((note) =>
      step.type === "changeStatus"
        ? getAllowedStatuses(actor, note).length > 0
        : canEditNote(actor, note) || note.assigneeId === actor.userId,
    );
  const note = pickItem(candidates, step.targetIndex);
  if (!note) return;
  const noteId = note.id;
  const photo = pickItem(
    records.getByNote("notePhotos", noteId),
    step.targetIndex,
  );

  switch (step.type) {
    case "editText":
      await saveEdit(phone, noteId, { [step.field]: text });
      world.savedTexts.push(text);
      return;
    case "changeStatus":
      await saveStatus(
        phone,
        noteId,
        pickItem(getAllowedStatuses(actor, note), step.targetIndex) ??
          note.status,
        text,
      );
      world.savedTexts.push(text);
      return;
    case "assignNote":
      return saveEdit(phone, noteId, {
        assigneeId: world.team[step.assignee].id,
      });
    case "toggleVoided":
      return saveEdit(phone, noteId, { isVoided: !note.isVoided });
    case "addPhoto": {
      const save = await preparePhotos(phone, noteId, [world.image], {
        kind: "repair",
      });
      await client.saveNote({ noteId, ...save });
      world.savedPhotoIds.push(
        ...save.photoFiles.map(({ photoId }) => photoId),
      );
      return;
    }
    case "editCaption": {
      if (!photo) return;
      const payload = {
        ...photo,
        caption: text,
        previous: photo,
        updatedAt: device.getNow().toISOString(),
      };
      await client.saveNote({
        noteId,
        operations: [{ type: "photo.save", payload }],
      });
      world.savedTexts.push(text);
      return;
    }
    case "deletePhoto":
      if (!photo) return;
      await client.saveNote({
        noteId,
        operations: [{ type: "photo.delete", payload: photo }],
      });
      world.deletedPhotoIds.add(photo.id);
  }
};

/** Makes one save on a phone. A save that the phone refuses is not recorded. */
export const runUserStep = async (
  world: World,
  step: UserStep,
): Promise<void> => {
  const phone = world.phones[step.role];
  const { client, session } = phone;
  await client.openProject(world.team.project.id);
  const actor = findMembership(
    client.store.getState().records.getAll("memberships"),
    session.userId,
  );
  if (!actor) return;
  const text = `${step.type} ${randomUUID()}`;

  try {
    if (step.type !== "createNote") {
      await changeNote(world, step, actor, text);
      return;
    }
    const creation = buildNoteCreate({
      title: text,
      assigneeId: world.team[step.assignee].id,
      createdAt: phone.device.getNow().toISOString(),
    });
    const noteId = creation.payload.id;
    const { operations, photoFiles } = await preparePhotos(
      phone,
      noteId,
      Array<Buffer>(step.photoCount).fill(world.image),
    );
    await client.saveNote({
      noteId,
      operations: [creation, ...operations],
      photoFiles,
    });
    world.savedTexts.push(text);
    world.savedPhotoIds.push(...photoFiles.map(({ photoId }) => photoId));
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
  }
};
