import { expect, test } from "vitest";
import { count, day, email, id, instant, line } from "./fields";
import { photoFields } from "./photo";

test.each([
  ["a text", line, "  Crack 🧱 ", "Crack 🧱"],
  ["an address", email, " Sam@Example.COM ", "sam@example.com"],
  ["an id", id, "0A1B2C3D-0000-4000-8000-00000000000F", "0a1b2c3d-0000-4000-8000-00000000000f"],
  ["a moment", instant, "2027-03-01T09:00:00Z", "2027-03-01T09:00:00.000Z"],
])("%s is stored in one spelling", (_name, schema, typed, stored) => {
  expect(schema.parse(typed)).toBe(stored);
});

test.each([
  ["only spaces", line, "   "],
  ["a NUL", line, "a\0b"],
  ["half an emoji", line, "Crack \uD83E"],
  ["a count that overflows its column", count, 2 ** 31],
  ["a day that doesn't exist", day, "2027-02-29"],
  ["the year 0", day, "0000-01-01"],
  ["a moment with no zone", instant, "2027-03-01T09:00:00"],
  ["a moment as PostgreSQL writes it", instant, "2027-03-01 09:00:00+00"],
])("%s is refused", (_name, schema, value) => {
  expect(schema.safeParse(value).success).toBe(false);
});

test("half an emoji can't hide in a markup key that a later one replaces", () => {
  const markupJson = '[{"tool":"text","at":[0,0],"text":"\uD83E","text":"Here"}]';

  expect(photoFields.shape.markupJson.safeParse(markupJson).success).toBe(false);
});
