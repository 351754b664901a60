import type {
  EntityName,
  FileEntity,
  Op,
  ProjectSummary,
  PushItem,
  Rows,
  TaskStatus,
  TaskType,
} from "@plumbmark/shared";
import { sql } from "drizzle-orm";
import { index, integer, real, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

/** Every synced row, as JSON. A field that the server adds needs no migration here. */
export const rows = sqliteTable(
  "rows",
  {
    key: integer().primaryKey(),
    entity: text().$type<EntityName>().notNull(),
    id: text().notNull(),
    projectId: text().notNull(),
    rootId: text(),
    /** What the screens show: the server's row with the waiting outbox items replayed. */
    shown: text({ mode: "json" }).$type<Rows[EntityName]>().notNull(),
    isEdited: integer({ mode: "boolean" }).notNull().default(false),
    /** While it is edited, the row as the server has it. Null if the server doesn't yet. */
    serverCopy: text({ mode: "json" }).$type<Rows[EntityName]>(),
    /** A restarted pull has yet to bring it again. */
    isStale: integer({ mode: "boolean" }).notNull().default(false),
  },
  (table) => [
    uniqueIndex("rows_id").on(table.id, table.entity),
    index("rows_project").on(table.projectId, table.entity, table.rootId),
    index("rows_memberUser")
      .on(table.projectId, table.entity, sql`${table.shown} ->> 'userId'`)
      .where(sql`${table.entity} = 'member'`),
    index("rows_memberCompany")
      .on(table.projectId, table.entity, sql`${table.shown} ->> 'companyId'`)
      .where(sql`${table.entity} = 'member'`),
    index("rows_deleted")
      .on(table.projectId, table.entity)
      .where(sql`${table.shown} ->> 'deleted'`),
  ],
);

/** What lists filter and count live tasks by. Triggers on `rows` keep it, and `taskSearch`. */
export const taskIndex = sqliteTable(
  "taskIndex",
  {
    key: integer().primaryKey(),
    id: text().notNull(),
    projectId: text().notNull(),
    number: integer(),
    status: text().$type<TaskStatus>().notNull(),
    type: text().$type<TaskType>().notNull(),
    areaId: text(),
    responsibleCompanyId: text(),
    responsibleMemberId: text(),
    dueDate: text(),
    drawingId: text(),
    pinX: real(),
    pinY: real(),
    lat: real(),
    lng: real(),
    standardTextId: text(),
    checklistId: text(),
    createdBy: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    // In the list's order. With the last five in it, filtering and counting read nothing else.
    index("taskIndex_area").on(
      table.projectId,
      table.areaId,
      table.number,
      table.key,
      table.status,
      table.type,
      table.dueDate,
      table.responsibleCompanyId,
      table.responsibleMemberId,
    ),
    index("taskIndex_number").on(table.number),
    index("taskIndex_company").on(table.responsibleCompanyId),
    index("taskIndex_member").on(table.responsibleMemberId),
    index("taskIndex_checklist").on(table.checklistId),
    index("taskIndex_author").on(table.createdBy, table.drawingId, table.createdAt),
    index("taskIndex_pins").on(
      table.drawingId,
      table.projectId,
      table.key,
      table.id,
      table.number,
      table.status,
      table.pinX,
      table.pinY,
    ),
    index("taskIndex_standardText").on(table.standardTextId, table.createdAt),
  ],
);

/** Triggers on `rows` count a project's changes to areas and companies, which are seldom. */
export const setupRevisions = sqliteTable("setupRevisions", {
  projectId: text().primaryKey(),
  revision: integer().notNull(),
});

export const outbox = sqliteTable(
  "outbox",
  {
    position: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    projectId: text().notNull(),
    entity: text().$type<EntityName>().notNull(),
    entityId: text().notNull(),
    op: text().$type<Op>().notNull(),
    payload: text({ mode: "json" }).$type<PushItem["payload"]>().notNull(),
    editedAt: text().notNull(),
    /** The whole row that a create makes, to show until the server has it. */
    createdRow: text({ mode: "json" }).$type<Rows[EntityName]>(),
    /** The task, checklist, log or walk that it belongs to, or else its own row. */
    subjectId: text().notNull(),
    /** The subject's name, which the sync screen needs even when the row is gone. */
    label: text().notNull(),
    /** Only waiting items are sent and replayed. A superseded one stays until it has been read. */
    state: text({ enum: ["waiting", "refused", "superseded"] })
      .notNull()
      .default("waiting"),
    message: text(),
    attempts: integer().notNull().default(0),
  },
  (table) => [
    index("outbox_state").on(table.state, table.projectId),
    index("outbox_row").on(table.entityId),
    index("outbox_subject").on(table.subjectId),
  ],
);
export type OutboxItem = typeof outbox.$inferSelect;

/** Files made on this phone. */
export const uploads = sqliteTable(
  "uploads",
  {
    position: integer().primaryKey({ autoIncrement: true }),
    projectId: text().notNull(),
    entity: text().$type<FileEntity>().notNull(),
    entityId: text().notNull(),
    path: text().notNull(),
    label: text().notNull(),
    state: text({ enum: ["pending", "uploaded", "failed"] })
      .notNull()
      .default("pending"),
    message: text(),
    attempts: integer().notNull().default(0),
  },
  (table) => [
    index("uploads_row").on(table.entityId),
    index("uploads_state").on(table.state, table.attempts),
  ],
);
export type Upload = typeof uploads.$inferSelect;

/** The server's files that this phone has, or wants to have. */
export const downloads = sqliteTable(
  "downloads",
  {
    url: text().primaryKey(),
    kind: text({ enum: ["tiles", "file", "photo"] }).notNull(),
    /** The row whose file it is. */
    entityId: text().notNull(),
    label: text().notNull(),
    /** For a photo, the task that it is wanted for as long as that isn't closed. */
    taskId: text(),
    isDone: integer({ mode: "boolean" }).notNull().default(false),
  },
  (table) => [index("downloads_wanted").on(table.isDone, table.kind)],
);
export type Download = Omit<typeof downloads.$inferSelect, "isDone">;

/** How far each opened project has been pulled. */
export const pulls = sqliteTable("pulls", {
  projectId: text().primaryKey(),
  cursor: text().notNull(),
  /** By the phone's clock. Null until the first download has reached its last page. */
  completedAt: text(),
  /** Rows are marked stale, and the last page has yet to come. */
  isRestarting: integer({ mode: "boolean" }).notNull(),
  serverTime: text().notNull(),
  /** The server's clock less the phone's, in milliseconds. */
  clockError: integer().notNull(),
});
export type Pull = typeof pulls.$inferSelect;

/** The server's last list of this user's projects. */
export const projectCards = sqliteTable("projectCards", {
  id: text().primaryKey(),
  summary: text({ mode: "json" }).$type<ProjectSummary>().notNull(),
});

/** What stays on this phone: filters, toggles, and forms that aren't saved yet. */
export const memos = sqliteTable("memos", {
  key: text().primaryKey(),
  value: text({ mode: "json" }).notNull(),
});
