import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Info from 'lucide-react-native/icons/info';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { useAppState } from '../../db/hooks';
import { selectActiveProfile } from '../../db/selectors';
import { useColors } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/layout';
import { MAX_PINNED_FONT_SCALE } from '../../theme/typography';
import { useAppNavigation } from '../navigation/routes';

/** A longer name gets a smaller font, so that it fits the chip on two lines. */
const MAX_TITLE_LENGTH = 16;

export function CalculatorHeader({ onOpenSwitcher }: { onOpenSwitcher(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const name = useAppState((state) => selectActiveProfile(state).name);
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('profiles.switch', { name })}
        onPress={onOpenSwitcher}
        style={[styles.chip, { backgroundColor: colors.surface }]}
      >
        <Text
          variant={name.length > MAX_TITLE_LENGTH ? 'labelStrong' : 'title'}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <IconButton
        icon={Info}
        label={t('explanation.title')}
        onPress={() => navigation.navigate('Explanation')}
      />
      <IconButton
        icon={Settings2}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: 'auto',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.panel,
  },
  name: { flexShrink: 1 },
});
