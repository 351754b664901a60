CREATE TABLE `downloads` (
	`url` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`entityId` text NOT NULL,
	`label` text NOT NULL,
	`taskId` text,
	`isDone` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `downloads_wanted` ON `downloads` (`isDone`,`kind`);--> statement-breakpoint
CREATE TABLE `memos` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`projectId` text NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`op` text NOT NULL,
	`payload` text NOT NULL,
	`editedAt` text NOT NULL,
	`createdRow` text,
	`subjectId` text NOT NULL,
	`label` text NOT NULL,
	`state` text DEFAULT 'waiting' NOT NULL,
	`message` text,
	`attempts` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_state` ON `outbox` (`state`,`projectId`);--> statement-breakpoint
CREATE INDEX `outbox_row` ON `outbox` (`entityId`);--> statement-breakpoint
CREATE INDEX `outbox_subject` ON `outbox` (`subjectId`);--> statement-breakpoint
CREATE TABLE `projectCards` (
	`id` text PRIMARY KEY NOT NULL,
	`summary` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pulls` (
	`projectId` text PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`completedAt` text,
	`isRestarting` integer NOT NULL,
	`serverTime` text NOT NULL,
	`clockError` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rows` (
	`key` integer PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`id` text NOT NULL,
	`projectId` text NOT NULL,
	`rootId` text,
	`shown` text NOT NULL,
	`isEdited` integer DEFAULT false NOT NULL,
	`serverCopy` text,
	`isStale` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `rows_id` ON `rows` (`id`,`entity`);--> statement-breakpoint
CREATE INDEX `rows_project` ON `rows` (`projectId`,`entity`,`rootId`);--> statement-breakpoint
CREATE INDEX `rows_memberUser` ON `rows` (`projectId`,`entity`,"shown" ->> 'userId') WHERE "rows"."entity" = 'member';--> statement-breakpoint
CREATE INDEX `rows_memberCompany` ON `rows` (`projectId`,`entity`,"shown" ->> 'companyId') WHERE "rows"."entity" = 'member';--> statement-breakpoint
CREATE INDEX `rows_deleted` ON `rows` (`projectId`,`entity`) WHERE "rows"."shown" ->> 'deleted';--> statement-breakpoint
CREATE TABLE `setupRevisions` (
	`projectId` text PRIMARY KEY NOT NULL,
	`revision` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `taskIndex` (
	`key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`projectId` text NOT NULL,
	`number` integer,
	`status` text NOT NULL,
	`type` text NOT NULL,
	`areaId` text,
	`responsibleCompanyId` text,
	`responsibleMemberId` text,
	`dueDate` text,
	`drawingId` text,
	`pinX` real,
	`pinY` real,
	`lat` real,
	`lng` real,
	`standardTextId` text,
	`checklistId` text,
	`createdBy` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `taskIndex_area` ON `taskIndex` (`projectId`,`areaId`,`number`,`key`,`status`,`type`,`dueDate`,`responsibleCompanyId`,`responsibleMemberId`);--> statement-breakpoint
CREATE INDEX `taskIndex_number` ON `taskIndex` (`number`);--> statement-breakpoint
CREATE INDEX `taskIndex_company` ON `taskIndex` (`responsibleCompanyId`);--> statement-breakpoint
CREATE INDEX `taskIndex_member` ON `taskIndex` (`responsibleMemberId`);--> statement-breakpoint
CREATE INDEX `taskIndex_checklist` ON `taskIndex` (`checklistId`);--> statement-breakpoint
CREATE INDEX `taskIndex_author` ON `taskIndex` (`createdBy`,`drawingId`,`createdAt`);--> statement-breakpoint
CREATE INDEX `taskIndex_pins` ON `taskIndex` (`drawingId`,`projectId`,`key`,`id`,`number`,`status`,`pinX`,`pinY`);--> statement-breakpoint
CREATE INDEX `taskIndex_standardText` ON `taskIndex` (`standardTextId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `uploads` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`projectId` text NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`path` text NOT NULL,
	`label` text NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`message` text,
	`attempts` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `uploads_row` ON `uploads` (`entityId`);--> statement-breakpoint
CREATE INDEX `uploads_state` ON `uploads` (`state`,`attempts`);