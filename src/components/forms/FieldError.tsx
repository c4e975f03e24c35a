import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/layout';
import { Text } from '../base/Text';
import { useAnnouncement } from '../base/useAnnouncement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="label" color="error" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: SPACING.sm } });
