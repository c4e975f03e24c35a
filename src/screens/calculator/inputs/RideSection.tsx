import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProDisclosure } from './ProDisclosure';
import { SetupNumberField } from './SetupNumberField';
import { SetupSwitch } from './SetupSwitch';
import { useSetupChoice, useSetupValue } from './useSetupField';
import { ChoiceRow } from '../../../components/forms/ChoiceRow';
import { Section } from '../../../components/layout/Section';
import { useAppState, useRuntime, useTextContext } from '../../../db/hooks';
import { selectActiveProfile } from '../../../db/selectors';
import { getInputScale } from '../../../utils/profiles/inputScale';
import { DEFAULT_SETUP, getLuggageKg } from '../../../utils/profiles/setup';
import { SURFACES } from '../../../utils/profiles/types';
import { formatInputRange } from '../../../utils/text/describeInputError';
import { formatQuantity } from '../../../utils/text/formatNumber';

const TYPICAL_PUMP_TEMP_C = 20;
const TYPICAL_RIDE_TEMP_C = 10;

function SurfaceRow(): ReactElement {
  const { t } = useTranslation();
  const choice = useSetupChoice('surface');
  return (
    <ChoiceRow
      {...choice}
      isLabelHidden
      label={t('input.surface')}
      options={SURFACES}
      getOptionLabel={(surface) => t(`surfaceShort.${surface}`)}
      getSpokenLabel={(surface) => t(`surface.${surface}`)}
    />
  );
}

function TemperatureRows(): ReactElement {
  const { t, tempUnit, language } = useTextContext();
  const temperatures = [useSetupValue('pumpTempC'), useSetupValue('rideTempC')].filter(
    (value) => value !== null,
  );
  const [pump, ride] = temperatures.map((value) => formatQuantity(value, tempUnit, language));
  const incompleteHint = temperatures.length === 1 ? t('hint.oneTemperature') : undefined;
  const { actions } = useRuntime();
  return (
    <ProDisclosure
      label={t('input.temperature')}
      summary={ride === undefined ? t('common.off') : `${pump} / ${ride}`}
      hint={incompleteHint}
      isSet={temperatures.length > 0}
      clearLabel={t('input.clearTemperatures')}
      onClear={() => actions.updateActiveSetup({ pumpTempC: null, rideTempC: null })}
    >
      <SetupNumberField field="pumpTempC" firstStepValue={TYPICAL_PUMP_TEMP_C} />
      <SetupNumberField
        field="rideTempC"
        firstStepValue={TYPICAL_RIDE_TEMP_C}
        hint={incompleteHint ?? t('hint.temperature')}
      />
    </ProDisclosure>
  );
}

function LuggageRows(): ReactElement {
  const context = useTextContext();
  const { t, weightUnit, language } = context;
  const { actions } = useRuntime();
  const luggageKg = useAppState((state) => getLuggageKg(selectActiveProfile(state)));
  const weightScale = getInputScale('totalWeightKg', DEFAULT_SETUP, context);
  const maxWeight = formatInputRange(weightScale, language).max;
  return (
    <ProDisclosure
      label={t('input.luggage')}
      summary={
        luggageKg > 0 ? formatQuantity(luggageKg, weightUnit, language) : t('input.noLuggage')
      }
      isSet={luggageKg > 0}
      clearLabel={t('input.clearLuggage')}
      onClear={() => actions.updateActiveSetup({ frontLuggageKg: 0, rearLuggageKg: 0 })}
    >
      <SetupNumberField field="frontLuggageKg" />
      <SetupNumberField field="rearLuggageKg" hint={t('hint.luggage', { maxWeight })} />
    </ProDisclosure>
  );
}

export function RideSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('section.ride')}>
      <SurfaceRow />
      <SetupSwitch field="wet" />
      <TemperatureRows />
      <LuggageRows />
    </Section>
  );
}
