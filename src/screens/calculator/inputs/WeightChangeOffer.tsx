import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/base/Text';
import { useFontScale } from '../../../components/base/useFontScale';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { DarkPanel } from '../../../components/layout/DarkPanel';
import { useAppState, useRuntime, useTextContext } from '../../../db/hooks';
import { selectActiveProfile, selectWeightDifferenceKg } from '../../../db/selectors';
import type { AppState } from '../../../db/store';
import { RADIUS, SPACING } from '../../../theme/layout';
import { offsetTotalWeightKg } from '../../../utils/profiles/profileList';
import { formatDifference } from '../../../utils/text/formatNumber';

/** If less than this width is left for the text, the buttons wrap to their own line. */
const MIN_TEXT_WIDTH = 120;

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
  const fontScale = useFontScale();
  const otherCount = useAppState((state) => state.profiles.length - 1);
  const clampedCount = useAppState(selectClampedCount);
  return (
    <Text variant="label" style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
      {t('weightOffer.question', { difference, count: otherCount })}
      {clampedCount > 0 && ` ${t('weightOffer.clamped', { count: clampedCount })}`}
    </Text>
  );
}

export function WeightChangeOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { actions } = useRuntime();
  const hasDifference = useAppState((state) => selectWeightDifferenceKg(state) !== 0);
  if (!hasDifference) return null;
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
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: SPACING.xs,
    paddingRight: 0,
    borderRadius: RADIUS.card,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
});
