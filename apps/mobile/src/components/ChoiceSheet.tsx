import Check from "lucide-react-native/icons/check";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { matches } from "../services/matches";
import { colours, layout, sizes } from "../theme";
import { Row } from "./Row";
import { SearchBar } from "./SearchBar";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

const SEARCHABLE_FROM = 9;
const MOST_SHOWN = 100;

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  depth?: number;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: Choice<Value>[];
  chosen?: Value;
  onChoose: (value: Value) => void;
  /** Also called just before onChoose. */
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  chosen,
  onChoose,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const found = choices.filter(({ label, detail = "" }) => matches(`${label} ${detail}`, search));

  function choose(value: Value): void {
    onClose();
    onChoose(value);
  }

  return (
    <Sheet title={title} onClose={onClose} holdsRows>
      {choices.length >= SEARCHABLE_FROM && (
        <SearchBar label={t("general.search")} value={search} onChange={setSearch} />
      )}
      {found.slice(0, MOST_SHOWN).map(({ value, label, detail, depth }, index) => (
        <Row
          key={index}
          title={label}
          subtitle={detail}
          depth={depth}
          isSelected={value === chosen}
          trailing={value === chosen && <Check size={sizes.icon} color={colours.primary} />}
          hasChevron={false}
          onPress={() => choose(value)}
        />
      ))}
      {found.length === 0 && <Text style={layout.padded}>{t("general.nothingFound")}</Text>}
      {found.length > MOST_SHOWN && (
        <Text style={layout.padded}>
          {t("general.searchForMore", { count: found.length - MOST_SHOWN })}
        </Text>
      )}
    </Sheet>
  );
}
