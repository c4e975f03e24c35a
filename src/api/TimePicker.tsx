import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { TimePickerProps } from './types';

function InlineTimePicker({ value, accessibilityLabel, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={value}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.spinner}
    />
  );
}

/** Uses the imperative API, because the component reopens its dialog when a callback changes. */
function DialogTimePicker({ value, onChange, onClose }: TimePickerProps): null {
  const closeDialog = useEffectEvent((selectedDate?: Date) => {
    if (selectedDate !== undefined) {
      onChange(selectedDate);
    }
    onClose();
  });

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

export const TimePicker: ComponentType<TimePickerProps> =
  Platform.OS === 'android' ? DialogTimePicker : InlineTimePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
