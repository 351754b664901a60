import { hash, verify } from "@node-rs/argon2";
import { tables, type Account, type Connection } from "@plumbmark/db";
import { and, eq } from "drizzle-orm";

const { account, member } = tables;

export async function findAccountByEmail(
  connection: Connection,
  email: string,
): Promise<Account | undefined> {
  const [found] = await connection.select().from(account).where(eq(account.email, email));
  return found;
}

export async function needAccount(connection: Connection, userId: string): Promise<Account> {
  const [found] = await connection.select().from(account).where(eq(account.id, userId));
  if (!found) throw new Error(`No account has the id ${userId}`);
  return found;
}

export async function canCreateProjects(
  connection: Connection,
  { id, invitedByOperator }: Account,
): Promise<boolean> {
  if (invitedByOperator) return true;
  const isAdminRow = and(eq(member.userId, id), eq(member.role, "admin"), member.active);
  return (await connection.$count(member, isAdminRow)) > 0;
}

// Argon2id. Normalised first, because keyboards differ in how they compose a letter such as å.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

export function isPasswordOf({ passwordHash }: Account, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize("NFKC"));
}
