import { standardTextFields } from "@plumbmark/shared";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import type { ReactNode } from "react";
import { useRows } from "../../../hooks/useRows";
import { alphabetically } from "../../../services/alphabetically";
import { NameListScreen } from "../NameListScreen";

export function StandardTextsScreen(): ReactNode {
  const texts = useRows("standardText");
  return (
    <NameListScreen
      of="texts"
      icon={MessageSquareText}
      items={texts && [...texts].sort((a, b) => alphabetically(a.text, b.text))}
      nameOf={({ text }) => text}
      subjectOf={(row) => ({ entity: "standardText", row })}
      rule={standardTextFields.shape.text}
      add={(editor, text) => editor.create("standardText", { text })}
      rename={(editor, row, text) => editor.update("standardText", row, { text })}
    />
  );
}
