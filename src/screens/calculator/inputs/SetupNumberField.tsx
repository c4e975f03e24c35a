import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSetupValue } from './useSetupField';
import { ActionRow } from '../../../components/buttons/ActionRow';
import { NumberField, type NumberFieldProps } from '../../../components/forms/NumberField';
import { useAppState, useRuntime, useTextContext } from '../../../db/hooks';
import { selectActiveProfile, selectIsPro } from '../../../db/selectors';
import { isProField } from '../../../utils/pro/freeMode';
import type { NumericField } from '../../../utils/profiles/fieldRanges';
import { getInputScale } from '../../../utils/profiles/inputScale';
import { formatQuantity } from '../../../utils/text/formatNumber';
import { useOpenPaywall } from '../../navigation/routes';

interface SetupNumberFieldProps extends Pick<
  NumberFieldProps,
  'caption' | 'hint' | 'format' | 'firstStepValue'
> {
  field: Exclude<NumericField, 'fineTuneFrontBar' | 'fineTuneRearBar'>;
}

/** Edits `field` of the active profile. A locked field shows its value and opens the Paywall. */
export function SetupNumberField({ field, ...options }: SetupNumberFieldProps): ReactElement {
  const context = useTextContext();
  const { actions } = useRuntime();
  const openPaywall = useOpenPaywall();
  const isPro = useAppState(selectIsPro);
  const value = useSetupValue(field);
  const scale = useAppState(
    useShallow((state) => getInputScale(field, selectActiveProfile(state), context)),
  );
  const profileId = useAppState((state) => selectActiveProfile(state).id);
  const label = context.t(`input.${field}`);

  if (!isPro && isProField(field)) {
    const valueText =
      value === null ? undefined : formatQuantity(value, scale.unit, context.language);
    return (
      <ActionRow
        isLocked
        label={label}
        hint={options.hint}
        value={valueText}
        onPress={openPaywall}
      />
    );
  }
  // The key discards draft text on a profile switch.
  return (
    <NumberField
      key={profileId}
      {...options}
      label={label}
      value={value}
      scale={scale}
      context={context}
      onChange={(nextValue) => actions.updateActiveSetup({ [field]: nextValue })}
    />
  );
}
