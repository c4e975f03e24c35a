import type { ReactElement } from 'react';

import type { TimePickerProps } from '../../src/api/types';
import { createLocalDate, formatTimeHHMM } from '../../src/utils/reminders/localDates';

export function BrowserTimePicker({
  value,
  accessibilityLabel,
  onChange,
}: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={formatTimeHHMM(value)}
      onChange={({ target }) => target.value && onChange(createLocalDate(value, target.value))}
      style={{
        colorScheme: 'light dark',
        font: '16px Barlow',
        height: 44,
        marginBottom: 8,
        padding: '0 12px',
      }}
    />
  );
}
