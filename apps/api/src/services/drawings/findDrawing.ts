import { tables } from "@plumbmark/db";
import { notFound, type Drawing } from "@plumbmark/shared";
import { and, eq } from "drizzle-orm";
import type { Dependencies } from "../../dependencies";
import { needVisible } from "../projects/membership";
import { readProject } from "../projects/transactions";

const { drawing, member } = tables;

export async function findDrawing(
  dependencies: Dependencies,
  userId: string,
  drawingId: string,
): Promise<Drawing> {
  const [found] = await dependencies.db
    .select({ projectId: drawing.projectId })
    .from(drawing)
    .innerJoin(member, eq(member.projectId, drawing.projectId))
    .where(and(eq(drawing.id, drawingId), eq(member.userId, userId)));
  if (!found) throw notFound("drawing");

  return readProject(dependencies, found.projectId, (project) =>
    needVisible(project, userId, "drawing", drawingId),
  );
}
