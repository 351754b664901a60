import { useState, type ReactNode } from "react";
import { ChoiceSheet, type Choice } from "../ChoiceSheet";
import { FieldButton } from "./FieldButton";

interface ChoiceFieldProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  return (
    <>
      <FieldButton
        label={label}
        text={value === null ? undefined : chosen?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          choices={choices}
          chosen={chosen?.value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
