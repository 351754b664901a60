import { isAccurate, type Drawing, type LatLng } from "@plumbmark/shared";
import Info from "lucide-react-native/icons/info";
import Layers from "lucide-react-native/icons/layers";
import { useMemo, useState, type ComponentType, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { Overlay } from "../../../components/Overlay";
import { Strip } from "../../../components/Strip";
import { HereCard } from "../../../components/tasks/HereCard";
import { PinCard } from "../../../components/tasks/PinCard";
import type { Fix, MapBounds, MapProps } from "../../../device";
import { useAction } from "../../../hooks/useAction";
import { useLocate } from "../../../hooks/useLocate";
import { useVisibleRoot } from "../../../hooks/useRows";
import { useNewTask } from "../../../hooks/useTaskEditor";
import { useProject } from "../../../providers/ProjectProvider";
import { useToast } from "../../../providers/ToastProvider";
import { describePoorFix } from "../../../services/locate";
import { middleOf } from "../../../services/maps/bounds";
import {
  openingView,
  pinsAround,
  taskIdsAt,
  viewOf,
  type MappedSite,
} from "../../../services/maps/mapTasks";
import { taskAt } from "../../../services/maps/places";
import { layout, tones } from "../../../theme";
import { StackedTasksSheet } from "../viewer/SelectedTask";
import { LocateButton } from "../LocateButton";
import { LayersPanel } from "./LayersPanel";
import { MapFoot } from "./MapFoot";
import { useMapLayers } from "./useMapLayers";

const WORLD: MapBounds = { southWest: { lat: -50, lng: -60 }, northEast: { lat: 70, lng: 60 } };

interface TaskMapProps {
  Map: ComponentType<MapProps>;
  site: MappedSite;
  /** A new task inside this drawing's sheet gets its pin there too. */
  drawing: Drawing | undefined;
}

export function TaskMap({ Map, site, drawing }: TaskMapProps): ReactNode {
  const { t } = useTranslation();
  const { mayRecord } = useProject();
  const toast = useToast();
  const openEditor = useNewTask();
  const layers = useMapLayers();
  const [view, setView] = useState(() => openingView(site, drawing));
  const [middle, setMiddle] = useState(() => middleOf(view ?? WORLD));
  const [fix, setFix] = useState<Fix | null>(null);
  const [tappedIds, setTappedIds] = useState<string[]>([]);
  const [isPanelOpen, setPanelOpen] = useState(false);
  const isStack = tappedIds.length > 1;
  const task = useVisibleRoot("task", isStack ? null : (tappedIds[0] ?? null));
  const deselect = (): void => setTappedIds([]);
  const pins = useMemo(() => pinsAround(middle, site.tasks), [middle, site.tasks]);

  const locate = useLocate((found) => {
    deselect();
    setFix(found);
    if (found) setView(viewOf([found]));
    if (!found || !isAccurate(found)) toast(describePoorFix(found));
  });

  const newTask = useAction(async (position: LatLng) => {
    if (!mayRecord) return;
    await openEditor(taskAt(position, drawing));
    deselect();
    setFix(null);
  });

  const buttons = (
    <>
      <IconButton
        icon={Layers}
        label={t("mapView.panel.title")}
        look="floating"
        onPress={() => setPanelOpen(true)}
      />
      <LocateButton locate={locate} />
    </>
  );
  const counts = { shown: pins.length, count: site.tasks.length };

  return (
    <>
      {counts.shown < counts.count && (
        <Strip icon={Info} text={t("mapView.nearestOnly", counts)} tone={tones.neutral} />
      )}
      <View style={layout.fill}>
        <Map
          bounds={view ?? layers.shapeLayers[0]?.bounds ?? WORLD}
          tileLayers={layers.tileLayers}
          shapeLayers={layers.shapeLayers}
          pins={pins}
          ownPosition={fix}
          onPressPin={(id) => setTappedIds(taskIdsAt(id, site.tasks))}
          onLongPress={newTask.run}
          onMove={setMiddle}
        />
        <Overlay buttons={buttons}>
          {task && <PinCard task={task} onClose={deselect} />}
          {!task && fix && isAccurate(fix) && (
            <HereCard fix={fix} onNewTask={() => newTask.run(fix)} onClose={() => setFix(null)} />
          )}
        </Overlay>
      </View>
      <MapFoot layers={layers.shown} />
      {isStack && (
        <StackedTasksSheet
          taskIds={tappedIds}
          onChoose={(id) => setTappedIds([id])}
          onClose={deselect}
        />
      )}
      {isPanelOpen && <LayersPanel layers={layers} onClose={() => setPanelOpen(false)} />}
    </>
  );
}
