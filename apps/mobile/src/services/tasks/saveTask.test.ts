import { expect, test } from "vitest";
import { PROJECT_ID } from "../../../../../test/support/builders";
import { phoneOnFake } from "../../../../../test/support/phoneOnFake";
import { discardRefused, findRefusedTask, resendRefused } from "../../sync/refusedWork";
import { saveTaskForm } from "./saveTask";
import { taskValuesSchema } from "./taskForm";

test.each([
  ["resent", resendRefused],
  ["discarded", discardRefused],
])(
  "a correction is saved even if the refused task was %s while the editor was open",
  async (_what, settle) => {
    const { backend, site, phone } = await phoneOnFake();
    backend.setMode("400", "POST /sync/push");
    const { id } = await phone.recordTask(site.taskFields);
    await phone.sync();
    const opened = await findRefusedTask(phone.db(), id);
    backend.setMode("normal");
    await settle(phone.account(), id);

    const values = taskValuesSchema.parse({ ...opened, title: "Corrected" });
    await saveTaskForm(phone.account(), PROJECT_ID, {
      taskId: id,
      opened,
      values,
      isCorrection: true,
      isTouched: true,
    });
    await phone.sync();

    expect(backend.rows("task").find((task) => task.id === id)).toMatchObject({
      title: "Corrected",
      status: "open",
    });
  },
);
