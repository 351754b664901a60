import { dayIn, plusDays, TASK_MOVES } from "@plumbmark/shared";
import type { Phone } from "../support/phone";
import type { Site } from "../support/site";
import { tinyJpeg } from "../support/tinyJpeg";
import { PEOPLE, type DoStep } from "./steps";

interface Doing {
  phone: Phone;
  site: Site;
  picks: DoStep["picks"];
  /** The true time. No two steps share one, so it also makes every text and photo unique. */
  at: string;
}

// Few tasks and many hands make for conflicts.
const TASKS_IN_PLAY = 2;

const pick = <Value>(values: readonly Value[], index: number) => values[index % values.length];

/** Does what a person would on their own screen, going by what their phone shows. */
export async function doDeed(deed: DoStep["deed"], doing: Doing): Promise<unknown> {
  const { phone, site, picks, at } = doing;
  const fields = { ...site.taskFields, title: `Recorded ${at}`, ...responsibleParty(doing) };
  const colleague = () => phone.row("member", site[pick(PEOPLE.slice(1), picks[0])].id);

  switch (deed) {
    case "record":
      return phone.recordTask(fields);
    case "draft":
      return phone.edit((editor) => editor.create("task", fields));
    case "substitute":
      return phone.edit((editor) => editor.create("substitution", substitution(doing)));
    case "endSubstitution": {
      const ended = pick(await phone.rows("substitution"), picks[0]);
      return ended && phone.edit((editor) => editor.remove("substitution", ended.id));
    }
    case "changeRole": {
      const member = await colleague();
      const role = pick(["supervisor", "contractor", "viewer"] as const, picks[1]);
      return member && phone.edit((editor) => editor.update("member", member, { role }));
    }
    case "toggleActive": {
      const member =
        (await phone.rows("member")).find(({ active }) => !active) ?? (await colleague());
      return (
        member &&
        phone.edit((editor) => editor.update("member", member, { active: !member.active }))
      );
    }
    case "restore": {
      const task = (await phone.rows("task")).find(({ deleted }) => deleted);
      return task && phone.edit((editor) => editor.restore("task", task.id));
    }
    default:
      return doToTask(deed, doing);
  }
}

async function doToTask(deed: DoStep["deed"], doing: Doing): Promise<unknown> {
  const { phone, picks, at } = doing;
  const task = pick((await phone.rows("task")).slice(-TASKS_IN_PLAY), picks[0]);
  if (!task) return doDeed("record", doing);

  switch (deed) {
    case "retitle":
      return phone.updateTask(task, { title: `Retitled ${at}` });
    case "describe":
      return phone.updateTask(task, { description: `Described ${at}` });
    case "reassign":
      return phone.updateTask(task, responsibleParty(doing));
    case "move":
      return phone.moveTask(task, pick(TASK_MOVES[task.status], picks[1]), `Moved ${at}`);
    case "comment":
      return phone.edit((editor) => editor.create("comment", { taskId: task.id, text: at }));
    case "photograph":
      return phone.addPhoto(task, tinyJpeg(at));
    case "remove":
      return phone.edit((editor) => editor.remove("task", task.id));
  }
}

function responsibleParty({ site, picks }: Doing) {
  const { id, companyId } = pick([site.tiler, site.painter], picks[1]);
  return { responsibleCompanyId: companyId, responsibleMemberId: pick([null, id], picks[2]) };
}

function substitution({ site, picks, at }: Doing) {
  const today = dayIn(site.project.timeZone, new Date(at));
  const [first, last] = pick(
    [
      [0, 0],
      [0, 1],
      [1, 1],
    ],
    picks[2],
  );
  return {
    memberId: site[pick(PEOPLE.slice(0, -1), picks[0])].id,
    substituteMemberId: site[pick(PEOPLE.slice(2), picks[1])].id,
    from: plusDays(today, first),
    to: plusDays(today, last),
  };
}
