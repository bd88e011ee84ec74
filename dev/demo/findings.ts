import type { Severity } from "@chalkline/common/schemas/records/notes";
import type { Scene } from "./pictures";

export interface Finding {
  title: string;
  body: string;
  stageName: string | null;
  scene: Scene | null;
  severities: Severity[];
  locations: string[];
  /** Matches the titles of the library items that such a note cites. */
  libraryPattern: RegExp;
  /** How many such notes are raised, and in which span of days before today. */
  noteCount: number;
  daysAgo: [earliest: number, latest: number];
}

const BASEMENT = [
  "Basement, grid C4",
  "Basement, north wall",
  "Lift pit",
  "Plant room",
];
const FLOORS = [
  "Level 1, grid B2",
  "Level 2, grid C4",
  "Level 3, grid D1",
  "Stair core A",
];
const FLATS = [
  "Flat 1.02",
  "Flat 1.04",
  "Flat 2.01",
  "Flat 2.03",
  "Level 1 corridor",
];
const FACADES = ["North elevation", "East elevation", "South balconies"];

export const FINDINGS: Finding[] = [
  {
    title: "Trench side slipping after rain",
    body: "About 3 m of the trench side has slumped and the spoil heap is at its edge. Move the spoil back and shore the side before anyone goes in.",
    stageName: "Earthworks",
    scene: null,
    severities: ["medium", "serious", "urgent"],
    locations: ["Site entrance", "Drainage run 2"],
    libraryPattern: /excavat|trench/i,
    noteCount: 7,
    daysAgo: [205, 178],
  },
  {
    title: "Reinforcement exposed, cover too thin",
    body: "Bars show through over about 400 × 300 mm. Cover reads 12 mm where the drawings ask for 40 mm. Break out to sound concrete, clean the steel and reinstate with repair mortar.",
    stageName: "Basement",
    scene: "exposedRebar",
    severities: ["medium", "serious", "serious"],
    locations: BASEMENT,
    libraryPattern: /reinforc|cover/i,
    noteCount: 13,
    daysAgo: [175, 125],
  },
  {
    title: "Water seeping through a construction joint",
    body: "The joint is wet along 2 m and water collects on the slab. Inject the joint and check again after the next rain.",
    stageName: "Basement",
    scene: "dampStain",
    severities: ["low", "medium", "serious"],
    locations: BASEMENT,
    libraryPattern: /waterproof|damp/i,
    noteCount: 9,
    daysAgo: [150, 60],
  },
  {
    title: "Honeycombing at the base of a column",
    body: "Voids up to 30 mm deep after striking the formwork. Cut back to dense concrete and agree the repair with the engineer before loading the column.",
    stageName: "Concrete frame",
    scene: "honeycombing",
    severities: ["low", "medium", "medium", "serious"],
    locations: FLOORS,
    libraryPattern: /honeycomb|concrete/i,
    noteCount: 26,
    daysAgo: [130, 45],
  },
  {
    title: "Diagonal crack in the core wall",
    body: "Crack 0.4 mm wide and 1.2 m long, starting at the corner of the opening. Gauges are fitted; read them weekly.",
    stageName: "Stairs and lift core",
    scene: "concreteCrack",
    severities: ["medium", "serious"],
    locations: ["Stair core A", "Lift core, level 2"],
    libraryPattern: /concrete/i,
    noteCount: 8,
    daysAgo: [110, 30],
  },
  {
    title: "Guardrail missing on the scaffold",
    body: "One bay has no top or middle rail, with a 9 m drop. Only tape is in place. Keep the lift closed until the rails are back.",
    stageName: null,
    scene: "missingGuardrail",
    severities: ["serious", "urgent", "urgent"],
    locations: FACADES,
    libraryPattern: /scaffold|edge|guard/i,
    noteCount: 9,
    daysAgo: [100, 0],
  },
  {
    title: "Stepped crack in facing brickwork",
    body: "The crack follows the joints down from the window corner, up to 2 mm wide. Check the lintel bearing and the movement joint, then rake out and repoint.",
    stageName: "Masonry",
    scene: "brickCrack",
    severities: ["low", "medium", "medium", "serious"],
    locations: FACADES,
    libraryPattern: /masonry/i,
    noteCount: 22,
    daysAgo: [65, 1],
  },
  {
    title: "Damp stain under a drain joint",
    body: "The stain is 600 mm across and damp to the touch. Remake the joint and repeat the air test before the ceiling closes.",
    stageName: "Plumbing and drainage",
    scene: "dampStain",
    severities: ["low", "medium"],
    locations: FLATS,
    libraryPattern: /drain|pipe|leak/i,
    noteCount: 13,
    daysAgo: [42, 2],
  },
  {
    title: "Service penetration not fire-stopped",
    body: "Cables pass through the compartment wall with a 40 mm gap around the tray. Seal it with the approved system and label it.",
    stageName: "Fire protection",
    scene: null,
    severities: ["medium", "serious"],
    locations: ["Level 1 corridor", "Riser 2", "Plant room"],
    libraryPattern: /fire/i,
    noteCount: 8,
    daysAgo: [30, 4],
  },
  {
    title: "Cracked wall tile in the bathroom",
    body: "Three tiles are cracked through and sound hollow. Replace them on a full bed of adhesive.",
    stageName: "Tiling and painting",
    scene: "crackedTile",
    severities: ["low", "low", "medium"],
    locations: FLATS,
    libraryPattern: /til(e|ing)/i,
    noteCount: 9,
    daysAgo: [18, 1],
  },
];
