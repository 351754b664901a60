import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { phoneOnFake } from "../../../../test/support/phoneOnFake";

/** A pull brings a task that has a waiting edit, and SQLite fails at laying the edit over it. */
async function failWhileReplaying(failure: string, title = "Mine") {
  const { backend, phone, task } = await phoneOnFake();
  backend.put("task", { ...task, title: "Theirs" });
  backend.beforeNext("GET /sync/pull", async () => {
    await phone.updateTask(task, { title });
    await phone.db().run(
      sql.raw(`CREATE TRIGGER failing BEFORE UPDATE ON rows WHEN new.isEdited
        BEGIN SELECT raise(ROLLBACK, '${failure}'); END`),
    );
  });
  await phone.sync();
  return { phone, task };
}

test("a disk that fills while edits are replayed is told as a full disk", async () => {
  const { phone } = await failWhileReplaying("database or disk is full");

  expect(phone.problem()).toBe("diskFull");
});

test("a disk that fills while edits are replayed leaves them showing", async () => {
  const { phone, task } = await failWhileReplaying("database or disk is full");

  expect((await phone.row("task", task.id))?.title).toBe("Mine");
});

test("a task's title can't make another fault pass for a full disk", async () => {
  const { phone } = await failWhileReplaying("malformed", "Not enough space behind the boiler");

  expect(phone.problem()).toBe("appFault");
});

test("a crash report holds nothing that people typed", async () => {
  const { phone } = await failWhileReplaying("malformed");

  expect(phone.controls.crashes.errors.map(String)).toEqual(["SqliteError: malformed"]);
});
