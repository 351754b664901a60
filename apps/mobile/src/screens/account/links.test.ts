import { expect, test } from "vitest";
import { routeOfLink } from "./links";

test.each([
  "https://site.example/invite/aB3_dE6-gH9jK2mN5pQ8",
  " <https://site.example/plumbmark/invite/aB3_dE6-gH9jK2mN5pQ8>\n",
  "Accept it here: https://site.example/invite/aB3_dE6-gH9jK2mN5pQ8.",
  "plumbmark://invite/aB3_dE6-gH9jK2mN5pQ8",
  "https://scanner.example/?url=https%3A%2F%2Fsite.example%2Finvite%2FaB3_dE6-gH9jK2mN5pQ8&data=1",
])("%j leads to its invitation", (pasted) => {
  expect(routeOfLink(pasted)).toBe("/invite/aB3_dE6-gH9jK2mN5pQ8");
});

test("an address with no token leads nowhere", () => {
  expect(routeOfLink("https://site.example/invite/")).toBeNull();
});
