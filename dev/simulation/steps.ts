import { ROLES } from "@chalkline/common/schemas/records/projects";
import * as fc from "fast-check";

const YEAR_MS = 365 * 86_400_000;

const role = fc.constantFrom(...ROLES);
const fieldRole = fc.constantFrom("inspector", "responsible");
/** Picks among whatever notes or photos the phone has when the step runs. */
const targetIndex = fc.nat(5);

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

const userStepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant("createNote"),
      role,
      assignee: role,
      photoCount: fc.nat(2),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant("editText"),
      role,
      targetIndex,
      field: fc.constantFrom("title", "body"),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant("changeStatus"),
      role,
      targetIndex,
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant("assignNote"),
      role,
      targetIndex,
      assignee: role,
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom(
        "addPhoto",
        "editCaption",
        "deletePhoto",
        "toggleVoided",
      ),
      role,
      targetIndex,
    }),
  },
);
export type UserStep = ValueOf<typeof userStepArbitrary>;

const environmentStepArbitrary = fc.oneof(
  {
    weight: 180,
    arbitrary: fc.record({ type: fc.constant("syncPhone"), role }),
  },
  {
    weight: 150,
    arbitrary: fc.record({
      type: fc.constant("injectFault"),
      role,
      fault: fc.record({
        mode: fc.constantFrom(
          "dropResponse",
          "dropResponse",
          "dropRequest",
          "status",
          "loginPage",
          "delay",
        ),
        route: fc.constantFrom("", "POST /sync", "POST /media", "GET /sync"),
        count: fc.integer({ min: 1, max: 4 }),
        delayMs: fc.nat(50),
      }),
    }),
  },
  {
    weight: 75,
    arbitrary: fc.record({
      type: fc.constant("setOnline"),
      role,
      isOnline: fc.boolean(),
    }),
  },
  {
    weight: 45,
    arbitrary: fc.record({ type: fc.constant("restartPhone"), role }),
  },
  {
    weight: 30,
    arbitrary: fc.record({
      type: fc.constant("skewClock"),
      role,
      offsetMs: fc.constantFrom(-YEAR_MS, -45_000, 0, 45_000, YEAR_MS),
    }),
  },
  {
    weight: 18,
    arbitrary: fc.record({
      type: fc.constant("setStorageFull"),
      role,
      isFull: fc.boolean(),
    }),
  },
  {
    weight: 42,
    arbitrary: fc.record({
      type: fc.constant("setMembership"),
      role: fieldRole,
      newRole: fc.constantFrom(...ROLES, null),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant("restartServer"), role }),
  },
);
export type EnvironmentStep = ValueOf<typeof environmentStepArbitrary>;

export type Step =
  { user: UserStep; isReplyLost: boolean } | { environment: EnvironmentStep };

/** A step's `role` names a phone by the role with which its user started. */
export const stepsArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof(
    fc.record({
      user: userStepArbitrary,
      isReplyLost: fc.constantFrom(false, false, false, true),
    }),
    fc.record({ environment: environmentStepArbitrary }),
  ),
  { minLength: 20, maxLength: 80, size: "max" },
);
