import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';

import { ActionRow } from '../../components/buttons/ActionRow';
import { useRuntime, useTextContext } from '../../db/hooks';
import { createLocalDate, formatTimeHHMM } from '../../utils/reminders/localDates';
import { formatTime } from '../../utils/text/formatDate';

interface TimeRowProps {
  timeHHMM: string;
  onChange(timeHHMM: string): void;
}

export function TimeRow({ timeHHMM, onChange }: TimeRowProps): ReactElement {
  const { t, language } = useTextContext();
  const { TimePicker, locale } = useRuntime().services;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = createLocalDate(new Date(), timeHHMM);
  return (
    <>
      <ActionRow
        label={t('reminders.time')}
        value={formatTime(time, language, locale.getDeviceLocale().uses24HourClock)}
        trailingIcon={isPickerOpen ? ChevronUp : ChevronDown}
        isExpanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <TimePicker
          value={time}
          accessibilityLabel={t('reminders.time')}
          onChange={(value) => onChange(formatTimeHHMM(value))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
