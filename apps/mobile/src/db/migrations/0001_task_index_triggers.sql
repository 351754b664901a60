-- Trigrams find any part of a word, in any letter case and script.
CREATE VIRTUAL TABLE taskSearch USING fts5(text, tokenize = 'trigram remove_diacritics 1');

CREATE TRIGGER taskAdded AFTER INSERT ON rows WHEN new.entity = 'task' BEGIN
  INSERT INTO taskIndex (
    key, id, projectId, number, status, type, areaId, responsibleCompanyId,
    responsibleMemberId, dueDate, drawingId, pinX, pinY, lat, lng, standardTextId,
    checklistId, createdBy, createdAt
  ) SELECT
    new.key, new.id, new.projectId, new.shown ->> 'number', new.shown ->> 'status',
    new.shown ->> 'type', new.shown ->> 'areaId', new.shown ->> 'responsibleCompanyId',
    new.shown ->> 'responsibleMemberId', new.shown ->> 'dueDate', new.shown ->> 'drawingId',
    new.shown ->> 'pinX', new.shown ->> 'pinY', new.shown ->> 'lat', new.shown ->> 'lng',
    new.shown ->> 'standardTextId', new.shown ->> 'checklistId', new.shown ->> 'createdBy',
    new.shown ->> 'createdAt'
  WHERE NOT new.shown ->> 'deleted';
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
  INSERT INTO taskIndex (
    key, id, projectId, number, status, type, areaId, responsibleCompanyId,
    responsibleMemberId, dueDate, drawingId, pinX, pinY, lat, lng, standardTextId,
    checklistId, createdBy, createdAt
  ) SELECT
    new.key, new.id, new.projectId, new.shown ->> 'number', new.shown ->> 'status',
    new.shown ->> 'type', new.shown ->> 'areaId', new.shown ->> 'responsibleCompanyId',
    new.shown ->> 'responsibleMemberId', new.shown ->> 'dueDate', new.shown ->> 'drawingId',
    new.shown ->> 'pinX', new.shown ->> 'pinY', new.shown ->> 'lat', new.shown ->> 'lng',
    new.shown ->> 'standardTextId', new.shown ->> 'checklistId', new.shown ->> 'createdBy',
    new.shown ->> 'createdAt'
  WHERE NOT new.shown ->> 'deleted';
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
