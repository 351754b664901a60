import type { Member } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldButton } from "../../../components/fields/FieldButton";
import { SearchBar } from "../../../components/SearchBar";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { useRow } from "../../../hooks/useLocalQuery";
import { layout } from "../../../theme";
import { MemberRow } from "./MemberRow";
import { useMembers } from "./useMembers";

const MOST_SHOWN = 30;

interface MemberFieldProps {
  label: string;
  value: string | null;
  onChange: (memberId: string) => void;
}

/** Any active member. A project may have thousands, so the sheet searches the database. */
export function MemberField(props: MemberFieldProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const chosen = useRow("member", props.value);
  return (
    <>
      <FieldButton label={props.label} text={chosen?.name} onPress={() => setOpen(true)} />
      {isOpen && <MemberPicker {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function MemberPicker({
  label,
  value,
  onChange,
  onClose,
}: MemberFieldProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const members = useMembers({ search, limit: MOST_SHOWN, onlyActive: true });

  function choose({ id }: Member): void {
    onClose();
    onChange(id);
  }

  return (
    <Sheet title={label} onClose={onClose} holdsRows>
      <SearchBar label={t("admin.members.search")} value={search} onChange={setSearch} />
      {members?.map((member) => (
        <MemberRow
          key={member.id}
          member={member}
          isSelected={member.id === value}
          hasChevron={false}
          onPress={() => choose(member)}
        />
      ))}
      {members?.length === 0 && <Text style={layout.padded}>{t("general.nothingFound")}</Text>}
      {members?.length === MOST_SHOWN && (
        <Text style={layout.padded}>{t("admin.members.searchForMore")}</Text>
      )}
    </Sheet>
  );
}
