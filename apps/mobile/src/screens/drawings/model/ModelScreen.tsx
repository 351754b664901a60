import type { Discipline, Drawing } from "@plumbmark/shared";
import { useQuery } from "@tanstack/react-query";
import Box from "lucide-react-native/icons/box";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { EmptyState, Loading } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { Strip } from "../../../components/Strip";
import { useShowError } from "../../../hooks/useAction";
import { RETRY_INTERVAL_MS } from "../../../hooks/useDownload";
import { useRows, useVisibleRoot } from "../../../hooks/useRows";
import { useAccount } from "../../../providers/AccountProvider";
import { prepareModelPage } from "../../../services/models/modelPage";
import { rowLabel } from "../../../services/rowLabel";
import { isModel } from "../../../services/sheets";
import { listed } from "../../../services/wording";
import { tones } from "../../../theme";
import { ModelViewer } from "./ModelViewer";

/** With a task, it opens on that task's element. */
export function ModelScreen({ taskId }: { taskId?: string }): ReactNode {
  const { t } = useTranslation();
  const modelSets = useRows("modelSet");
  const models = useRows("drawing")?.filter(isModel);
  const task = useVisibleRoot("task", taskId ?? null);

  return (
    <Screen
      title={t("words.entity.modelSet")}
      subtitle={task ? rowLabel({ entity: "task", row: task }) : undefined}
    >
      {modelSets && models && task !== undefined ? (
        <Assembly
          models={models}
          disciplines={modelSets[0]?.disciplines ?? []}
          startAt={task?.modelElementId ?? null}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

interface AssemblyProps {
  models: Drawing[];
  disciplines: Discipline[];
  startAt: string | null;
}

/** Says how far the server has come. */
function Assembly(props: AssemblyProps): ReactNode {
  const { t } = useTranslation();
  const processing = props.models.filter(({ state }) => state === "processing");
  const failure = props.models.find(({ state }) => state === "failed")?.error;

  if (props.disciplines.length === 0) {
    if (processing.length > 0) return <Loading text={t("modelView.processing")} />;
    return <EmptyState icon={failure ? CircleAlert : Box} text={failure ?? t("modelView.empty")} />;
  }
  return (
    <>
      {processing.length > 0 && (
        <Strip
          icon={Hourglass}
          text={t("modelView.stillProcessing", namesOf(processing))}
          tone={tones.neutral}
        />
      )}
      <Download {...props} />
    </>
  );
}

/** Opens the viewer on the disciplines that are on the phone, and keeps trying for the others. */
function Download({ models, disciplines, startAt }: AssemblyProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [problem, setProblem] = useState("");
  const showError = useShowError(setProblem);
  const {
    data: page,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["modelPage", disciplines],
    queryFn: () =>
      prepareModelPage(account, disciplines).catch((error: unknown) => {
        showError(error);
        throw error;
      }),
    staleTime: Infinity,
    refetchInterval: (query) => (query.state.data?.missing.length ? RETRY_INTERVAL_MS : false),
  });

  if (isError) {
    return (
      <EmptyState icon={CircleAlert} text={problem}>
        <Button label={t("general.tryAgain")} onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  if (!page) return <Loading text={t("modelView.opening")} />;
  if (page.disciplines.length === 0)
    return <EmptyState icon={CloudOff} text={t("modelView.notOnPhone")} />;
  return (
    <>
      {page.missing.length > 0 && (
        <Strip
          icon={CloudOff}
          text={t("modelView.missing", namesOf(page.missing))}
          tone={tones.warning}
        />
      )}
      <ModelViewer page={page} models={models} startAt={startAt} />
    </>
  );
}

function namesOf(parts: { name: string }[]): { names: string } {
  return { names: listed(parts.map(({ name }) => name)) };
}
