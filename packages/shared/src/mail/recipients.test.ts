import { describe, expect, test } from "vitest";
import {
  aHistoryEntry,
  aMember,
  anId,
  aSubstitution,
  aTask,
} from "../../../../test/support/builders";
import type { Member, Substitution, Task } from "../entities";
import { recipientsOf } from "./recipients";

const [builders, tilers, painters] = [anId(), anId(), anId()];
const sam = aMember({ name: "Sam", role: "supervisor", companyId: builders });
const ines = aMember({ name: "Ines", role: "supervisor", companyId: builders });
const tom = aMember({ name: "Tom", role: "contractor", companyId: tilers });
const tia = aMember({ name: "Tia", role: "contractor", companyId: tilers });
const vera = aMember({ name: "Vera", role: "viewer", companyId: tilers });
const pia = aMember({ name: "Pia", role: "contractor", companyId: painters });

const toPainters = { responsibleCompanyId: painters, responsibleMemberId: null };
const standIn = (substitute: Member, absent: Member, values: Partial<Substitution> = {}) =>
  aSubstitution({
    memberId: absent.id,
    substituteMemberId: substitute.id,
    from: "2027-03-01",
    to: "2027-03-12",
    ...values,
  });

interface Scene {
  task?: Partial<Task>;
  change?: Partial<Task>;
  laterInPush?: Partial<Task>;
  actor?: Member;
  /** Members who differ from those above. */
  changed?: Member[];
  substitutions?: Substitution[];
  today?: string;
}

/** Unless told otherwise: Tom fixes an open task that Sam created for him. */
function recipients({
  change = { status: "fixed" },
  actor = tom,
  substitutions = [],
  today = "2027-03-05",
  ...scene
}: Scene = {}) {
  const before = aTask({
    createdBy: sam.id,
    responsibleCompanyId: tilers,
    responsibleMemberId: tom.id,
    ...scene.task,
  });
  const after = { ...before, ...change };
  const members = [sam, ines, tom, tia, vera, pia].map(
    (member) => scene.changed?.find(({ id }) => id === member.id) ?? member,
  );
  const entry = aHistoryEntry({ actorId: actor.id });
  return recipientsOf(
    { before, after, entry },
    { ...after, ...scene.laterInPush },
    { members, substitutions, today },
  );
}

const names = (scene?: Scene) => recipients(scene).map(({ member }) => member.name);

describe("a move", () => {
  test.each([
    ["draft", "open"],
    ["open", "fixed"],
    ["fixed", "closed"],
    ["fixed", "rejected"],
    ["rejected", "fixed"],
    ["closed", "open"],
  ] as const)("from %s to %s mails both the responsible person and the creator", (from, to) => {
    expect(recipients({ task: { status: from }, change: { status: to } })).toEqual([
      { member: tom, reason: "responsible", standsInForId: null },
      { member: sam, reason: "creator", standsInForId: null },
    ]);
  });

  test("mails a creator who is also responsible once", () => {
    expect(
      names({ task: { responsibleCompanyId: builders, responsibleMemberId: sam.id } }),
    ).toEqual(["Sam"]);
  });

  test("of a task that names no person mails the company, viewers aside", () => {
    expect(names({ task: { responsibleMemberId: null } })).toEqual(["Tom", "Tia", "Sam"]);
  });

  test("mails the company too when the named person is a viewer", () => {
    expect(names({ task: { responsibleMemberId: vera.id } })).toEqual([
      "Vera",
      "Tom",
      "Tia",
      "Sam",
    ]);
  });

  test("mails the company when the responsible person is deactivated", () => {
    expect(names({ changed: [{ ...tom, active: false }] })).toEqual(["Tia", "Sam"]);
  });

  test("mails the company when the responsible person has left it", () => {
    expect(names({ changed: [{ ...tom, companyId: painters }] })).toEqual(["Tia", "Sam"]);
  });

  test("doesn't mail a deactivated creator", () => {
    expect(names({ changed: [{ ...sam, active: false }] })).toEqual(["Tom"]);
  });

  test("doesn't mail a creator who can no longer see the task", () => {
    expect(names({ changed: [{ ...sam, role: "contractor" }] })).toEqual(["Tom"]);
  });

  test("doesn't mail a company that lost the task later in the push", () => {
    expect(names({ laterInPush: toPainters })).toEqual(["Pia", "Sam"]);
  });

  test("of a deleted task mails nobody", () => {
    expect(names({ task: { deleted: true }, laterInPush: { deleted: false } })).toEqual([]);
  });

  test("of a task that is deleted later in the push mails nobody", () => {
    expect(names({ laterInPush: { deleted: true } })).toEqual([]);
  });
});

describe("a substitute", () => {
  test("of the responsible person is mailed in that person's place", () => {
    expect(recipients({ substitutions: [standIn(pia, tom)] })).toContainEqual({
      member: pia,
      reason: "responsible",
      standsInForId: tom.id,
    });
  });

  test("of the creator is mailed", () => {
    expect(names({ substitutions: [standIn(ines, sam)] })).toEqual(["Tom", "Sam", "Ines"]);
  });

  test("of one of the company's members is mailed when the task names no person", () => {
    expect(
      names({ task: { responsibleMemberId: null }, substitutions: [standIn(pia, tia)] }),
    ).toContain("Pia");
  });

  test.each(["2027-03-01", "2027-03-12"])(
    "is mailed on %s, at the edge of their dates",
    (today) => {
      expect(names({ substitutions: [standIn(ines, tom)], today })).toContain("Ines");
    },
  );

  test.each(["2027-02-28", "2027-03-13"])("isn't mailed on %s, outside their dates", (today) => {
    expect(names({ substitutions: [standIn(ines, tom)], today })).toEqual(["Tom", "Sam"]);
  });

  test("for two recipients is mailed once", () => {
    expect(names({ substitutions: [standIn(ines, tom), standIn(ines, sam)] })).toEqual([
      "Tom",
      "Sam",
      "Ines",
    ]);
  });

  test("of a substitute isn't mailed", () => {
    expect(names({ substitutions: [standIn(pia, tom), standIn(ines, pia)] })).toEqual([
      "Tom",
      "Sam",
      "Pia",
    ]);
  });

  test("who is deactivated isn't mailed", () => {
    expect(
      names({ substitutions: [standIn(ines, tom)], changed: [{ ...ines, active: false }] }),
    ).toEqual(["Tom", "Sam"]);
  });

  test("whose substitution was deleted isn't mailed", () => {
    expect(names({ substitutions: [standIn(ines, tom, { deleted: true })] })).toEqual([
      "Tom",
      "Sam",
    ]);
  });
});

describe("handing a task over", () => {
  test("to another company mails only that company", () => {
    expect(names({ change: toPainters })).toEqual(["Pia"]);
  });

  test("to another person mails only that person", () => {
    expect(names({ change: { responsibleMemberId: tia.id } })).toEqual(["Tia"]);
  });

  test("mails nobody while it is a draft", () => {
    expect(names({ task: { status: "draft" }, change: toPainters })).toEqual([]);
  });

  test("mails nobody when it is handed on later in the push", () => {
    expect(names({ change: { responsibleMemberId: tia.id }, laterInPush: toPainters })).toEqual([]);
  });
});

test("an edit of any other field mails nobody", () => {
  expect(names({ change: { title: "Two cracked tiles" } })).toEqual([]);
});

describe("someone who has turned off mail about their own changes", () => {
  const changed = [{ ...tom, mailOwnChanges: false }];

  test("isn't mailed about their own move", () => {
    expect(names({ changed, actor: tom })).toEqual(["Sam"]);
  });

  test("is still mailed about someone else's", () => {
    expect(names({ changed, actor: sam })).toEqual(["Tom", "Sam"]);
  });
});
