import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Loading } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { SearchBar } from "../../../components/SearchBar";
import { TabScreen } from "../../../components/TabScreen";
import { useProject } from "../../../providers/ProjectProvider";
import { DrawingTree } from "./DrawingTree";
import { useAddDrawings } from "./useAddDrawings";
import { useDrawings } from "./useDrawings";

export function DrawingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { maySetUp } = useProject();
  const drawings = useDrawings();
  const adding = useAddDrawings();
  const [search, setSearch] = useState<string | null>(null);

  const actions = (
    <>
      <IconButton
        icon={Search}
        label={t("general.search")}
        look="header"
        isActive={search !== null}
        onPress={() => setSearch(search === null ? "" : null)}
      />
      {maySetUp && (
        <IconButton
          icon={Plus}
          label={t("drawings.add.title")}
          look="header"
          onPress={adding.start}
        />
      )}
    </>
  );
  return (
    <TabScreen actions={actions}>
      {search !== null && (
        <SearchBar label={t("drawings.search")} value={search} onChange={setSearch} autoFocus />
      )}
      {drawings ? (
        <DrawingTree drawings={drawings} search={search ?? ""} onAdd={adding.start} />
      ) : (
        <Loading />
      )}
      {adding.sheet}
    </TabScreen>
  );
}
