import { z } from "zod";

const pageDisciplineSchema = z.object({
  id: z.string(),
  /** The name of a file beside the page, written with modelScript. */
  scriptFile: z.string(),
  /** The origin that the conversion gave. */
  origin: z.tuple([z.number(), z.number(), z.number()]),
});
export type PageDiscipline = z.infer<typeof pageDisciplineSchema>;

const modelElementSchema = z.object({
  globalId: z.string(),
  /** Its name in the model, or its IFC class when it has none. */
  name: z.string(),
  disciplineId: z.string(),
});
export type ModelElement = z.infer<typeof modelElementSchema>;

/** From the app to the page, as JSON, once the page is ready. The page does them in order. */
export const pageCommandSchema = z.discriminatedUnion("type", [
  /** Shows exactly these disciplines, and loads those that it hasn't yet. */
  z.object({ type: z.literal("show"), disciplines: z.array(pageDisciplineSchema) }),
  /** Cuts away all above this fraction of the model's height. At 1 nothing is cut. */
  z.object({ type: z.literal("cut"), height: z.number().min(0).max(1) }),
  /** Highlights and frames an element of a shown discipline. Null clears the highlight. */
  z.object({ type: z.literal("select"), globalId: z.string().nullable() }),
]);
export type PageCommand = z.infer<typeof pageCommandSchema>;

/** From the page to the app, as JSON. */
export const pageEventSchema = z.discriminatedUnion("type", [
  /** The page is listening. Commands sent before this are lost. */
  z.object({ type: z.literal("ready") }),
  /** Ends each "show", after a "failed" for any discipline that didn't load. */
  z.object({ type: z.literal("loaded") }),
  /** With no discipline, the page can't draw at all. */
  z.object({ type: z.literal("failed"), disciplineId: z.string().nullable() }),
  /** Answers a tap or a "select". Null: nothing was there, or its discipline is now hidden. */
  z.object({ type: z.literal("selected"), element: modelElementSchema.nullable() }),
]);
export type PageEvent = z.infer<typeof pageEventSchema>;
