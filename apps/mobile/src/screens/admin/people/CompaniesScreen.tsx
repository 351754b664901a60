import { companyFields } from "@plumbmark/shared";
import HardHat from "lucide-react-native/icons/hard-hat";
import type { ReactNode } from "react";
import { useProject } from "../../../providers/ProjectProvider";
import { NameListScreen } from "../NameListScreen";

export function CompaniesScreen(): ReactNode {
  return (
    <NameListScreen
      of="companies"
      icon={HardHat}
      items={useProject().companies}
      nameOf={({ name }) => name}
      subjectOf={(row) => ({ entity: "company", row })}
      rule={companyFields.shape.name}
      add={(editor, name) => editor.create("company", { name })}
      rename={(editor, company, name) => editor.update("company", company, { name })}
    />
  );
}
