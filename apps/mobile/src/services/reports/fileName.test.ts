import { expect, test } from "vitest";
import { reportFileName } from "./fileName";

test("a name holds nothing that a path or an address would read", () => {
  expect(reportFileName(["../Block A/B: 50% #2?", "Task report"], null)).toBe(
    "Block-A-B-50-2-Task-report.pdf",
  );
});

test("a name keeps letters of any script", () => {
  expect(reportFileName(["Bjørvika 港"], null)).toBe("Bjørvika-港.pdf");
});

test("parts are numbered so that they sort in order", () => {
  expect(reportFileName(["Quay"], 2)).toBe("Quay-Part-02.pdf");
});

test("the longest names fit a file system's 255 bytes", () => {
  const name = reportFileName(["𠮷".repeat(100), "𠮷".repeat(100), "2027-03-01"], 120);

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
