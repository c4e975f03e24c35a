import { type ReactElement, useEffect } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import { FieldError } from './FieldError';
import { Stepper } from './Stepper';
import { UnitInput } from './UnitInput';
import { useNumberDraft } from './useNumberDraft';
import { parseDecimal } from '../../utils/parseDecimal';
import {
  convertToInputValue,
  type InputScale,
  stepStoredValue,
} from '../../utils/profiles/inputScale';
import type { InputRules } from '../../utils/profiles/validateInput';
import { describeInputError, formatInputRange } from '../../utils/text/describeInputError';
import { formatNumber, formatQuantity, type TextContext } from '../../utils/text/formatNumber';
import { getUnitSymbol } from '../../utils/units';
import { Row, type RowProps } from '../layout/Row';

export interface NumberFieldProps extends RowProps {
  /** The metric value. Only an optional field can be null. */
  value: number | null;
  scale: InputScale;
  context: TextContext;
  format?: InputRules['format'];
  /** Makes the field optional. A step in the empty field sets this metric value. */
  firstStepValue?: number;
  onChange(value: number | null): void;
  /** Called with the text while it is invalid, and with null otherwise. */
  onInvalidTextChange?(text: string | null): void;
}

function getKeyboardType({ format, scale }: InputRules): KeyboardTypeOptions {
  if (format === 'decimal' && scale.min >= 0) return 'decimal-pad';
  // No iOS number pad has a minus key or letters.
  if (Platform.OS === 'ios') return 'numbers-and-punctuation';
  return format === 'tireSize' ? 'default' : 'numeric';
}

export function NumberField({
  value,
  scale,
  context,
  format = 'decimal',
  firstStepValue,
  onChange,
  onInvalidTextChange,
  ...row
}: NumberFieldProps): ReactElement {
  const { t, language } = context;
  const rules = { scale, format, isOptional: firstStepValue !== undefined };
  const { draft, isInvalid, changeText, discardDraft } = useNumberDraft(value, rules, onChange);
  const invalidText = draft && isInvalid ? draft.text : null;
  useEffect(() => onInvalidTextChange?.(invalidText), [invalidText, onInvalidTextChange]);

  const inputValue = value === null ? null : convertToInputValue(value, scale);
  const storedText =
    inputValue === null ? '' : formatNumber(inputValue, scale.fractionDigits, language);
  const text = draft?.text ?? storedText;
  const parsedValue = draft ? draft.validation.parsedValue : inputValue;
  // False for text such as 29x2.4, after which the unit would mislead.
  const isPlainNumber =
    parsedValue !== null && (!draft || parseDecimal(draft.text) === parsedValue);
  const echo =
    format === 'tireSize' && parsedValue !== null && !isPlainNumber
      ? t('field.readAs', { width: formatQuantity(parsedValue, 'mm', language) })
      : undefined;
  const error = draft && describeInputError(draft.validation, rules, context);
  // The keyboard can cover the error below the row, so the caption names the range too.
  const validRange = isInvalid ? t('field.range', formatInputRange(scale, language)) : undefined;

  function stepValue(direction: 1 | -1): void {
    if (draft) discardDraft();
    onChange(value === null ? (firstStepValue ?? null) : stepStoredValue(value, direction, scale));
  }

  return (
    <>
      <Row {...row} caption={echo ?? validRange ?? row.caption}>
        <Stepper label={row.label} value={inputValue} range={scale} onStep={stepValue}>
          <UnitInput
            aria-label={`${row.label}, ${getUnitSymbol(scale.unit)}`}
            accessibilityHint={error ?? row.hint ?? row.caption}
            value={text}
            placeholder="–"
            unitSymbol={isPlainNumber || text === '' ? getUnitSymbol(scale.unit) : null}
            isInvalid={isInvalid}
            keyboardType={getKeyboardType(rules)}
            onChangeText={changeText}
            // Invalid text stays with its error, so that it is never mistaken for a saved value.
            onBlur={isInvalid ? undefined : discardDraft}
          />
        </Stepper>
      </Row>
      {error !== null && <FieldError message={error} />}
    </>
  );
}
