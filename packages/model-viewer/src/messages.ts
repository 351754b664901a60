import { z } from "zod";

export interface PageDiscipline {
  id: string;
  /** The name of a file beside the page, written with modelScript. */
  scriptFile: string;
  /** The origin that the conversion gave. */
  origin: [number, number, number];
}

const modelElementSchema = z.object({
  globalId: z.string(),
  /** Its name in the model, or its IFC class when it has none. */
  name: z.string(),
  disciplineId: z.string(),
});
export type ModelElement = z.infer<typeof modelElementSchema>;

/** From the app to the page, as JSON, once the page is ready. The page does them in order. */
export type PageCommand =
  /** Shows exactly these disciplines, and loads those that it hasn't yet. */
  | { type: "show"; disciplines: PageDiscipline[] }
  /** Cuts away all above this fraction of the model's height. At 1 nothing is cut. */
  | { type: "cut"; height: number }
  /** Highlights and frames an element of a shown discipline. Null clears the highlight. */
  | { type: "select"; globalId: string | null };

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
