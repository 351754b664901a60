import { z } from "zod";
import { fraction, name } from "../entities/fields";
import { LIMITS } from "../limits";

/** A place on the upright photo, as fractions of its width and height. */
const point = z.tuple([fraction, fraction]);
export type MarkupPoint = z.infer<typeof point>;

const shapeSchema = z.discriminatedUnion("tool", [
  z.strictObject({ tool: z.literal("pen"), points: z.array(point).min(1) }),
  z.strictObject({ tool: z.literal("arrow"), from: point, to: point }),
  z.strictObject({ tool: z.literal("circle"), centre: point, edge: point }),
  z.strictObject({ tool: z.literal("text"), at: point, text: name }),
]);
export type MarkupShape = z.infer<typeof shapeSchema>;

function countPoints(shapes: MarkupShape[]): number {
  return shapes.reduce((sum, shape) => sum + (shape.tool === "pen" ? shape.points.length : 1), 0);
}

export const markupSchema = z
  .array(shapeSchema)
  .max(LIMITS.markupShapes)
  .refine((shapes) => countPoints(shapes) <= LIMITS.markupPoints);

export function readMarkup(markupJson: string | null): MarkupShape[] {
  return markupJson === null ? [] : markupSchema.parse(JSON.parse(markupJson));
}

export function isMarkupJson(markupJson: string): boolean {
  try {
    readMarkup(markupJson);
    return true;
  } catch {
    return false;
  }
}
