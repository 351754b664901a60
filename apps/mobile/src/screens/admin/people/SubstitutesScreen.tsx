import { formatDay, isActiveOn, type CalendarDay, type Substitution } from "@plumbmark/shared";
import { compareAsc } from "date-fns";
import Plus from "lucide-react-native/icons/plus";
import UserCheck from "lucide-react-native/icons/user-check";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { DeleteButton } from "../../../components/DeleteButton";
import { EmptyState } from "../../../components/EmptyState";
import { Pill } from "../../../components/Pill";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { useMemberNames, useRows } from "../../../hooks/useRows";
import { useProject } from "../../../providers/ProjectProvider";
import { tones } from "../../../theme";
import { SearchableList } from "../SearchableList";
import { SubstitutionSheet } from "./SubstitutionSheet";

const PHASE_TONES = { active: tones.success, planned: tones.info, ended: tones.neutral };

function phaseOn(today: CalendarDay, substitution: Substitution): keyof typeof PHASE_TONES {
  if (isActiveOn(substitution, today)) return "active";
  return today < substitution.from ? "planned" : "ended";
}

/** Those to come by their first day, and then the ended ones, the latest first. */
function inOrder(substitutions: Substitution[], today: CalendarDay): Substitution[] {
  const byStart = [...substitutions].sort((a, b) => compareAsc(a.from, b.from));
  const hasEnded = (substitution: Substitution): boolean => substitution.to < today;
  return [...byStart.filter((one) => !hasEnded(one)), ...byStart.filter(hasEnded).reverse()];
}

export function SubstitutesScreen(): ReactNode {
  const { t } = useTranslation();
  const { today, maySetUp } = useProject();
  const substitutions = useRows("substitution");
  const nameOf = useMemberNames(
    substitutions?.flatMap((one) => [one.memberId, one.substituteMemberId]) ?? [],
  );
  const [opened, setOpened] = useState<{ substitution?: Substitution } | null>(null);

  function pairOf({ memberId, substituteMemberId }: Substitution): string {
    return t("admin.substitutes.pair", {
      substitute: nameOf(substituteMemberId),
      absent: nameOf(memberId),
    });
  }

  function row(substitution: Substitution): ReactElement {
    const phase = phaseOn(today, substitution);
    const [from, to] = [formatDay(substitution.from, today), formatDay(substitution.to, today)];
    return (
      <Row
        title={pairOf(substitution)}
        subtitle={from === to ? from : t("admin.substitutes.range", { from, to })}
        trailing={<Pill text={t(`admin.substitutes.phase.${phase}`)} tone={PHASE_TONES[phase]} />}
        onPress={maySetUp ? () => setOpened({ substitution }) : undefined}
        control={
          maySetUp && (
            <DeleteButton subject={{ entity: "substitution", row: substitution }} place="row" />
          )
        }
      />
    );
  }

  return (
    <Screen
      title={t("admin.substitutes.title")}
      footer={
        maySetUp && (
          <Button
            label={t("admin.substitutes.add")}
            icon={Plus}
            onPress={() => setOpened({})}
            grows
          />
        )
      }
    >
      <SearchableList
        items={substitutions && inOrder(substitutions, today)}
        textOf={pairOf}
        row={row}
        empty={<EmptyState icon={UserCheck} text={t("admin.substitutes.empty")} />}
      />
      {opened && (
        <SubstitutionSheet
          substitution={opened.substitution}
          title={opened.substitution ? pairOf(opened.substitution) : t("admin.substitutes.add")}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
