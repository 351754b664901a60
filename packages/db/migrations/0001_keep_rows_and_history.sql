INSERT INTO "installation" DEFAULT VALUES;
--> statement-breakpoint
CREATE FUNCTION refuse_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Rows of "%" are never removed', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
-- The migration that adds an entity's table calls this for it.
CREATE FUNCTION keep_rows_of(table_name text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER keep_rows BEFORE DELETE OR TRUNCATE ON %I EXECUTE FUNCTION refuse_removal()',
    table_name
  );
END $$;
--> statement-breakpoint
SELECT keep_rows_of(table_name) FROM unnest(ARRAY[
  'project', 'company', 'member', 'substitution', 'area', 'drawing', 'modelSet', 'mapLayer',
  'standardText', 'listField', 'checklistTemplate', 'checklist', 'dailyLog', 'siteWalk',
  'voiceNote', 'task', 'photo', 'comment', 'historyEntry', 'notice', 'projectCounter', 'receipt'
]) AS table_name;
--> statement-breakpoint
-- An entry gets a new change number when its task gets new readers. Nothing else may change.
CREATE FUNCTION refuse_altered_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  OLD."changeNumber" := NEW."changeNumber";
  IF OLD::text <> NEW::text THEN
    RAISE EXCEPTION 'History is never altered';
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER keep_history BEFORE UPDATE ON "historyEntry"
  FOR EACH ROW EXECUTE FUNCTION refuse_altered_history();
