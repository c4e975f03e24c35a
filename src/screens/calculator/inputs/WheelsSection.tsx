import type { ReactElement } from 'react';

import { SetupNumberField } from './SetupNumberField';
import { SetupSwitch } from './SetupSwitch';
import { useSetupChoice, useSetupValue } from './useSetupField';
import { ChoiceRow } from '../../../components/forms/ChoiceRow';
import { Section } from '../../../components/layout/Section';
import { useTextContext } from '../../../db/hooks';
import coefficients from '../../../utils/pressure/coefficients.json';
import { RIM_TYPES, TIRE_SYSTEMS } from '../../../utils/profiles/types';

export function WheelsSection(): ReactElement {
  const { t } = useTextContext();
  const bikeType = useSetupValue('bikeType');
  const tireSystem = useSetupChoice('tireSystem');
  const rimType = useSetupChoice('rimType');
  return (
    <Section title={t('section.wheels')}>
      <SetupNumberField
        field="printedMaxBar"
        hint={t('hint.printedMax')}
        firstStepValue={coefficients.bikeTypes[bikeType].maximumBar}
      />
      <ChoiceRow
        {...tireSystem}
        label={t('input.tireSystem')}
        hint={t('hint.tireSystem')}
        options={TIRE_SYSTEMS}
        getOptionLabel={(option) => t(`tireSystem.${option}`)}
      />
      {tireSystem.value === 'clincher' && <SetupSwitch field="hasTube" />}
      {tireSystem.value !== 'tubular' && (
        <ChoiceRow
          {...rimType}
          label={t('input.rimType')}
          hint={t('hint.rimType')}
          options={RIM_TYPES}
          getOptionLabel={(option) => t(`rimType.${option}`)}
        />
      )}
      <SetupNumberField field="rimInnerWidthMm" hint={t('hint.rimInnerWidth')} />
    </Section>
  );
}
