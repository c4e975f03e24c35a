import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { CalculatorContent, type CalculatorSheet } from './CalculatorContent';
import { FineTuneSheet } from '../fineTune/FineTuneSheet';
import { useCalculatorRequest } from '../navigation/useCalculatorRequest';
import { ProfileSwitcherSheet } from '../profileSwitcher/ProfileSwitcherSheet';

export function CalculatorScreen(): ReactElement {
  const [sheet, setSheet] = useState<CalculatorSheet | null>(null);
  const removeSheet = useCallback(() => setSheet(null), []);
  const openSheet = useCallback((nextSheet: CalculatorSheet) => {
    Keyboard.dismiss();
    setSheet(nextSheet);
  }, []);
  useCalculatorRequest(removeSheet);

  return (
    <>
      <CalculatorContent onOpenSheet={openSheet} />
      {sheet === 'profileSwitcher' && <ProfileSwitcherSheet onClosed={removeSheet} />}
      {sheet === 'fineTune' && <FineTuneSheet onClosed={removeSheet} />}
    </>
  );
}
