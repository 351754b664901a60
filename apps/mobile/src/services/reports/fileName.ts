import { t } from "@plumbmark/shared";

// A file's name may have 255 bytes, and a letter may take four.
const MOST_LETTERS_IN_A_PART = 28;
const NOT_A_WORD = /[^\p{L}\p{M}\p{N}]+/gu;

/** "Harbour-House-Task-report-2027-03-01-Part-02.pdf": a name that every file system and mail takes. */
export function reportFileName(nameParts: string[], partNumber: number | null): string {
  const words = nameParts.map((part) => [...part].slice(0, MOST_LETTERS_IN_A_PART).join(""));
  if (partNumber !== null)
    words.push(t("reports.part", { number: String(partNumber).padStart(2, "0") }));
  return `${words.join(" ").split(NOT_A_WORD).filter(Boolean).join("-")}.pdf`;
}
