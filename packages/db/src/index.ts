export * from "./connection";
export * from "./migrations";
export * from "./readRows";
export * as tables from "./schema";
export type { Account, Mail, MailedChange, StoredInvitation, Upload } from "./schema";
export * from "./writeRows";
