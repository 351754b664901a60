import { formatAreaPath } from "@plumbmark/shared";
import Box from "lucide-react-native/icons/box";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, type RowProps } from "../../../components/Row";
import { useProject } from "../../../providers/ProjectProvider";
import { isModel } from "../../../services/sheets";
import { dotted } from "../../../services/wording";
import type { DrawingOnPhone } from "./drawingStatus";
import { StatusLine, statusTile } from "./StatusLine";

interface DrawingRowProps extends Pick<RowProps, "depth" | "onPress" | "onLongPress"> {
  drawing: DrawingOnPhone;
  /** Names its area, where the list around it doesn't. */
  showsArea?: boolean;
}

export function DrawingRow({ drawing, showsArea, ...row }: DrawingRowProps): ReactNode {
  const { t } = useTranslation();
  const path = useProject().areaTree.get(drawing.areaId)?.path ?? [];
  const { name, format, version, status } = drawing;
  return (
    <Row
      {...statusTile(isModel(drawing) ? Box : MapIcon, status)}
      title={name}
      subtitle={showsArea ? formatAreaPath(path) : undefined}
      {...row}
    >
      <StatusLine
        status={status}
        note={dotted(format?.toUpperCase(), version > 1 && t("drawings.version", { version }))}
      />
    </Row>
  );
}
