import ListFilter from "lucide-react-native/icons/list-filter";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Loading } from "../../../components/EmptyState";
import { goBack } from "../../../components/Header";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { FilterSheet } from "../../../components/tasks/FilterSheet";
import { isFiltering, NO_FILTER, taskFilterMemo } from "../../../db/taskFilter";
import { useRemembered } from "../../../hooks/useRemembered";
import { useTaskQuery } from "../../../hooks/useTaskQuery";
import { useDevice } from "../../../providers/DeviceContext";
import { useProject } from "../../../providers/ProjectProvider";
import { readMappedSite } from "../../../services/maps/mapTasks";
import { ViewSwitch } from "../ViewSwitch";
import { TaskMap } from "./TaskMap";

/** `drawingId` is the drawing that lies under this screen, if any. */
export function MapScreen({ drawingId }: { drawingId?: string }): ReactNode {
  const { t } = useTranslation();
  const { Map } = useDevice().views;
  const { project } = useProject();
  const [isFilterOpen, setFilterOpen] = useState(false);
  const [remembered, setFilter] = useRemembered(taskFilterMemo(project.id, "pins"));
  const filter = remembered ?? NO_FILTER;
  const site = useTaskQuery(["mappedSite", filter], (db, scope) =>
    readMappedSite(db, scope, filter),
  );

  const actions = (
    <>
      {drawingId !== undefined && <ViewSwitch showing="map" onSwitch={goBack} />}
      <IconButton
        icon={ListFilter}
        label={t("viewer.filterPins")}
        look="header"
        isActive={isFiltering(filter)}
        onPress={() => setFilterOpen(true)}
      />
    </>
  );

  return (
    <Screen title={t("viewer.map")} subtitle={project.name} actions={actions}>
      {!Map && <EmptyState icon={MapPinOff} text={t("mapView.noMapsKey")} />}
      {Map && !site && <Loading />}
      {Map && site && (
        <TaskMap Map={Map} site={site} drawing={site.drawings.find(({ id }) => id === drawingId)} />
      )}
      {isFilterOpen && (
        <FilterSheet filter={filter} onChange={setFilter} onClose={() => setFilterOpen(false)} />
      )}
    </Screen>
  );
}
