import assert from "node:assert/strict";
import { getUnblockedEntries } from "@chalkline/common/client/outbox/dependencies";
import {
  getUnconfirmedOperations,
  isSaveEntry,
} from "@chalkline/common/client/outbox/entries";
import type { Operation } from "@chalkline/common/schemas/operations";
import type { Records } from "@chalkline/common/schemas/records/collections";
import type { NoteVersion } from "@chalkline/common/schemas/records/notes";
import { ROLES } from "@chalkline/common/schemas/records/projects";
import { pullRecords } from "../testing/notes";
import { getNoteVersions } from "../testing/operations";
import { getOutboxEntries } from "../testing/phoneNotes";
import { sortRecords } from "../testing/records";
import type { World } from "./world";

const checkPhones = async (
  { team, phones, removedRoles }: World,
  records: Required<Records>,
): Promise<void> => {
  for (const role of ROLES) {
    const { client, device } = phones[role];
    const entries = client.outbox.getEntries();
    const expected: Records = removedRoles.has(role) ? {} : records;
    assert.deepEqual(
      sortRecords(await client.readRecords(team.project.id)),
      sortRecords(expected),
      `The replica of phone ${role} differs from the server`,
    );
    assert.deepEqual(
      getUnblockedEntries(entries),
      [],
      `Phone ${role} has entries that neither synced nor failed`,
    );
    if (entries.length === 0) {
      const notes = [...client.store.getState().records.getAll("notes")];
      assert.deepEqual(
        sortRecords({ notes }),
        sortRecords({ notes: expected.notes }),
        `Phone ${role} shows notes that differ from the server's`,
      );
    }
    assert.deepEqual(
      device.reportedErrors.filter(
        (error) => !String(error).includes("disk is full"),
      ),
      [],
    );
  }
};

const listReplacedTexts = ({
  replacedFields,
  title,
  body,
  photo,
}: NoteVersion): unknown[] =>
  Object.entries({ title, body, caption: photo?.caption }).flatMap(
    ([field, text]) => (replacedFields.includes(field) ? [text] : []),
  );

const listOperationTexts = ({ type, payload }: Operation): unknown[] =>
  Object.values(type === "note.update" ? payload.changes : payload);

/** Each saved text is in exactly one of: a current record, the history, a failed entry. */
const checkTexts = async (
  { team, phones, savedTexts }: World,
  { notes, notePhotos, statusChanges }: Required<Records>,
): Promise<void> => {
  const versions = await Promise.all(
    notes.map(({ id }) => getNoteVersions(team.manager, id)),
  );
  const texts = [
    ...notes.flatMap(({ title, body }) => [title, body]),
    ...notePhotos.map(({ caption }) => caption),
    ...statusChanges.map(({ comment }) => comment),
    ...versions.flat().flatMap(listReplacedTexts),
    ...Object.values(phones)
      .flatMap(getOutboxEntries)
      .filter(isSaveEntry)
      .flatMap(getUnconfirmedOperations)
      .flatMap(listOperationTexts),
  ];
  for (const savedText of savedTexts) {
    const copyCount = texts.filter((text) => text === savedText).length;
    assert.equal(
      copyCount,
      1,
      `text "${savedText}" has copyCount ${copyCount}`,
    );
  }
};

/** Each saved photo is on the server, in a failed entry with its file, or was deleted by a user. */
const checkPhotos = async (
  { team, phones, image, savedPhotoIds, deletedPhotoIds }: World,
  { notePhotos }: Required<Records>,
): Promise<void> => {
  const keptIds = new Set<string>();
  for (const phone of Object.values(phones)) {
    for (const { photoId, path } of getOutboxEntries(phone)
      .filter(isSaveEntry)
      .flatMap(({ photoFiles }) => photoFiles)) {
      if ((await phone.device.files.getByteCount(path)) === image.length)
        keptIds.add(photoId);
    }
  }
  for (const { id, remoteUrl, deletedAt } of notePhotos) {
    if (deletedAt) {
      if (deletedPhotoIds.has(id)) keptIds.add(id);
    } else if (remoteUrl) {
      const { data } = await team.manager.http.get<Buffer>(remoteUrl, {
        responseType: "arraybuffer",
      });
      if (image.equals(data)) keptIds.add(id);
    }
  }
  assert.deepEqual(
    [...keptIds].sort(),
    savedPhotoIds.toSorted(),
    "The kept photos differ from the saved ones",
  );
};

const checkNotes = ({ notes, statusChanges }: Required<Records>): void => {
  assert.deepEqual(
    notes.map(({ noteNumber }) => Number(noteNumber)).sort((a, b) => a - b),
    notes.map((_, index) => index + 1),
    "Note numbers have a gap or a duplicate",
  );
  for (const { id, status } of notes) {
    const history = statusChanges
      .filter(({ noteId }) => noteId === id)
      .sort((a, b) => a.version - b.version);
    assert.deepEqual(
      [...history.map(({ from }) => from), status],
      ["draft", ...history.map(({ to }) => to)],
      `The status history of note ${id} is not one chain`,
    );
  }
};

/** Throws unless the drained world has lost nothing and duplicated nothing. */
export const checkInvariants = async (world: World): Promise<void> => {
  const records = await pullRecords(world.team.manager, world.team.project.id);
  await checkPhones(world, records);
  await checkTexts(world, records);
  await checkPhotos(world, records);
  checkNotes(records);
};
