import { useState, type ReactNode } from "react";
import { useSubmit } from "../hooks/useSubmit";
import { Button } from "./Button";
import { DiscardSheet } from "./ConfirmSheet";
import { ErrorStrip } from "./ErrorStrip";
import { Sheet } from "./Sheet";

interface FormSheetProps {
  title: string;
  submitLabel: string;
  /** Saves, and closes the sheet itself. A failure is shown in the sheet. */
  onSubmit: () => Promise<unknown>;
  onClose: () => void;
  /** Closing then asks first. */
  hasChanges: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

/** A small form in a sheet. */
export function FormSheet({
  title,
  submitLabel,
  onSubmit,
  onClose,
  hasChanges,
  isDisabled,
  children,
}: FormSheetProps): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const submit = useSubmit(onSubmit);

  return (
    <>
      <Sheet
        title={title}
        onClose={hasChanges ? () => setAsking(!isAsking) : onClose}
        footer={
          <Button
            label={submitLabel}
            onPress={submit.run}
            isBusy={submit.isBusy}
            isDisabled={isDisabled}
            grows
          />
        }
      >
        <ErrorStrip message={submit.error} />
        {children}
      </Sheet>
      {isAsking && <DiscardSheet onConfirm={onClose} onClose={() => setAsking(false)} />}
    </>
  );
}
