import { useTranslation } from 'react-i18next';

import { useAppState, useRuntime } from '../../../db/hooks';
import { selectIsPro, selectRecommendation } from '../../../db/selectors';
import { isProValue } from '../../../utils/pro/freeMode';
import type { BikeSetup } from '../../../utils/profiles/types';
import { useOpenPaywall } from '../../navigation/routes';

/** Returns the value that the calculation uses, which without Pro may be a fallback. */
export function useSetupValue<Field extends keyof BikeSetup>(field: Field): BikeSetup[Field] {
  return useAppState((state) => selectRecommendation(state).profile[field]);
}

interface SetupChoice<Value> {
  value: Value;
  isOptionLocked(option: Value): boolean;
  onChange(option: Value): void;
}

/** Binds a choice or a switch to `field`. A locked option opens the Paywall. */
export function useSetupChoice<Field extends keyof BikeSetup>(
  field: Field,
): SetupChoice<BikeSetup[Field]> {
  const { t } = useTranslation();
  const { actions, services } = useRuntime();
  const openPaywall = useOpenPaywall();
  const isPro = useAppState(selectIsPro);
  const value = useSetupValue(field);
  const isOptionLocked = (option: BikeSetup[Field]): boolean => !isPro && isProValue(field, option);

  function confirmLeavingProValue(): Promise<boolean> {
    return services.dialogs.confirmDestructiveAction({
      title: t('lapse.changeTitle'),
      message: t('lapse.changeMessage'),
      confirmLabel: t('lapse.change'),
      cancelLabel: t('common.cancel'),
    });
  }

  async function changeValue(option: BikeSetup[Field]): Promise<void> {
    if (isOptionLocked(option)) return openPaywall();
    if (isOptionLocked(value) && !(await confirmLeavingProValue())) return;
    services.haptics.playSelection();
    actions.updateActiveSetup({ [field]: option });
  }

  return { value, isOptionLocked, onChange: changeValue };
}
