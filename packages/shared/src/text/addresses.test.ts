import { expect, test } from "vitest";
import { readAddresses } from "./addresses";

test.each([
  ["commas", "ann@example.com, bo@example.com,"],
  ["semicolons", "ann@example.com;bo@example.com"],
  ["spaces", "ann@example.com bo@example.com"],
  ["Windows line ends", "ann@example.com\r\n\r\nbo@example.com\r\n"],
  ["capitals", "Ann@Example.com\nBO@EXAMPLE.COM"],
  ["repeats", "ann@example.com, bo@example.com, ANN@example.com"],
  ["names", "Ann Berg <ann@example.com>, Bo<bo@example.com>"],
  ["quoted names", '"Berg, Ann" <ann@example.com>, "Ek; Bo" <bo@example.com>'],
  ["Outlook's names", "Berg, Ann <ann@example.com>; 'bo@example.com' <bo@example.com>"],
  ["a column of names", "Ann Berg\tann@example.com\nBo Ek\tbo@example.com"],
  ["links", "mailto:ann@example.com, Bo [mailto:bo@example.com]"],
  ["a full stop", "ann@example.com, bo@example.com."],
])("addresses with %s read like clean ones", (_, pasted) => {
  expect(readAddresses(pasted)).toEqual({
    addresses: ["ann@example.com", "bo@example.com"],
    unreadable: [],
  });
});

test("an apostrophe inside an address stays", () => {
  expect(readAddresses("o'neil@example.com").addresses).toEqual(["o'neil@example.com"]);
});

test.each(["bo.example.com", "bo@example", "bo@@example.com", "Bo Ek"])(
  "%s is named as unreadable",
  (entry) => {
    expect(readAddresses(`ann@example.com, ${entry}`).unreadable).toEqual([entry]);
  },
);

test("an address without its @ is named when only a space parts it from the next", () => {
  expect(readAddresses("bo.example.com ann@example.com").unreadable).toEqual(["bo.example.com"]);
});

test("the start of an address that a stray space has cut off is named", () => {
  expect(readAddresses("ann. berg@example.com").unreadable).toEqual(["ann."]);
});

test("a name that Outlook pasted without its address is named", () => {
  expect(readAddresses("Bo Ek; Ann Berg <ann@example.com>").unreadable).toEqual(["Bo Ek"]);
});
