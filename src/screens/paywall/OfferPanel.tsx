import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { useAnnouncement } from '../../components/base/useAnnouncement';
import { DarkPanel } from '../../components/layout/DarkPanel';
import { SPACING } from '../../theme/layout';
import type { Offer } from '../../utils/pro/types';

/** The billed amount is the most prominent figure, as both stores require. */
export function OfferPanel({
  offer,
  isUnavailable,
}: {
  offer: Offer | null;
  isUnavailable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <DarkPanel style={styles.panel}>
      <Text variant="bodyStrong" color="accent" style={styles.text}>
        {t('paywall.headline')}
      </Text>
      {offer ? (
        <>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1}>
            {offer.price}
          </Text>
          <Text style={styles.text}>{t('paywall.perYear')}</Text>
          {offer.trialDays !== null && (
            <Text variant="labelStrong" style={styles.text}>
              {t('paywall.trial', { count: offer.trialDays, price: offer.price })}
            </Text>
          )}
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {t(offer.trialDays === null ? 'paywall.renewal' : 'paywall.renewalAfterTrial')}
          </Text>
        </>
      ) : (
        <Text color="textSecondary" style={styles.text}>
          {t(isUnavailable ? 'paywall.noPrice' : 'paywall.loadingPrice')}
        </Text>
      )}
    </DarkPanel>
  );
}

export function SuccessPanel(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('billing.success'));
  return (
    <DarkPanel style={styles.panel}>
      <Icon icon={CircleCheck} color="accent" size={48} />
      <Text role="status" variant="headline" style={styles.text}>
        {t('billing.success')}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {t('paywall.thanks')}
      </Text>
    </DarkPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 200,
    paddingVertical: SPACING.lg,
  },
  text: { textAlign: 'center' },
});
