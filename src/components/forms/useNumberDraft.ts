import { useState } from 'react';

import {
  type InputRules,
  type InputValidation,
  validateInput,
} from '../../utils/profiles/validateInput';

interface Draft {
  text: string;
  validation: InputValidation;
  valueBeforeEdit: number | null;
  /** The value and scale that `text` belongs to. A change of either from outside ends the draft. */
  contextKey: string;
}

interface NumberDraft {
  /** Null while the field shows its stored value. */
  draft: Draft | null;
  isInvalid: boolean;
  changeText(text: string): void;
  discardDraft(): void;
}

/**
 * Holds typed text. Valid text is committed at once. Invalid text restores the value from before
 * the edit, so that typing 455 does not leave 45 stored.
 */
export function useNumberDraft(
  value: number | null,
  rules: InputRules,
  onChange: (value: number | null) => void,
): NumberDraft {
  const [draft, setDraft] = useState<Draft | null>(null);
  const { unit, min, max } = rules.scale;
  const getContextKey = (storedValue: number | null): string =>
    [storedValue, unit, min, max].join();

  if (draft && draft.contextKey !== getContextKey(value)) setDraft(null);

  function changeText(text: string): void {
    const validation = validateInput(text, rules);
    const valueBeforeEdit = draft ? draft.valueBeforeEdit : value;
    const nextValue = 'storedValue' in validation ? validation.storedValue : valueBeforeEdit;
    setDraft({ text, validation, valueBeforeEdit, contextKey: getContextKey(nextValue) });
    if (nextValue !== value) onChange(nextValue);
  }

  return {
    draft,
    isInvalid: draft !== null && !('storedValue' in draft.validation),
    changeText,
    discardDraft: () => setDraft(null),
  };
}
