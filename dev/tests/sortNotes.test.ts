import type { Note } from "@chalkline/common/schemas/records/notes";
import { getSortedNotes } from "@chalkline/common/search/sortNotes";
import * as fc from "fast-check";

it("keeps notes newest first through any series of changes", () => {
  const changeArbitrary = fc.record({
    id: fc.nat(9).map(String),
    day: fc.integer({ min: 1, max: 4 }),
    isRemoval: fc.boolean(),
  });
  const getSortKey = ({ createdAt, id }: Note) => `${createdAt} ${id}`;

  return fc.assert(
    fc.asyncProperty(
      fc.array(changeArbitrary, { minLength: 30 }),
      async (changes) => {
        const notesById = new Map<string, Note>();
        for (const { id, day, isRemoval } of changes) {
          if (isRemoval) notesById.delete(id);
          else notesById.set(id, { id, createdAt: `2026-03-0${day}` } as Note);
          const notes = [...notesById.values()];

          expect(getSortedNotes(notes).map(getSortKey)).toEqual(
            notes.map(getSortKey).sort().reverse(),
          );
        }
      },
    ),
    { seed: 1 },
  );
});
