import { dayIn, Refusal } from "@plumbmark/shared";
import type { OutboxItem } from "../../apps/mobile/src/db/schema";
import type { SentRequest } from "../fake-backend";
import type { TestServer } from "../support/server";
import { siteOnServer } from "../support/siteOnServer";
import { doDeed } from "./deeds";
import { aHandset, type Handset } from "./handset";
import { takeMoments, type Moment } from "./moments";
import { PEOPLE, type DoStep, type Step } from "./steps";

const STEP_MS = 10_000;
const DAY_MS = 24 * 60 * 60_000;
const MOST_ROUNDS_TO_HEAL = 10;

/** An item as it was queued, with who saved it and when that truly was. */
export type SavedItem = OutboxItem & { memberId: string; at: string };

/** What happened between two times that all phones were at rest. */
export interface Stretch {
  day: string;
  /** The first is how it began. */
  moments: Moment[];
  requests: (SentRequest & { memberId: string })[];
}

export type Run = Awaited<ReturnType<typeof startRun>>;

/** A new project, and five phones that are shared out over the servers at `urls`. */
export async function startRun(server: TestServer, urls: string[]) {
  await takeMoments(server);
  const { backend, site, clock } = await siteOnServer(server);
  const handsets = await Promise.all(
    PEOPLE.map((person, index) => aHandset(backend, urls[index % urls.length], site[person])),
  );
  const saved: SavedItem[] = [];
  const stretches: Stretch[] = [];
  let [latest] = await takeMoments(server);

  async function comeToRest() {
    await Promise.all(handsets.map((handset) => handset.settle()));
    const moments = [latest, ...(await takeMoments(server, latest))];
    latest = moments[moments.length - 1];
    const requests = handsets.flatMap(({ member, requests }) =>
      requests.splice(0).map((request) => ({ ...request, memberId: member.id })),
    );
    stretches.push({ day: dayIn(site.project.timeZone, clock.now()), moments, requests });
    return requests;
  }

  async function save(handset: Handset, { deed, picks }: DoStep) {
    const at = clock.now().toISOString();
    const phone = handset.phone();
    await doDeed(deed, { phone, site, picks, at }).catch((error: unknown) => {
      // The phone said no on the spot, as it should to a viewer.
      if (!(error instanceof Refusal)) throw error;
    });
    const queued = (await phone.outbox()).filter(({ id }) => !saved.some((item) => item.id === id));
    saved.push(...queued.map((item) => ({ ...item, memberId: handset.member.id, at })));
  }

  function sync(handset: Handset) {
    handset.conditions.hasSignal = true;
    return handset.phone().sync();
  }

  async function saveDuringPull(handset: Handset, step: DoStep) {
    handset.conditions.duringNextPull.push(async () => {
      await save(handset, step);
      handset.conditions.faults.unshift("normal", "offline");
    });
    await sync(handset);
    handset.conditions.duringNextPull.length = 0;
  }

  async function perform(step: Step) {
    if (step.kind === "midnight") return clock.advance(DAY_MS);
    if (step.kind === "allSync") return Promise.all(handsets.map(sync));

    const handset = handsets[PEOPLE.indexOf(step.person)];
    const { conditions } = handset;
    if (step.kind === "do") await (step.when === "now" ? save : saveDuringPull)(handset, step);
    if (step.kind === "sync") await sync(handset);
    if (step.kind === "restart") await handset.restart();
    if (step.kind === "faults") conditions.faults = [...step.faults];
    if (step.kind === "loseSignal") conditions.hasSignal = false;
    // A clock that is changed between editing and sending may pick the wrong winner, by design.
    if (step.kind === "setClock" && (await handset.phone().outbox()).length === 0) {
      conditions.clockError = step.daysOff * DAY_MS;
    }
  }

  await comeToRest();
  return {
    backend,
    handsets,
    saved,
    stretches,
    async take(step: Step) {
      clock.advance(STEP_MS);
      await perform(step);
      await comeToRest();
    },
    /** Every line works again, with no event to say so. Only the phones' own timers act. */
    async heal() {
      for (const { conditions } of handsets)
        Object.assign(conditions, { hasSignal: true, faults: [] });
      for (let round = 0; round < MOST_ROUNDS_TO_HEAL; round += 1) {
        await Promise.all(handsets.map((handset) => handset.waitForTimer()));
        const requests = await comeToRest();
        if (requests.every(({ route }) => route.startsWith("GET"))) return;
      }
    },
  };
}
