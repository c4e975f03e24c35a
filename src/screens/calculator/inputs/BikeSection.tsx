import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SetupNumberField } from './SetupNumberField';
import { useSetupChoice, useSetupValue } from './useSetupField';
import { WeightChangeOffer } from './WeightChangeOffer';
import { ChoiceRow } from '../../../components/forms/ChoiceRow';
import { Section } from '../../../components/layout/Section';
import { useAppState, useTextContext } from '../../../db/hooks';
import { selectActiveProfile, selectIsPro } from '../../../db/selectors';
import { getLuggageKg } from '../../../utils/profiles/setup';
import { BIKE_TYPES } from '../../../utils/profiles/types';
import { isSizedInInches } from '../../../utils/text/describeRecommendation';
import { formatInches } from '../../../utils/text/formatNumber';

function BikeTypeRow(): ReactElement {
  const { t } = useTranslation();
  const choice = useSetupChoice('bikeType');
  return (
    <ChoiceRow
      {...choice}
      isLabelHidden
      label={t('input.bikeType')}
      options={BIKE_TYPES}
      getOptionLabel={(bikeType) => t(`bikeType.${bikeType}`)}
    />
  );
}

function TireWidthField({ field }: { field: 'frontWidthMm' | 'rearWidthMm' }): ReactElement {
  const { t, language } = useTextContext();
  const bikeType = useSetupValue('bikeType');
  const widthMm = useSetupValue(field);
  const caption = isSizedInInches(bikeType) ? formatInches(widthMm, language) : t('hint.tireSize');
  return <SetupNumberField field={field} format="tireSize" caption={caption} />;
}

export function BikeSection(): ReactElement {
  const { t } = useTranslation();
  const hasLuggage = useAppState((state) => getLuggageKg(selectActiveProfile(state)) > 0);
  const isPro = useAppState(selectIsPro);
  return (
    <Section title={t('section.bike')}>
      {isPro && <BikeTypeRow />}
      <>
        <SetupNumberField
          field="totalWeightKg"
          caption={t('hint.totalWeight')}
          hint={hasLuggage ? t('hint.weightWithLuggage') : undefined}
        />
        <WeightChangeOffer />
      </>
      <TireWidthField field="frontWidthMm" />
      <TireWidthField field="rearWidthMm" />
      {!isPro && <BikeTypeRow />}
    </Section>
  );
}
