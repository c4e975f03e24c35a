import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/base/Text';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { DarkPanel } from '../../components/layout/DarkPanel';
import { useAppState, useRuntime, useTextContext } from '../../db/hooks';
import { selectActiveProfile, selectWeightDifferenceKg } from '../../db/selectors';
import type { AppState } from '../../db/store';
import { RADIUS, SPACING } from '../../theme/layout';
import { offsetTotalWeightKg } from '../../utils/profiles/profileList';
import { formatDifference } from '../../utils/text/formatNumber';

/** Counts the other profiles whose weight range cannot take the whole difference. */
function selectClampedCount(state: AppState): number {
  const activeProfile = selectActiveProfile(state);
  const differenceKg = selectWeightDifferenceKg(state);
  return state.profiles.filter(
    (profile) =>
      profile !== activeProfile &&
      offsetTotalWeightKg(profile, differenceKg) !== profile.totalWeightKg + differenceKg,
  ).length;
}

function OfferText(): ReactElement {
  const { t, weightUnit, language } = useTextContext();
  const difference = formatDifference(useAppState(selectWeightDifferenceKg), weightUnit, language);
  const otherCount = useAppState((state) => state.profiles.length - 1);
  const clampedCount = useAppState(selectClampedCount);
  return (
    <Text variant="label" style={styles.text}>
      {t('weightOffer.question', { difference, count: otherCount })}
      {clampedCount > 0 && ` ${t('weightOffer.clamped', { count: clampedCount })}`}
    </Text>
  );
}

export const WeightChangeOffer = memo(function WeightChangeOffer(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useRuntime();
  return (
    <DarkPanel style={styles.offer}>
      <OfferText />
      <Button
        variant="text"
        label={t('weightOffer.apply')}
        onPress={actions.applyWeightChangeToOthers}
      />
      <IconButton
        icon={X}
        color="textSecondary"
        label={t('weightOffer.decline')}
        onPress={actions.dismissWeightChange}
      />
    </DarkPanel>
  );
});

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: 0,
    borderRadius: RADIUS.card,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: SPACING.sm },
});
