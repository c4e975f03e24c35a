import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OffsetControl } from './OffsetControl';
import { Button } from '../../components/buttons/Button';
import { PressureBar } from '../../components/charts/PressureBar';
import { Sheet, SheetScrollView } from '../../components/layout/Sheet';
import { useAppState, useRuntime, useTextContext } from '../../db/hooks';
import { selectActiveProfile, selectIsPro } from '../../db/selectors';
import { SPACING } from '../../theme/layout';
import { createRecommendation } from '../../utils/pro/recommendation';
import { isFineTuned } from '../../utils/profiles/setup';
import { type BikeSetup, WHEEL_FIELDS, WHEELS } from '../../utils/profiles/types';
import { describeFineTuneLimit } from '../../utils/text/describeNotices';

function FineTuneControls(): ReactElement {
  const context = useTextContext();
  const { actions } = useRuntime();
  const isPro = useAppState(selectIsPro);
  // A drag changes only this preview. The store, and so the file, changes once, on release.
  const [draggedOffsets, setDraggedOffsets] = useState<Partial<BikeSetup>>({});
  const profile = { ...useAppState(selectActiveProfile), ...draggedOffsets };
  const recommendation = createRecommendation(profile, isPro);

  const commitOffsets = useCallback(
    (offsets: Partial<BikeSetup>) => {
      setDraggedOffsets({});
      actions.updateActiveSetup(offsets);
    },
    [actions],
  );

  return (
    <>
      <View style={styles.preview}>
        <PressureBar recommendation={recommendation} context={context} />
      </View>
      <SheetScrollView>
        {WHEELS.map((wheel) => (
          <OffsetControl
            key={wheel}
            wheel={wheel}
            offsetBar={profile[WHEEL_FIELDS[wheel].fineTune]}
            limitNote={describeFineTuneLimit(recommendation, wheel, context)}
            onPreview={setDraggedOffsets}
            onCommit={commitOffsets}
          />
        ))}
        <Button
          variant="text"
          label={context.t('fineTune.reset')}
          isDisabled={!isFineTuned(profile)}
          onPress={() => commitOffsets({ fineTuneFrontBar: 0, fineTuneRearBar: 0 })}
        />
      </SheetScrollView>
    </>
  );
}

export function FineTuneSheet({ onClosed }: { onClosed(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('fineTune.title')} onClosed={onClosed}>
      <FineTuneControls />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
