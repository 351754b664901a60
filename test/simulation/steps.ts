import fc from "fast-check";
import type { Mode } from "../fake-backend";

export const PEOPLE = ["admin", "supervisor", "tiler", "painter", "viewer"] as const;

const RANDOM_STEPS = 80;

function weighted<Name extends string>(weights: Record<Name, number>) {
  const names = Object.keys(weights) as Name[];
  return fc.oneof(
    ...names.map((name) => ({ arbitrary: fc.constant(name), weight: weights[name] })),
  );
}

const person = weighted({ admin: 4, supervisor: 4, tiler: 2, painter: 2, viewer: 1 });

/** Numbers that choose among whatever the phone holds by then: which task, which company. */
const picks = fc.tuple(fc.nat(59), fc.nat(59), fc.nat(59));

const taskDeed = weighted({
  record: 1,
  draft: 1,
  retitle: 7,
  describe: 2,
  reassign: 3,
  move: 9,
  comment: 1,
  photograph: 2,
  remove: 1,
});
const contractorDeed = weighted({ move: 4, comment: 1, photograph: 1 });
const adminDeed = weighted({
  substitute: 4,
  restore: 4,
  endSubstitution: 1,
  changeRole: 2,
  toggleActive: 2,
});

/** A deed done "during a pull" is saved after the push, while the page is on its way. */
const when = weighted({ now: 7, duringPull: 1 });
const fault = fc.constantFrom<Mode>(
  "normal",
  "offline",
  "lostAnswer",
  "lostAnswer",
  "401",
  "500",
  "loginPage",
);
const kind = <Kind extends string>(name: Kind) => fc.constant(name);

const step = fc.oneof(
  { weight: 30, arbitrary: fc.record({ kind: kind("do"), person, deed: taskDeed, picks, when }) },
  {
    weight: 6,
    arbitrary: fc.record({
      kind: kind("do"),
      person: fc.constantFrom("tiler", "painter"),
      deed: contractorDeed,
      picks,
      when,
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({ kind: kind("do"), person: kind("admin"), deed: adminDeed, picks, when }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      kind: kind("faults"),
      person,
      faults: fc.array(fault, { minLength: 1, maxLength: 3 }),
    }),
  },
  { weight: 10, arbitrary: fc.record({ kind: kind("loseSignal"), person }) },
  { weight: 4, arbitrary: fc.record({ kind: kind("sync"), person }) },
  { weight: 2, arbitrary: fc.record({ kind: kind("restart"), person }) },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: kind("setClock"),
      person,
      daysOff: fc.constantFrom(-730, -1, 0, 1, 365),
    }),
  },
  { weight: 2, arbitrary: fc.record({ kind: kind("allSync") }) },
  { weight: 2, arbitrary: fc.record({ kind: kind("midnight") }) },
);

export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;
export type DoStep = Extract<Step, { kind: "do" }>;

/** Every phone starts with a task that the others have too, so that conflicts come early. */
const OPENING: Step[] = [
  { kind: "do", person: "supervisor", deed: "record", picks: [0, 0, 0], when: "now" },
  { kind: "do", person: "supervisor", deed: "record", picks: [1, 1, 1], when: "now" },
  { kind: "allSync" },
];

export function stepsOf(seed: number): Step[] {
  return [...OPENING, ...fc.sample(step, { seed, numRuns: RANDOM_STEPS, unbiased: true })];
}
