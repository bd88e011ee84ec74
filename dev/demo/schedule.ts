import { toCalendarDate } from "@chalkline/common/format/dates";
import type { Records } from "@chalkline/common/schemas/records/collections";
import type { Stage } from "@chalkline/common/schemas/records/schedule";
import { requireSuccess } from "../testing/http";
import { buildTask, importTasks, type TaskElements } from "../testing/schedule";
import type { TestUser } from "../testing/serverControl";

const DAY_MS = 86_400_000;

/** A stage's contents by name. An activity is its start and finish, in days from today. */
interface Programme {
  [name: string]: Programme | [number, number];
}

const PROGRAMME: Programme = {
  "Site works": {
    "Site set-up": {
      "Hoarding and site offices": [-212, -203],
      "Erect tower crane": [-176, -172],
    },
    Earthworks: {
      "Clear and strip topsoil": [-204, -197],
      "Excavate basement": [-196, -178],
      "Backfill and compaction": [-118, -110],
    },
  },
  Foundations: {
    Piling: { "Bored piles": [-184, -164], "Pile load tests": [-163, -158] },
    Basement: {
      "Fix reinforcement to pile caps": [-157, -148],
      "Pour basement slab concrete": [-147, -141],
      "Retaining walls": [-140, -126],
      "Basement waterproofing": [-127, -119],
    },
  },
  Structure: {
    "Concrete frame": {
      "Ground floor columns and slab": [-124, -105],
      "Level 1 columns and slab": [-104, -85],
      "Level 2 columns and slab": [-84, -65],
      "Level 3 columns and slab": [-64, -45],
      "Level 4 columns and slab": [-44, -20],
      "Roof slab formwork and reinforcement": [-19, 2],
      "Pour roof slab concrete": [3, 4],
    },
    "Stairs and lift core": {
      "Lift shaft walls": [-110, -24],
      "Install precast stairs": [-60, -12],
    },
  },
  Envelope: {
    Masonry: {
      "Blockwork, ground floor to level 2": [-70, -15],
      "Blockwork, levels 3 and 4": [-14, 24],
      "Facing brickwork": [-30, 58],
    },
    "Windows and doors": {
      "Install windows, ground floor to level 2": [2, 22],
      "Install windows, levels 3 and 4": [28, 45],
    },
    Roofing: {
      "Roof waterproofing membrane": [26, 40],
      "Roof insulation and ballast": [41, 52],
    },
  },
  Services: {
    "Plumbing and drainage": {
      "Below-ground drainage": [-150, -132],
      "Soil stacks and water risers": [-48, 12],
      "Pressure test pipework": [13, 16],
    },
    Electrical: {
      "Containment and first fix": [-35, 38],
      "Second fix and testing": [84, 122],
    },
    "Fire protection": {
      "Fire stopping to risers": [5, 19],
      "Sprinkler installation": [20, 66],
    },
  },
  Finishes: {
    "Plaster and screed": {
      "Plastering, ground floor": [-21, 6],
      "Floor screed, ground floor and level 1": [3, 14],
      "Plastering, levels 1 to 4": [24, 80],
    },
    "Tiling and painting": {
      "Bathroom tiling": [62, 110],
      "Painting and decorating": [90, 140],
    },
    Handover: {
      "Final inspection and snagging": [141, 158],
      "Practical completion": [160, 160],
    },
  },
};

const getDateFromToday = (dayCount: number): string =>
  toCalendarDate(new Date(Date.now() + dayCount * DAY_MS));

const listTasks = (programme: Programme, level: number): TaskElements[] =>
  Object.entries(programme).flatMap<TaskElements>(([name, content]) =>
    Array.isArray(content)
      ? buildTask(
          0,
          name,
          level,
          getDateFromToday(content[0]),
          getDateFromToday(content[1]),
        )
      : [{ Name: name, OutlineLevel: level }, ...listTasks(content, level + 1)],
  );

/** Imports an apartment building's programme, seven months under way, and returns its stages. */
export const seedSchedule = async (
  manager: TestUser,
  projectId: string,
): Promise<Stage[]> => {
  const tasks = listTasks(PROGRAMME, 1).map((task, index) => ({
    ...task,
    UID: index + 1,
  }));
  await importTasks(manager, projectId, tasks);
  const { records } = await requireSuccess<{ records: Records }>(
    manager.http.get("/sync", { params: { projectId } }),
  );
  return records.stages ?? [];
};
