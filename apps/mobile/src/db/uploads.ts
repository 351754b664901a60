import { and, desc, eq, lte, ne, sql } from "drizzle-orm";
import { isIn, type Db } from "./database";
import { outbox, uploads, type Upload } from "./schema";

const awaitsItsRow = sql`EXISTS (
  SELECT 1 FROM ${outbox} WHERE ${outbox.entityId} = ${uploads.entityId} AND ${outbox.op} = 'create')`;
// Two versions of one drawing must arrive in the order that they were picked.
const awaitsEarlierVersion = sql`EXISTS (
  SELECT 1 FROM ${uploads} AS earlier INDEXED BY uploads_row
  WHERE earlier.entityId = ${uploads.entityId} AND earlier.position < ${uploads.position}
    AND earlier.state = 'pending')`;

/** Those tried least come first, so that one bad file never stands in the way of the rest. */
export function listSendable(db: Db): Promise<Upload[]> {
  return db
    .select()
    .from(uploads)
    .where(
      and(eq(uploads.state, "pending"), sql`NOT ${awaitsItsRow} AND NOT ${awaitsEarlierVersion}`),
    )
    .orderBy(uploads.attempts, uploads.position);
}

export function listUnsentUploads(db: Db): Promise<Upload[]> {
  return db.select().from(uploads).where(ne(uploads.state, "uploaded")).orderBy(uploads.position);
}

/** The latest file that this phone made for a row. */
export async function findUpload(db: Db, entityId: string): Promise<Upload | null> {
  const [upload] = await db
    .select()
    .from(uploads)
    .where(eq(uploads.entityId, entityId))
    .orderBy(desc(uploads.position))
    .limit(1);
  return upload ?? null;
}

export async function updateUpload(
  tx: Db,
  { position }: Upload,
  changes: Partial<Upload>,
): Promise<void> {
  await tx.update(uploads).set(changes).where(eq(uploads.position, position));
}

export async function forgetUpload(tx: Db, { position }: Upload): Promise<void> {
  await tx.delete(uploads).where(eq(uploads.position, position));
}

/** An earlier version that failed goes too: retried later, it would replace the newer one. */
export function forgetVersionsUpTo(tx: Db, { entityId, position }: Upload): Promise<Upload[]> {
  return tx
    .delete(uploads)
    .where(and(eq(uploads.entityId, entityId), lte(uploads.position, position)))
    .returning();
}

export async function retryUploads(tx: Db, failed: Upload[]): Promise<void> {
  const positions = failed.map((upload) => upload.position);
  await tx
    .update(uploads)
    .set({ state: "pending", attempts: 0, message: null })
    .where(and(eq(uploads.state, "failed"), isIn(uploads.position, positions)));
}
