import { eq, like } from "drizzle-orm";
import type { z } from "zod";
import type { Db } from "./database";
import { memos } from "./schema";

/** Something that this phone remembers and never syncs. */
export interface Memo<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

export async function readMemo<Value>(db: Db, memo: Memo<Value>): Promise<Value | null> {
  const [found] = await db.select().from(memos).where(eq(memos.key, memo.key));
  return found ? memo.schema.parse(found.value) : null;
}

/** Null forgets it. */
export async function writeMemo<Value>(
  db: Db,
  { key }: Memo<Value>,
  value: Value | null,
): Promise<void> {
  if (value === null) await db.delete(memos).where(eq(memos.key, key));
  else
    await db
      .insert(memos)
      .values({ key, value })
      .onConflictDoUpdate({ target: memos.key, set: { value } });
}

/** Every memo whose key starts with this one's. */
export async function listMemos<Value>(db: Db, { key, schema }: Memo<Value>): Promise<Value[]> {
  const found = await db
    .select()
    .from(memos)
    .where(like(memos.key, `${key}%`));
  return found.map(({ value }) => schema.parse(value));
}
