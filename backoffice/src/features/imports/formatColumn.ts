const LETTER_COUNT = 26;

/** A spreadsheet's name for the zero-based column `index`: A, B, … Z, AA. */
export function formatColumnLetter(index: number): string {
  const prefix =
    index < LETTER_COUNT
      ? ''
      : formatColumnLetter(Math.floor(index / LETTER_COUNT) - 1);
  return (
    prefix + String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT))
  );
}

export function formatColumn({
  index,
  header,
}: {
  index: number;
  header: string;
}): string {
  return [formatColumnLetter(index), header].filter(Boolean).join(' · ');
}
