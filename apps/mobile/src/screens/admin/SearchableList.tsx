import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Loading } from "../../components/EmptyState";
import { PLAIN_LIST } from "../../components/plainList";
import { SearchBar } from "../../components/SearchBar";
import { matches } from "../../services/matches";

const SEARCHABLE_FROM = 10;

interface SearchableListProps<Item> {
  /** Undefined while they are read. */
  items: Item[] | undefined;
  /** What a search looks through. */
  textOf: (item: Item) => string;
  row: (item: Item) => ReactElement;
  empty: ReactNode;
}

/** A list that gains a search field once it is longer than a screen. */
export function SearchableList<Item extends { id: string }>({
  items,
  textOf,
  row,
  empty,
}: SearchableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  if (!items) return <Loading />;
  if (items.length === 0) return empty;

  return (
    <>
      {(items.length >= SEARCHABLE_FROM || search !== "") && (
        <SearchBar label={t("general.search")} value={search} onChange={setSearch} />
      )}
      <FlashList
        key={search}
        data={items.filter((item) => matches(textOf(item), search))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => row(item)}
        ListEmptyComponent={<EmptyState icon={SearchX} text={t("general.nothingFound")} />}
        {...PLAIN_LIST}
      />
    </>
  );
}
