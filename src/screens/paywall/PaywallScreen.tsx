import Bike from 'lucide-react-native/icons/bike';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfferPanel, SuccessPanel } from './OfferPanel';
import { OutcomeBanner } from './OutcomeBanner';
import { useOffer } from './useOffer';
import { useTransaction } from './useTransaction';
import { Text } from '../../components/base/Text';
import { Button } from '../../components/buttons/Button';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useAppState } from '../../db/hooks';
import { selectIsPro } from '../../db/selectors';
import { SPACING } from '../../theme/layout';
import { LEGAL_DOCUMENTS, useAppNavigation } from '../navigation/routes';

const FEATURES = [
  { key: 'types', icon: Bike },
  { key: 'surfaces', icon: CloudRain },
  { key: 'fineTune', icon: SlidersHorizontal },
  { key: 'temperature', icon: Thermometer },
  { key: 'profiles', icon: Layers },
  { key: 'widgets', icon: LayoutGrid },
] as const;

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPro = useAppState(selectIsPro);
  const { offer, isUnavailable, reloadOffer } = useOffer();
  const { runningKind, outcome, startTransaction } = useTransaction();

  function renderFooter(): ReactElement {
    if (isPro) return <Button label={t('common.done')} onPress={navigation.goBack} />;
    return (
      <>
        <OutcomeBanner outcome={outcome ?? (isUnavailable ? 'unavailable' : null)} />
        {isUnavailable ? (
          <Button label={t('common.retry')} onPress={reloadOffer} />
        ) : (
          <Button
            label={t(offer?.trialDays ? 'paywall.startTrial' : 'paywall.subscribe')}
            isBusy={offer === null || runningKind === 'purchasePro'}
            isDisabled={runningKind === 'restorePurchases'}
            onPress={() => startTransaction('purchasePro')}
          />
        )}
      </>
    );
  }

  return (
    <Screen title="Pumpwise Pro" onClose={navigation.goBack} footer={renderFooter()}>
      {isPro ? <SuccessPanel /> : <OfferPanel offer={offer} isUnavailable={isUnavailable} />}
      <Section>
        {FEATURES.map(({ key, icon }) => (
          <Row key={key} icon={icon} label={t(`paywall.features.${key}`)} />
        ))}
      </Section>
      {!isPro && (
        <View>
          <Text variant="caption" color="textSecondary" style={styles.freeUse}>
            {t('paywall.freeUse')}
          </Text>
          <Button
            variant="text"
            label={t('billing.restore')}
            isBusy={runningKind === 'restorePurchases'}
            isDisabled={runningKind === 'purchasePro'}
            onPress={() => startTransaction('restorePurchases')}
          />
          <View style={styles.links}>
            {LEGAL_DOCUMENTS.map((document) => (
              <Button
                key={document}
                variant="text"
                label={t(`legal.${document}`)}
                onPress={() => navigation.navigate('Legal', { document })}
              />
            ))}
          </View>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  freeUse: { textAlign: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});
