import type { Fields, Substitution } from "@plumbmark/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DateField } from "../../../components/fields/DateField";
import { FormSheet } from "../../../components/FormSheet";
import { Text } from "../../../components/Text";
import { useEdit } from "../../../hooks/useEdit";
import { useProject } from "../../../providers/ProjectProvider";
import { layout } from "../../../theme";
import { MemberField } from "./MemberField";

interface SubstitutionSheetProps {
  /** Undefined for a new one. Of one that exists, only the dates can change. */
  substitution: Substitution | undefined;
  title: string;
  onClose: () => void;
}

type Chosen = Partial<Fields["substitution"]>;

export function SubstitutionSheet({
  substitution,
  title,
  onClose,
}: SubstitutionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useProject();
  const edit = useEdit();
  const [chosen, setChosen] = useState<Chosen>({});
  const choose = (more: Chosen): void => setChosen({ ...chosen, ...more });
  const {
    memberId = "",
    substituteMemberId = "",
    from = today,
    to = from,
  } = { ...substitution, ...chosen };
  const lacksPeople = memberId === "" || substituteMemberId === "";

  async function save(): Promise<void> {
    await edit((editor) =>
      substitution
        ? editor.update("substitution", substitution, { from, to })
        : editor.create("substitution", { memberId, substituteMemberId, from, to }),
    );
    onClose();
  }

  return (
    <FormSheet
      title={title}
      submitLabel={t(lacksPeople ? "admin.substitutes.needsPeople" : "general.save")}
      isDisabled={lacksPeople}
      onSubmit={save}
      onClose={onClose}
      hasChanges={Object.keys(chosen).length > 0}
    >
      {!substitution && (
        <>
          <MemberField
            label={t("admin.substitutes.absent")}
            value={memberId || null}
            onChange={(id) => choose({ memberId: id })}
          />
          <MemberField
            label={t("admin.substitutes.substitute")}
            value={substituteMemberId || null}
            onChange={(id) => choose({ substituteMemberId: id })}
          />
        </>
      )}
      <View style={layout.wrap}>
        <DateField
          label={t("admin.substitutes.from")}
          value={from}
          onChange={(day) => choose({ from: day ?? from })}
        />
        <DateField
          label={t("admin.substitutes.to")}
          value={to}
          onChange={(day) => choose({ to: day ?? to })}
        />
      </View>
      <Text variant="meta">{t("admin.substitutes.hint")}</Text>
    </FormSheet>
  );
}
