import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { OffsetControl } from './OffsetControl';
import { Button } from '../../components/buttons/Button';
import { PressureBar } from '../../components/charts/PressureBar';
import { Sheet, SheetScrollView } from '../../components/layout/Sheet';
import { useAppState, useRuntime, useTextContext } from '../../db/hooks';
import { selectActiveProfile, selectIsPro } from '../../db/selectors';
import { SPACING } from '../../theme/layout';
import { createRecommendation, type Recommendation } from '../../utils/pro/recommendation';
import { isFineTuned } from '../../utils/profiles/setup';
import { type BikeSetup, WHEEL_FIELDS, WHEELS } from '../../utils/profiles/types';
import { describeFineTuneLimit } from '../../utils/text/describeNotices';

/** The offsets of a drag in progress. The app's store, and so the file, changes only on release. */
type DragStore = StoreApi<Partial<BikeSetup>>;

function useDraggedRecommendation(dragStore: DragStore): Recommendation {
  const profile = useAppState(selectActiveProfile);
  const isPro = useAppState(selectIsPro);
  return createRecommendation({ ...profile, ...useStore(dragStore) }, isPro);
}

function Preview({ dragStore }: { dragStore: DragStore }): ReactElement {
  const context = useTextContext();
  const recommendation = useDraggedRecommendation(dragStore);
  return <PressureBar recommendation={recommendation} context={context} />;
}

function OffsetControls({ dragStore }: { dragStore: DragStore }): ReactElement[] {
  const context = useTextContext();
  const { actions } = useRuntime();
  const recommendation = useDraggedRecommendation(dragStore);
  const commitOffsets = useCallback(
    (offsets: Partial<BikeSetup>) => {
      dragStore.setState({}, true);
      actions.updateActiveSetup(offsets);
    },
    [actions, dragStore],
  );

  return WHEELS.map((wheel) => (
    <OffsetControl
      key={wheel}
      wheel={wheel}
      offsetBar={recommendation.profile[WHEEL_FIELDS[wheel].fineTune]}
      limitNote={describeFineTuneLimit(recommendation, wheel, context)}
      onPreview={dragStore.setState}
      onCommit={commitOffsets}
    />
  ));
}

export function FineTuneSheet({ onClosed }: { onClosed(): void }): ReactElement {
  const { t } = useTranslation();
  const { actions } = useRuntime();
  const hasOffsets = useAppState((state) => isFineTuned(selectActiveProfile(state)));
  // Only Preview and OffsetControls subscribe, so a slider step does not render the sheet.
  const [dragStore] = useState<DragStore>(() => createStore(() => ({})));
  return (
    <Sheet title={t('fineTune.title')} onClosed={onClosed}>
      <View style={styles.preview}>
        <Preview dragStore={dragStore} />
      </View>
      <SheetScrollView>
        <OffsetControls dragStore={dragStore} />
        <Button
          variant="text"
          label={t('fineTune.reset')}
          isDisabled={!hasOffsets}
          onPress={() => actions.updateActiveSetup({ fineTuneFrontBar: 0, fineTuneRearBar: 0 })}
        />
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
