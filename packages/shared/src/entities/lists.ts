import { z } from "zod";
import { LIMITS } from "../limits";
import { line, listOf, name } from "./fields";
import { syncedRow } from "./syncedRow";

export const standardTextFields = z.object({ text: line });
export const standardTextSchema = syncedRow.extend(standardTextFields.shape);
export type StandardText = z.infer<typeof standardTextSchema>;

export const listFieldFields = z.object({
  name,
  values: listOf(name, LIMITS.listLength).default([]),
});
export const listFieldSchema = syncedRow.extend(listFieldFields.shape);
export type ListField = z.infer<typeof listFieldSchema>;
