import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Equal from 'lucide-react-native/icons/equal';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useMoveActions } from './useMoveActions';
import { useProGate } from './useProGate';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { useFontScale } from '../../components/base/useFontScale';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { useCloseSheet } from '../../components/layout/Sheet';
import { useAppState, useRuntime, useTextContext } from '../../db/hooks';
import { selectActiveProfile, selectRecommendation } from '../../db/selectors';
import { useColors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import type { Profile } from '../../utils/profiles/types';
import { describeBike, describePressures } from '../../utils/text/describeRecommendation';
import { formatPumpValues } from '../../utils/text/formatPressure';
import { getUnitSymbol } from '../../utils/units';

/** If less than this width is left for the name, the pressures wrap to their own line. */
const MIN_NAME_WIDTH = 96;

export const MIN_ROW_HEIGHT = 64;

interface ProfileRowProps {
  profile: Profile;
  onOpenMenu(profileId: string): void;
}

export const ProfileRow = memo(function ProfileRow({
  profile,
  onOpenMenu,
}: ProfileRowProps): ReactElement {
  const colors = useColors();
  const fontScale = useFontScale();
  const context = useTextContext();
  const { actions, services } = useRuntime();
  const closeSheet = useCloseSheet();
  const { isPro, runWithPro } = useProGate();
  const moveActions = useMoveActions(profile.id);
  const recommendation = useAppState((state) => selectRecommendation(state, profile));
  const isActive = useAppState((state) => selectActiveProfile(state).id === profile.id);
  const isLocked = !isPro && !isActive;
  const description = describeBike(profile, context);
  const status = isLocked
    ? context.t('common.proFeature')
    : describePressures(recommendation, context);

  function activateProfile(): void {
    services.haptics.playSelection();
    actions.activateProfile(profile.id);
    closeSheet();
  }

  return (
    <View style={[styles.row, { backgroundColor: colors.surface, borderTopColor: colors.divider }]}>
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon icon={Equal} color="textSecondary" />
        </View>
      </Sortable.Handle>
      <Touchable
        role="radio"
        aria-label={`${profile.name}, ${description}, ${status}`}
        aria-checked={isActive}
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ name }) => name === nativeEvent.actionName)?.moveProfile()
        }
        onPress={() => (isActive ? activateProfile() : runWithPro(activateProfile))}
        style={styles.content}
      >
        <View style={[styles.labels, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
          <Text variant="bodyStrong">{profile.name}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </View>
        {isActive && <Icon icon={Check} color="accent" size={18} />}
        {isLocked ? (
          <Icon icon={Lock} color="textSecondary" size={18} />
        ) : (
          <View style={styles.pressures}>
            <Text variant="bodyStrong">{formatPumpValues(recommendation, context)}</Text>
            <Text variant="caption" color="textSecondary">
              {getUnitSymbol(context.pressureUnit)}
            </Text>
          </View>
        )}
      </Touchable>
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        label={context.t('profiles.options', { name: profile.name })}
        onPress={() => onOpenMenu(profile.id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  pressures: { alignItems: 'flex-end' },
});
