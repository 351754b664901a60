import { FlashList } from "@shopify/flash-list";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { EmptyState, Loading } from "../../../components/EmptyState";
import { PLAIN_LIST } from "../../../components/plainList";
import { Screen } from "../../../components/Screen";
import { SearchBar } from "../../../components/SearchBar";
import { useProject } from "../../../providers/ProjectProvider";
import { DrawingRow } from "./DrawingRow";
import { NoDrawings } from "./NoDrawings";
import { findDrawings } from "./treeEntries";
import { useAddDrawings } from "./useAddDrawings";
import { useDrawingLinks, useDrawings } from "./useDrawings";

/** Every sheet and model, each leading to the page where an admin changes it. */
export function ManageDrawingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { areaTree, maySetUp } = useProject();
  const drawings = useDrawings();
  const adding = useAddDrawings();
  const { view, manage = view } = useDrawingLinks();
  const [search, setSearch] = useState("");

  return (
    <Screen
      title={t("drawings.manage")}
      subtitle={drawings && t("drawings.count", { count: drawings.length })}
      footer={
        maySetUp && (
          <Button label={t("drawings.add.title")} icon={Plus} onPress={adding.start} grows />
        )
      }
    >
      <SearchBar label={t("drawings.search")} value={search} onChange={setSearch} />
      {drawings ? (
        <FlashList
          key={search}
          data={findDrawings(areaTree, drawings, search)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <DrawingRow drawing={item} showsArea onPress={() => manage(item)} />
          )}
          ListEmptyComponent={
            search ? <EmptyState icon={SearchX} text={t("general.nothingFound")} /> : <NoDrawings />
          }
          {...PLAIN_LIST}
        />
      ) : (
        <Loading />
      )}
      {adding.sheet}
    </Screen>
  );
}
