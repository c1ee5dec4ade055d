import { useState } from 'react';

/** The props of a group of fields that edits part of a form. */
export interface DraftProps<Draft> {
  draft: Draft;
  errors: DraftErrors<Draft>;
  onChange: (fields: Partial<Draft>) => void;
}

export type DraftErrors<Draft> = Partial<Record<keyof Draft, string>>;

/** Holds a form's fields as typed. The second element merges changed fields into the draft. */
export function useDraft<Draft extends object>(
  createDraft: () => Draft,
): [Draft, (fields: Partial<Draft>) => void] {
  const [draft, setDraft] = useState(createDraft);
  return [draft, (fields) => setDraft((previous) => ({ ...previous, ...fields }))];
}
