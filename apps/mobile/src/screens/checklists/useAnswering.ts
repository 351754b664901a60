import type { ChecklistResult } from "@plumbmark/shared";
import { useEffect, useEffectEvent, useState } from "react";
import { useShowError } from "../../hooks/useAction";
import { useEdit } from "../../hooks/useEdit";
import { useDevice } from "../../providers/DeviceContext";
import { answerItem, type AnswerChange } from "../../services/checklists/answers";

// Each save is a line of history, so a note is saved when the typing pauses and not at each letter.
const TYPING_PAUSE_MS = 1_500;

export type SavingState = "saved" | "waiting" | "failed";

export interface Answering {
  /** The notes typed on this visit, by item. They show in place of the stored ones. */
  typedNotes: Record<string, string>;
  state: SavingState;
  answer: (itemId: string, result: ChecklistResult) => void;
  typeNote: (itemId: string, note: string) => void;
  saveNotes: () => Promise<void>;
}

/** Saves a checklist as it is filled in. */
export function useAnswering(checklistId: string): Answering {
  const { clock } = useDevice();
  const edit = useEdit();
  const showError = useShowError();
  const [typedNotes, setTypedNotes] = useState<Record<string, string>>({});
  const [savedNotes, setSavedNotes] = useState<Record<string, string>>({});
  const [hasFailed, setFailed] = useState(false);
  const unsaved = Object.entries(typedNotes).filter(
    ([itemId, note]) => savedNotes[itemId] !== note,
  );

  function save(itemId: string, change: AnswerChange): Promise<void> {
    return edit((editor) => answerItem(editor, checklistId, itemId, change));
  }

  async function saveNote([itemId, note]: [string, string]): Promise<void> {
    await save(itemId, { note: note.trim() });
    setSavedNotes((notes) => ({ ...notes, [itemId]: note }));
  }

  async function saveNotes(): Promise<void> {
    try {
      await Promise.all(unsaved.map(saveNote));
      setFailed(false);
    } catch (error) {
      setFailed(true);
      throw error;
    }
  }

  const saveUnasked = useEffectEvent(() => void saveNotes().catch(showError));
  useEffect(() => clock.after(TYPING_PAUSE_MS, () => saveUnasked()), [clock, typedNotes]);

  const unsavedState = hasFailed ? "failed" : "waiting";
  return {
    typedNotes,
    state: unsaved.length === 0 ? "saved" : unsavedState,
    answer: (itemId, result) => void save(itemId, { result }).catch(showError),
    typeNote: (itemId, note) => setTypedNotes((notes) => ({ ...notes, [itemId]: note })),
    saveNotes,
  };
}
