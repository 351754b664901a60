import { useEffect, useEffectEvent, useState } from "react";
import type { Db } from "../../db/database";
import type { TaskScope } from "../../db/taskFilter";
import { useShowError } from "../../hooks/useAction";
import { useKeepAwake } from "../../hooks/useKeepAwake";
import { useAccount } from "../../providers/AccountProvider";
import { useDevice } from "../../providers/DeviceContext";
import { useProject } from "../../providers/ProjectProvider";
import { buildReport, type BuiltReport } from "../../services/reports/buildReport";
import type { Outline } from "../../services/reports/outline";

export type ReadOutline = (db: Db, scope: TaskScope) => Promise<Outline>;

interface ReportState {
  /** Null until it is built. */
  report: BuiltReport | null;
  percent: number;
  error: string | null;
  buildAgain: () => void;
}

export function useReport(readOutline: ReadOutline): ReportState {
  const account = useAccount();
  const device = useDevice();
  const scope = useProject();
  const [attempt, setAttempt] = useState(1);
  const [report, setReport] = useState<BuiltReport | null>(null);
  const [percent, setPercent] = useState(0);
  const [error, setError] = useState<string | null>(null);
  const showError = useShowError(setError);
  useKeepAwake(!report && !error);

  const build = useEffectEvent((signal: AbortSignal) => {
    const onProgress = (fraction: number): void => setPercent(Math.floor(fraction * 100));
    readOutline(account.database.db, scope)
      .then((outline) => buildReport(account, device, outline, { onProgress, signal }))
      .then(setReport, showError);
  });

  useEffect(() => {
    const controller = new AbortController();
    build(controller.signal);
    return () => controller.abort();
  }, [attempt]);

  function buildAgain(): void {
    setReport(null);
    setPercent(0);
    setError(null);
    setAttempt(attempt + 1);
  }

  return { report, percent, error, buildAgain };
}
