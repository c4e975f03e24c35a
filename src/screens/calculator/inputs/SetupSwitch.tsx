import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetupChoice } from './useSetupField';
import { SwitchRow } from '../../../components/forms/SwitchRow';

/** Toggles `field` of the active profile. It is locked while the opposite value needs Pro. */
export function SetupSwitch({ field }: { field: 'wet' | 'hasTube' }): ReactElement {
  const { t } = useTranslation();
  const { value, isOptionLocked, onChange } = useSetupChoice(field);
  return (
    <SwitchRow
      label={t(`input.${field}`)}
      value={value}
      isLocked={isOptionLocked(!value)}
      onChange={onChange}
    />
  );
}
