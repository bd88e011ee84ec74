import type { LibraryItemInput } from "@chalkline/common/schemas/library";

export const ENGLISH_TEMPLATES: Omit<LibraryItemInput, "kind" | "scope">[] = [
  {
    title: "Crack in masonry",
    body: "A crack runs through the masonry.\nAction: record its width and length, and mark its ends to see whether it grows. Repair it once the cause is known.",
    defaultSeverity: "medium",
    stageTags: ["Masonry"],
  },
  {
    title: "Wall out of plumb",
    body: "The wall leans or bows beyond the specified tolerance.\nAction: measure the deviation over the full height. Agree on correction or rebuilding before any finish is applied.",
    defaultSeverity: "medium",
    stageTags: ["Masonry"],
  },
  {
    title: "Unfilled mortar joints",
    body: "Mortar joints are empty or only partly filled.\nAction: rake out loose mortar, dampen the joints and fill them to their full depth.",
    defaultSeverity: "low",
    stageTags: ["Masonry"],
  },
  {
    title: "Honeycombing in concrete",
    body: "The concrete shows voids and loose aggregate after the formwork was struck.\nAction: do not cover the area. Cut back to sound concrete, have the engineer inspect it, and repair it by the approved method.",
    defaultSeverity: "serious",
    stageTags: ["Structure", "Foundations", "Concrete"],
  },
  {
    title: "Exposed reinforcement",
    body: "Reinforcing bars are visible at the face of the concrete.\nAction: check the cover in the surrounding area. Clean and protect the steel, then restore the cover as the engineer directs.",
    defaultSeverity: "serious",
    stageTags: ["Structure", "Foundations", "Concrete"],
  },
  {
    title: "Insufficient cover before pour",
    body: "Spacers are missing or displaced, and the bars lie too close to the formwork.\nAction: hold the pour. Add spacers, retie the bars and request a new inspection.",
    defaultSeverity: "serious",
    stageTags: ["Structure", "Foundations", "Reinforcement"],
  },
  {
    title: "Crack in concrete slab",
    body: "The slab has cracked since it was poured.\nAction: map and measure the cracks, and check whether they pass through the slab. Send the record to the engineer before sealing them.",
    defaultSeverity: "medium",
    stageTags: ["Structure", "Slab"],
  },
  {
    title: "Missing or loose bolts in steelwork",
    body: "A steel connection has missing or untightened bolts.\nAction: keep load off the member. Fit and tighten the specified bolts, then check the adjacent connections.",
    defaultSeverity: "serious",
    stageTags: ["Structure", "Steel"],
  },
  {
    title: "Standing water in excavation",
    body: "Water has collected at the bottom of the excavation.\nAction: pump it out and remove the softened soil. Have the formation inspected before any concrete is placed.",
    defaultSeverity: "medium",
    stageTags: ["Excavation", "Earthworks", "Foundations"],
  },
  {
    title: "Unsupported trench side",
    body: "The side of the trench is neither shored nor battered back.\nAction: get everyone out and fence off the trench. Resume work only once it has been supported and inspected.",
    defaultSeverity: "urgent",
    stageTags: ["Excavation", "Earthworks", "Drainage"],
  },
  {
    title: "Damaged waterproofing membrane",
    body: "The membrane is punctured, or a lap has come away.\nAction: do not cover the area. Dry it, patch it as the manufacturer instructs, and repeat the water test.",
    defaultSeverity: "serious",
    stageTags: ["Waterproofing", "Roof"],
  },
  {
    title: "Ponding on roof",
    body: "Water stays on the roof instead of reaching the outlets.\nAction: clear the outlets, survey the levels and correct the falls.",
    defaultSeverity: "medium",
    stageTags: ["Roof"],
  },
  {
    title: "Damp stain",
    body: "A damp stain shows on the surface.\nAction: find and stop the source of the water. Let the area dry, and confirm it with a moisture reading before making good.",
    defaultSeverity: "medium",
    stageTags: ["Finishes", "Waterproofing"],
  },
  {
    title: "Gap in seal around window",
    body: "The seal between the frame and the wall is incomplete.\nAction: remove the faulty sealant, clean the joint, and reseal it over a backing rod.",
    defaultSeverity: "medium",
    stageTags: ["Windows", "Facade"],
  },
  {
    title: "Leaking pipe joint",
    body: "Water escapes at a pipe joint.\nAction: isolate the section and remake the joint. Repeat the test before the pipe is concealed.",
    defaultSeverity: "serious",
    stageTags: ["Plumbing", "Services"],
  },
  {
    title: "Exposed electrical conductors",
    body: "Conductors that may be live can be touched.\nAction: keep people away and isolate the circuit. An electrician must enclose and test it before power is restored.",
    defaultSeverity: "urgent",
    stageTags: ["Electrical", "Services"],
  },
  {
    title: "Missing fire stopping",
    body: "Services pass through a fire-rated wall or floor without a seal.\nAction: seal the opening with the approved system. Label and photograph it before it is concealed.",
    defaultSeverity: "serious",
    stageTags: ["Services", "Fire protection"],
  },
  {
    title: "Hollow or uneven tiles",
    body: "Tiles sound hollow or stand proud of their neighbours.\nAction: lift the affected tiles, prepare the base, and relay them on a full bed of adhesive.",
    defaultSeverity: "low",
    stageTags: ["Finishes", "Tiling"],
  },
  {
    title: "Defective paint finish",
    body: "The paint shows runs, blisters or patchy coverage.\nAction: check that the surface is dry. Sand it, prime it and repaint from corner to corner.",
    defaultSeverity: "low",
    stageTags: ["Finishes", "Painting"],
  },
  {
    title: "Missing edge protection",
    body: "An open edge or floor opening has no guardrail or cover.\nAction: stop work nearby and block access. Install the protection, and have it checked before work resumes.",
    defaultSeverity: "urgent",
    stageTags: ["Structure", "Roof", "Scaffolding"],
  },
];
