-- Trigrams find any part of a word, in any letter case and script.
CREATE VIRTUAL TABLE taskSearch USING fts5(text, tokenize = 'trigram remove_diacritics 1');

-- The columns of taskIndex, in that table's order.
CREATE VIEW taskToIndex AS
SELECT
  key, id, projectId, shown ->> 'number', shown ->> 'status', shown ->> 'type', shown ->> 'areaId',
  shown ->> 'responsibleCompanyId', shown ->> 'responsibleMemberId', shown ->> 'dueDate',
  shown ->> 'drawingId', shown ->> 'pinX', shown ->> 'pinY', shown ->> 'lat', shown ->> 'lng',
  shown ->> 'standardTextId', shown ->> 'checklistId', shown ->> 'createdBy', shown ->> 'createdAt'
FROM rows WHERE entity = 'task' AND NOT shown ->> 'deleted';

CREATE TRIGGER taskAdded AFTER INSERT ON rows WHEN new.entity = 'task' BEGIN
  INSERT INTO taskIndex SELECT * FROM taskToIndex WHERE key = new.key;
  INSERT INTO taskSearch (rowid, text)
  VALUES (new.key, concat_ws(' ', new.shown ->> 'title', new.shown ->> 'description'));
END;

-- The server's answer to an edit mostly differs from what is shown in these three alone.
CREATE TRIGGER taskChanged AFTER UPDATE OF shown ON rows
WHEN new.entity = 'task'
  AND json_remove(new.shown, '$.changeNumber', '$.updatedAt', '$.editTimes')
    <> json_remove(old.shown, '$.changeNumber', '$.updatedAt', '$.editTimes')
BEGIN
  DELETE FROM taskIndex WHERE key = old.key;
  INSERT INTO taskIndex SELECT * FROM taskToIndex WHERE key = new.key;
END;

CREATE TRIGGER taskReworded AFTER UPDATE OF shown ON rows
WHEN new.entity = 'task' AND (
  new.shown ->> 'title' <> old.shown ->> 'title'
  OR new.shown ->> 'description' <> old.shown ->> 'description'
) BEGIN
  UPDATE taskSearch SET text = concat_ws(' ', new.shown ->> 'title', new.shown ->> 'description')
  WHERE rowid = new.key;
END;

CREATE TRIGGER taskDropped AFTER DELETE ON rows WHEN old.entity = 'task' BEGIN
  DELETE FROM taskIndex WHERE key = old.key;
  DELETE FROM taskSearch WHERE rowid = old.key;
END;

CREATE TRIGGER setupAdded AFTER INSERT ON rows WHEN new.entity IN ('area', 'company') BEGIN
  INSERT INTO setupRevisions (projectId, revision) VALUES (new.projectId, 1)
  ON CONFLICT DO UPDATE SET revision = revision + 1;
END;

CREATE TRIGGER setupChanged AFTER UPDATE OF shown ON rows WHEN new.entity IN ('area', 'company') BEGIN
  INSERT INTO setupRevisions (projectId, revision) VALUES (new.projectId, 1)
  ON CONFLICT DO UPDATE SET revision = revision + 1;
END;

CREATE TRIGGER setupDropped AFTER DELETE ON rows WHEN old.entity IN ('area', 'company') BEGIN
  INSERT INTO setupRevisions (projectId, revision) VALUES (old.projectId, 1)
  ON CONFLICT DO UPDATE SET revision = revision + 1;
END;
