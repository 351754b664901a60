import { z } from "zod";
import { isTimeZone } from "../dates";
import { LIMITS } from "../limits";
import { t } from "../texts";

// With the u flag a surrogate matches only when it is half a character. PostgreSQL stores neither.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export function text(maxLength: number): z.ZodString {
  return z
    .string(t("rules.field.required"))
    .trim()
    .max(maxLength, t("rules.field.tooLong", { max: maxLength }))
    .refine((value) => !UNSTORABLE_CHARACTER.test(value), t("rules.field.brokenCharacter"));
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).min(1, t("rules.field.required"));
}

export function listOf<Item extends z.ZodType>(item: Item, maxLength: number): z.ZodArray<Item> {
  return z.array(item).max(maxLength, t("rules.field.tooMany", { max: maxLength }));
}

/** A field that may be empty, and is when left out. */
export function orNull<Value extends z.ZodType>(value: Value): z.ZodDefault<z.ZodNullable<Value>> {
  return value.nullable().default(null);
}

function isInOurEra(date: string): boolean {
  return date >= "1900" && date < "3000";
}

export const id = z.guid().toLowerCase();
export const name = requiredText(LIMITS.nameLength);
export const line = requiredText(LIMITS.lineLength);
export const longText = text(LIMITS.textLength);
export const count = z.int32().min(0);
export const fraction = z.number().min(0).max(1);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const timeZone = name.refine(isTimeZone, t("rules.field.timeZone"));
export const email = requiredText(254).toLowerCase().regex(z.regexes.email, t("rules.field.email"));

/** A day in the project's time zone, as YYYY-MM-DD. */
export const day = z.iso.date(t("rules.field.date")).refine(isInOurEra, t("rules.field.date"));

/** A moment in UTC. Always with milliseconds, so that two of them compare as text. */
export const instant = z.iso
  .datetime({ error: t("rules.field.date"), abort: true })
  .refine(isInOurEra, t("rules.field.date"))
  .overwrite((value) => new Date(value).toISOString());

/** A path on our own server, such as /media/…. */
export const fileAddress = orNull(z.string());
