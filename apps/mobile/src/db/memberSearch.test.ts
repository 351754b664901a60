import { expect, test } from "vitest";
import { aMember } from "../../../../test/support/builders";
import { phoneOnFake } from "../../../../test/support/phoneOnFake";
import { searchMembers, type MemberSearch } from "./memberSearch";

async function namesFound(
  query: Partial<MemberSearch>,
  newcomers: Parameters<typeof aMember>[0][] = [],
) {
  const { backend, site, phone } = await phoneOnFake("admin");
  for (const values of newcomers) backend.put("member", aMember(values));
  await phone.sync();
  const members = await searchMembers(phone.db(), site.project.id, {
    search: "",
    limit: 50,
    ...query,
  });
  return members.map(({ name }) => name);
}

test("a page holds the first members by name", async () => {
  expect(await namesFound({ limit: 2 })).toEqual(["Ada Lund", "Ines Holm"]);
});

test.each([
  ["name", "DAHL"],
  ["address", "tom@"],
  ["company", "tilers"],
  ["role and name together", "contractor tom"],
])("a member is found by %s", async (_, search) => {
  expect(await namesFound({ search })).toEqual(["Tom Dahl"]);
});

test("letter case doesn't matter outside ASCII either", async () => {
  expect(await namesFound({ search: "øystein" }, [{ name: "Øystein Ås" }])).toEqual(["Øystein Ås"]);
});

test.each(["*", "%", "?", "["])("%s in a search stands for itself", async (search) => {
  expect(await namesFound({ search })).toEqual([]);
});

test("deactivated members come last", async () => {
  expect((await namesFound({}, [{ name: "Aage Aas", active: false }])).at(-1)).toBe("Aage Aas");
});

test("deactivated members can be left out", async () => {
  const query = { search: "Aas", onlyActive: true };

  expect(await namesFound(query, [{ name: "Aage Aas", active: false }])).toEqual(["Vera Aas"]);
});
