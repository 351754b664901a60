import type { Dependencies } from "./dependencies";
import { convertUpload } from "./services/drawings/convertUpload";
import { startWorker, type Worker } from "./services/jobs/worker";
import { deliverMail } from "./services/mail/deliverMail";
import { SMTP_CONNECTIONS } from "./services/mail/mailer";
import { sweep } from "./services/sweep";

/** Each queue has a worker of its own, so a long conversion never holds mail up. */
export function startWorkers(dependencies: Dependencies): Worker[] {
  return [
    startWorker(dependencies, {
      queue: "mail",
      atOnce: SMTP_CONNECTIONS,
      pollMs: 100,
      handle: deliverMail,
    }),
    startWorker(dependencies, {
      queue: "conversion",
      atOnce: 2,
      pollMs: 250,
      handle: convertUpload,
    }),
    startWorker(dependencies, { queue: "sweep", atOnce: 1, pollMs: 60_000, handle: sweep }),
  ];
}
