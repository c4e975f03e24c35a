import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { MAX_PINNED_FONT_SCALE } from '../../theme/typography';
import { Text } from '../base/Text';
import { IconButton } from '../buttons/IconButton';

export interface HeaderProps {
  title: string;
  onBack?(): void;
  onClose?(): void;
}

export function Header({ title, onBack, onClose }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={[styles.title, !onBack && styles.indented]}
      >
        {title}
      </Text>
      {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  indented: { paddingLeft: SPACING.md },
});
