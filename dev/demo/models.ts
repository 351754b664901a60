import type { Building } from "./building";
import { demoModelFiles } from "./modelFiles";
import { globalIdOf } from "./modelIfc";
import { create, daysAgo, move } from "./person";
import type { Team } from "./team";

/** The building's two disciplines, and a task on one of its walls. */
export async function addModels(team: Team, { areaId }: Building): Promise<void> {
  async function addDiscipline(name: string, ifc: string): Promise<string> {
    const drawing = create("drawing", { name, areaId, format: "ifc" });
    await team.admin.push([drawing]);
    await team.admin.upload("drawing", drawing.entityId, ifc);
    return drawing.entityId;
  }

  const { architecture, structure } = demoModelFiles();
  const drawingId = await addDiscipline("Architecture", architecture);
  await addDiscipline("Structure", structure);

  const task = create(
    "task",
    {
      type: "supervision",
      title: "Wind barrier torn on the south wall",
      responsibleCompanyId: team.companyIds.builder,
      areaId,
      drawingId,
      drawingVersion: 1,
      modelElementId: globalIdOf("South wall, first floor"),
    },
    daysAgo(3),
  );
  await team.supervisor.push([
    task,
    move(task, { from: "draft", to: "open", moveCount: 0 }, task.editedAt),
  ]);
}
