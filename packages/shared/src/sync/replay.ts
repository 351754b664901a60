import type { PushItem } from "../api";
import type { EntityName, Rows } from "../entities";
import { mergeEdit } from "./merge";
import { readEdit } from "./payloads";
import { movedFields, readMove } from "./proposal";

const AFTER_EVERY_EDIT = "9999";

/**
 * A row as the phone shows it while an item waits. The person's own change always shows:
 * whether it stands is for the server to say.
 */
export function replayItem<Row extends Rows[EntityName]>(row: Row, item: PushItem): Row {
  const touched = { ...row, updatedAt: item.editedAt };
  switch (item.op) {
    case "create":
      return row;
    case "update":
      return {
        ...touched,
        ...mergeEdit(row, readEdit(item.entity, item.payload), AFTER_EVERY_EDIT).values,
      };
    case "statusChange":
      return { ...touched, ...movedFields(row, readMove(item)) };
    case "delete":
      return { ...touched, deleted: true };
    case "restore":
      return { ...touched, deleted: false };
  }
}
