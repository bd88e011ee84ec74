import { randomUUID } from "node:crypto";
import { toCalendarDate } from "@chalkline/common/format/dates";
import type { Annotation } from "@chalkline/common/schemas/annotations";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import type {
  Note,
  NotePhoto,
  Status,
} from "@chalkline/common/schemas/records/notes";
import type { Stage } from "@chalkline/common/schemas/records/schedule";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { startOfDay } from "date-fns/startOfDay";
import sharp from "sharp";
import { addPhoto, applyOperations, createNote } from "../testing/notes";
import type { TestUser } from "../testing/serverControl";
import { FINDINGS, type Finding } from "./findings";
import { drawSitePicture, type Scene } from "./pictures";
import { createRandom } from "./random";

const PHOTO_SIZE = { width: 800, height: 600 };
const PICTURES_PER_SCENE = 2;

const MARKUPS: Annotation[][] = [
  [],
  [
    {
      type: "arrow",
      points: [
        [0.14, 0.16],
        [0.42, 0.44],
      ],
    },
  ],
  [
    {
      type: "circle",
      points: [
        [0.2, 0.16],
        [0.8, 0.84],
      ],
    },
  ],
];

export interface DemoSite {
  projectId: string;
  authors: TestUser[];
  contractors: TestUser[];
  stages: Stage[];
  libraryItems: LibraryItem[];
}

const random = createRandom(7);
const picturesByKey = new Map<string, Promise<Buffer>>();

const isChance = (probability: number): boolean =>
  random.getNumber(0, 1) < probability;

const pickWorkingTime = (day: Date): Date =>
  addMinutes(startOfDay(day), random.getNumber(8 * 60, 16 * 60));

const addPicture = async (
  user: TestUser,
  note: Note,
  scene: Scene,
  kind: NotePhoto["kind"],
  at: Date,
): Promise<void> => {
  const seed = Math.floor(
    random.getNumber(0, kind === "repair" ? 1 : PICTURES_PER_SCENE),
  );
  const key = `${scene}/${kind}/${seed}`;
  const picture =
    picturesByKey.get(key) ??
    sharp(
      Buffer.from(drawSitePicture(scene, PHOTO_SIZE, seed, kind === "repair")),
    )
      .jpeg()
      .toBuffer();
  picturesByKey.set(key, picture);
  const annotations = kind === "repair" ? [] : random.pickItem(MARKUPS);
  await addPhoto(
    user,
    note,
    { ...PHOTO_SIZE, kind, annotations, capturedAt: at.toISOString() },
    await picture,
  );
};

/** Takes a note through its statuses, as far as today; some stall, and some are reopened. */
const seedFollowUp = async (
  note: Note,
  { scene }: Finding,
  author: TestUser,
  contractor: TestUser,
): Promise<void> => {
  const statuses: Status[] = [
    "in_progress",
    "resolved",
    ...(isChance(0.15) ? (["open", "in_progress", "resolved"] as const) : []),
    "closed",
  ];
  const comments: Partial<Record<Status, string>> = {
    resolved: "Repaired as agreed. Ready for your check.",
    open: "The repair doesn't cover the whole area. Please finish it.",
  };
  let from: Status = "open";
  let at = new Date(note.createdAt);

  for (const [index, to] of statuses.entries()) {
    at = pickWorkingTime(
      addDays(at, random.getNumber(1, note.severity === "urgent" ? 2 : 11)),
    );
    if (at > new Date() || (note.severity !== "urgent" && isChance(0.05)))
      return;
    const user = to === "open" || to === "closed" ? author : contractor;
    if (scene && index === 1 && isChance(0.4))
      await addPicture(contractor, note, scene, "repair", at);
    await applyOperations(user, note.projectId, [
      {
        type: "note.changeStatus",
        payload: {
          noteId: note.id,
          from,
          to,
          at: at.toISOString(),
          comment: comments[to],
        },
      },
    ]);
    from = to;
  }
};

const seedNote = async (
  { projectId, authors, contractors, stages, libraryItems }: DemoSite,
  finding: Finding,
  createdAt: Date,
): Promise<void> => {
  const author = random.pickItem(authors);
  const contractor = isChance(0.96) ? random.pickItem(contractors) : undefined;
  const severity = random.pickItem(finding.severities);
  const note = await createNote(author, projectId, {
    title: finding.title,
    body: finding.body,
    severity,
    location: random.pickItem(finding.locations),
    stageId: stages.find(({ name }) => name === finding.stageName)?.id,
    assigneeId: contractor?.id,
    dueDate: toCalendarDate(addDays(createdAt, severity === "urgent" ? 1 : 10)),
    createdAt: createdAt.toISOString(),
  });

  const citedItems = libraryItems
    .filter(({ title }) => finding.libraryPattern.test(title))
    .slice(0, 2);
  await applyOperations(
    author,
    projectId,
    citedItems
      .filter(() => isChance(0.8))
      .map(({ id }) => ({
        type: "link.save",
        payload: { id: randomUUID(), noteId: note.id, libraryItemId: id },
      })),
  );
  if (finding.scene)
    await addPicture(author, note, finding.scene, "finding", createdAt);
  if (contractor) await seedFollowUp(note, finding, author, contractor);
};

/** Records about seven months of notes, oldest first. */
export const seedNotes = async (site: DemoSite): Promise<void> => {
  const occurrences = FINDINGS.flatMap((finding) =>
    Array.from({ length: finding.noteCount }, (_, index) => {
      const daysAgo =
        index === 0 ? finding.daysAgo[1] : random.getNumber(...finding.daysAgo);
      return {
        finding,
        createdAt: pickWorkingTime(addDays(new Date(), -daysAgo)),
      };
    }),
  );
  for (const { finding, createdAt } of occurrences.sort(
    (a, b) => a.createdAt.getTime() - b.createdAt.getTime(),
  ))
    await seedNote(site, finding, createdAt);
};
