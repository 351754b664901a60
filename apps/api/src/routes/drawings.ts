import { drawingSchema, field } from "@plumbmark/shared";
import { z } from "zod";
import type { Dependencies } from "../dependencies";
import type { Api } from "../http/api";
import { findDrawing } from "../services/drawings/findDrawing";

export function drawingRoutes(app: Api, dependencies: Dependencies): void {
  app.get(
    "/drawings/:drawingId",
    { schema: { params: z.object({ drawingId: field.id }), response: { 200: drawingSchema } } },
    ({ userId, params }) => findDrawing(dependencies, userId, params.drawingId),
  );
}
