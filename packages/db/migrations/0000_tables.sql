CREATE TABLE "project" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"timeZone" text NOT NULL,
	"handoverDate" date,
	"archived" boolean NOT NULL,
	"logoUrl" text
);
--> statement-breakpoint
CREATE TABLE "projectCounter" (
	"projectId" uuid PRIMARY KEY NOT NULL,
	"lastChangeNumber" bigint DEFAULT 0 NOT NULL,
	"lastTaskNumber" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "account" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"passwordHash" text NOT NULL,
	"invitedByOperator" boolean DEFAULT false NOT NULL,
	CONSTRAINT "account_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attempt" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passwordReset" (
	"tokenHash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"userId" uuid NOT NULL,
	"tokenHash" text NOT NULL,
	"previousTokenHash" text,
	"expiresAt" timestamp with time zone NOT NULL,
	CONSTRAINT "session_tokenHash_unique" UNIQUE("tokenHash"),
	CONSTRAINT "session_previousTokenHash_unique" UNIQUE("previousTokenHash")
);
--> statement-breakpoint
CREATE TABLE "mail" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"to" text NOT NULL,
	"projectId" uuid,
	"memberId" uuid,
	"changes" json DEFAULT '[]'::json NOT NULL,
	"invitationId" uuid,
	"token" text,
	"state" text DEFAULT 'waiting' NOT NULL,
	"queuedAt" timestamp with time zone NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"triedAt" timestamp with time zone,
	"subject" text DEFAULT '' NOT NULL,
	"reason" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notice" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"historyEntryId" uuid NOT NULL,
	"memberId" uuid NOT NULL,
	"mailId" uuid NOT NULL,
	"state" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "company" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitation" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"projectId" uuid,
	"role" text,
	"companyId" uuid,
	"invitedBy" uuid,
	"state" text DEFAULT 'open' NOT NULL,
	"tokenHash" text NOT NULL,
	"expiresAt" timestamp with time zone NOT NULL,
	CONSTRAINT "invitation_tokenHash_unique" UNIQUE("tokenHash")
);
--> statement-breakpoint
CREATE TABLE "member" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"userId" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"companyId" uuid NOT NULL,
	"role" text NOT NULL,
	"active" boolean NOT NULL,
	"mailOwnChanges" boolean NOT NULL,
	CONSTRAINT "member_userId_projectId_unique" UNIQUE("userId","projectId")
);
--> statement-breakpoint
CREATE TABLE "substitution" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"memberId" uuid NOT NULL,
	"substituteMemberId" uuid NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "area" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"parentId" uuid,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"sort" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drawing" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"areaId" uuid NOT NULL,
	"name" text NOT NULL,
	"format" text,
	"georef" json,
	"version" integer NOT NULL,
	"fileUrl" text,
	"width" integer,
	"height" integer,
	"tilesUrl" text,
	"modelUrl" text,
	"modelOrigin" json,
	"page" integer NOT NULL,
	"firstPageId" uuid,
	"state" text NOT NULL,
	"error" text,
	"warnings" json NOT NULL,
	"earlierVersions" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mapLayer" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"visible" boolean NOT NULL,
	"url" text NOT NULL,
	"layerName" text NOT NULL,
	"tileTemplate" text,
	"minZoom" integer NOT NULL,
	"maxZoom" integer NOT NULL,
	"attribution" text NOT NULL,
	"fileUrl" text,
	"geoJsonUrl" text,
	"state" text NOT NULL,
	"error" text
);
--> statement-breakpoint
CREATE TABLE "modelSet" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"disciplines" json NOT NULL,
	"assembledUrl" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "upload" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "upload_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"projectId" uuid NOT NULL,
	"entity" text NOT NULL,
	"entityId" uuid NOT NULL,
	"fileUrl" text NOT NULL,
	"state" text DEFAULT 'processing' NOT NULL,
	"claimedUntil" timestamp with time zone,
	"starts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checklist" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"templateId" uuid NOT NULL,
	"areaId" uuid NOT NULL,
	"name" text NOT NULL,
	"items" jsonb NOT NULL,
	"answers" json NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checklistTemplate" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"name" text NOT NULL,
	"items" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dailyLog" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"date" date NOT NULL,
	"weather" text NOT NULL,
	"workforce" json NOT NULL,
	"workDone" text NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "siteWalk" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"startedAt" timestamp(3) with time zone NOT NULL,
	"endedAt" timestamp(3) with time zone,
	"track" json NOT NULL,
	"recordings" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "voiceNote" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"siteWalkId" uuid NOT NULL,
	"recordingId" uuid NOT NULL,
	"recordedAt" timestamp(3) with time zone NOT NULL,
	"durationMs" integer NOT NULL,
	"remoteUrl" text
);
--> statement-breakpoint
CREATE TABLE "historyEntry" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"entityType" text NOT NULL,
	"entityId" uuid NOT NULL,
	"actorId" uuid NOT NULL,
	"onBehalfOfId" uuid,
	"action" text NOT NULL,
	"diffJson" text NOT NULL,
	"note" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipt" (
	"id" uuid NOT NULL,
	"memberId" uuid NOT NULL,
	"outcome" text NOT NULL,
	"number" integer,
	"code" text,
	"message" text,
	CONSTRAINT "receipt_id_memberId_pk" PRIMARY KEY("id","memberId")
);
--> statement-breakpoint
CREATE TABLE "comment" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"taskId" uuid NOT NULL,
	"authorId" uuid NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listField" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"name" text NOT NULL,
	"values" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photo" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"parentType" text NOT NULL,
	"parentId" uuid NOT NULL,
	"takenAt" timestamp(3) with time zone NOT NULL,
	"markupJson" text,
	"showsFix" boolean NOT NULL,
	"width" integer,
	"height" integer,
	"lat" double precision,
	"lng" double precision,
	"remoteUrl" text,
	"smallUrl" text
);
--> statement-breakpoint
CREATE TABLE "standardText" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task" (
	"id" uuid PRIMARY KEY NOT NULL,
	"projectId" uuid NOT NULL,
	"rootEntity" text,
	"rootId" uuid,
	"createdBy" uuid,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"updatedAt" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changeNumber" bigint NOT NULL,
	"editTimes" json NOT NULL,
	"number" integer NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"standardTextId" uuid,
	"listValues" json NOT NULL,
	"status" text NOT NULL,
	"moveCount" integer NOT NULL,
	"responsibleCompanyId" uuid,
	"responsibleMemberId" uuid,
	"dueDate" date,
	"areaId" uuid,
	"drawingId" uuid,
	"drawingVersion" integer,
	"pinX" double precision,
	"pinY" double precision,
	"lat" double precision,
	"lng" double precision,
	"modelElementId" text,
	"checklistId" uuid,
	"checklistItemId" uuid,
	CONSTRAINT "task_projectId_number_unique" UNIQUE("projectId","number")
);
--> statement-breakpoint
ALTER TABLE "project" ADD CONSTRAINT "project_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session" ADD CONSTRAINT "session_userId_account_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."account"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail" ADD CONSTRAINT "mail_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail" ADD CONSTRAINT "mail_memberId_member_id_fk" FOREIGN KEY ("memberId") REFERENCES "public"."member"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail" ADD CONSTRAINT "mail_invitationId_invitation_id_fk" FOREIGN KEY ("invitationId") REFERENCES "public"."invitation"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice" ADD CONSTRAINT "notice_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "company" ADD CONSTRAINT "company_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation" ADD CONSTRAINT "invitation_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation" ADD CONSTRAINT "invitation_companyId_company_id_fk" FOREIGN KEY ("companyId") REFERENCES "public"."company"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation" ADD CONSTRAINT "invitation_invitedBy_member_id_fk" FOREIGN KEY ("invitedBy") REFERENCES "public"."member"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member" ADD CONSTRAINT "member_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member" ADD CONSTRAINT "member_userId_account_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."account"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "substitution" ADD CONSTRAINT "substitution_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "area" ADD CONSTRAINT "area_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drawing" ADD CONSTRAINT "drawing_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mapLayer" ADD CONSTRAINT "mapLayer_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "modelSet" ADD CONSTRAINT "modelSet_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload" ADD CONSTRAINT "upload_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist" ADD CONSTRAINT "checklist_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklistTemplate" ADD CONSTRAINT "checklistTemplate_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dailyLog" ADD CONSTRAINT "dailyLog_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "siteWalk" ADD CONSTRAINT "siteWalk_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voiceNote" ADD CONSTRAINT "voiceNote_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "historyEntry" ADD CONSTRAINT "historyEntry_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comment" ADD CONSTRAINT "comment_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listField" ADD CONSTRAINT "listField_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo" ADD CONSTRAINT "photo_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standardText" ADD CONSTRAINT "standardText_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task" ADD CONSTRAINT "task_projectId_project_id_fk" FOREIGN KEY ("projectId") REFERENCES "public"."project"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "project_pull_index" ON "project" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "passwordReset_email_index" ON "passwordReset" USING btree ("email");--> statement-breakpoint
CREATE INDEX "session_userId_index" ON "session" USING btree ("userId");--> statement-breakpoint
CREATE INDEX "mail_failed_index" ON "mail" USING btree ("projectId") WHERE "mail"."state" = 'failed';--> statement-breakpoint
CREATE INDEX "notice_pull_index" ON "notice" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "notice_rootId_projectId_index" ON "notice" USING btree ("rootId","projectId");--> statement-breakpoint
CREATE INDEX "notice_mailId_projectId_index" ON "notice" USING btree ("mailId","projectId");--> statement-breakpoint
CREATE INDEX "company_pull_index" ON "company" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "invitation_projectId_email_index" ON "invitation" USING btree ("projectId","email");--> statement-breakpoint
CREATE INDEX "member_pull_index" ON "member" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "member_companyId_projectId_index" ON "member" USING btree ("companyId","projectId");--> statement-breakpoint
CREATE INDEX "substitution_pull_index" ON "substitution" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "substitution_substituteMemberId_projectId_index" ON "substitution" USING btree ("substituteMemberId","projectId");--> statement-breakpoint
CREATE INDEX "area_pull_index" ON "area" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "drawing_pull_index" ON "drawing" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "mapLayer_pull_index" ON "mapLayer" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "modelSet_pull_index" ON "modelSet" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "upload_entityId_sequence_index" ON "upload" USING btree ("entityId","sequence");--> statement-breakpoint
CREATE INDEX "checklist_pull_index" ON "checklist" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "checklist_items_index" ON "checklist" USING gin ("items" jsonb_path_ops);--> statement-breakpoint
CREATE INDEX "checklistTemplate_pull_index" ON "checklistTemplate" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "dailyLog_pull_index" ON "dailyLog" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "siteWalk_pull_index" ON "siteWalk" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "voiceNote_pull_index" ON "voiceNote" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "historyEntry_pull_index" ON "historyEntry" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "historyEntry_rootId_projectId_index" ON "historyEntry" USING btree ("rootId","projectId");--> statement-breakpoint
CREATE INDEX "comment_pull_index" ON "comment" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "comment_rootId_projectId_index" ON "comment" USING btree ("rootId","projectId");--> statement-breakpoint
CREATE INDEX "listField_pull_index" ON "listField" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "photo_pull_index" ON "photo" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "photo_rootId_projectId_index" ON "photo" USING btree ("rootId","projectId");--> statement-breakpoint
CREATE INDEX "standardText_pull_index" ON "standardText" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "task_pull_index" ON "task" USING btree ("projectId","changeNumber");--> statement-breakpoint
CREATE INDEX "task_areaId_projectId_index" ON "task" USING btree ("areaId","projectId");--> statement-breakpoint
CREATE INDEX "task_responsibleCompanyId_projectId_index" ON "task" USING btree ("responsibleCompanyId","projectId");