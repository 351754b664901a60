import {
  sheetSizeOf,
  type Drawing,
  type DrawingVersion,
  type Point,
  type Size,
} from "@plumbmark/shared";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Loading } from "../../../components/EmptyState";
import { Viewport } from "../../../components/zoom/Viewport";
import { tilesOf } from "../../../db/downloads";
import { useDownload } from "../../../hooks/useDownload";
import { colours } from "../../../theme";
import { useStage, type Stage } from "./useStage";

interface SheetLoaderProps {
  drawing: Drawing;
  version?: DrawingVersion;
  /** A pin to open on, in place of the whole sheet. */
  startAt?: Point | null;
  children: (stage: Stage, folder: string) => ReactNode;
}

/** Sets the stage once a sheet's tiles are on the phone, and until then says why they aren't. */
export function SheetLoader({
  drawing,
  version = drawing,
  startAt = null,
  children,
}: SheetLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { path, hasFailed } = useDownload(tilesOf(drawing, version));
  const sheet = useMemo(() => sheetSizeOf(version), [version]);

  if (!sheet && drawing.error !== null)
    return <EmptyState icon={CircleAlert} text={drawing.error} />;
  if (!sheet) return <Loading text={t("viewer.processing")} />;
  if (hasFailed) return <EmptyState icon={CloudOff} text={t("viewer.notOnPhone")} />;
  if (path === undefined) return <Loading text={t("viewer.downloading")} />;
  return (
    <Viewport colour={colours.detailPage}>
      {(viewport) => (
        <Staged key={path} sheet={sheet} viewport={viewport} startAt={startAt}>
          {(stage) => children(stage, path)}
        </Staged>
      )}
    </Viewport>
  );
}

interface StagedProps {
  sheet: Size;
  viewport: Size;
  startAt: Point | null;
  children: (stage: Stage) => ReactNode;
}

function Staged({ sheet, viewport, startAt, children }: StagedProps): ReactNode {
  return children(useStage(sheet, viewport, startAt));
}
