import type { CalendarDay, StandardText } from "@plumbmark/shared";
import { z } from "zod";
import type { Db } from "../../db/database";
import { readMemo, writeMemo } from "../../db/memos";
import { listRows } from "../../db/rows";
import { listLastAssignedWith, listMostUsedTexts } from "../../db/tasks";
import { stillResponsible, type TaskValues } from "./taskForm";

const rankingSchema = z.object({ day: z.string(), ids: z.array(z.string()) });

/** The most used first. They are ranked once a day, so that a thumb learns their places. */
export async function listRankedTexts(
  db: Db,
  projectId: string,
  today: CalendarDay,
): Promise<StandardText[]> {
  const memo = { key: `textRanking/${projectId}`, schema: rankingSchema };
  let ranking = await readMemo(db, memo);
  if (ranking?.day !== today) {
    ranking = { day: today, ids: await listMostUsedTexts(db, projectId) };
    await writeMemo(db, memo, ranking);
  }

  const places = new Map(ranking.ids.map((id, place) => [id, place]));
  const placeOf = ({ id }: StandardText): number => places.get(id) ?? places.size;
  const texts = await listRows(db, projectId, "standardText");
  return texts.sort((a, b) => placeOf(a) - placeOf(b));
}

/** By standard text: the company and person that it last went to. */
export async function findUsualResponsibles(
  db: Db,
  texts: StandardText[],
): Promise<Record<string, Partial<TaskValues>>> {
  const lastUses = await listLastAssignedWith(
    db,
    texts.map(({ id }) => id),
  );
  const responsibles = await stillResponsible(db, lastUses);
  return Object.fromEntries(
    lastUses.map((task, index) => [task.standardTextId, responsibles[index]]),
  );
}

/** A standard text replaces the one chosen before it, and never what the person typed. */
export function standardTextChange(
  values: TaskValues,
  chosen: StandardText,
  previous: StandardText | undefined,
): Partial<TaskValues> {
  const isTyped = (text: string): boolean => text.trim() !== "" && text !== previous?.text;
  const keptLines = values.description.split("\n").filter((line) => line !== previous?.text);
  return {
    standardTextId: chosen.id,
    title: isTyped(values.title) ? values.title : chosen.text,
    description: [...keptLines, chosen.text].join("\n").trim(),
  };
}
