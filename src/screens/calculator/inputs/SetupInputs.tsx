import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BikeSection } from './BikeSection';
import { RideSection } from './RideSection';
import { WheelsSection } from './WheelsSection';
import { Banner } from '../../../components/layout/Banner';
import { useAppState } from '../../../db/hooks';
import { selectHasLockedData, selectIsPro } from '../../../db/selectors';

/** A Pro rider gets the daily inputs first; a free rider gets the unlocked ones first. */
export const SetupInputs = memo(function SetupInputs(): ReactElement {
  const { t } = useTranslation();
  const isPro = useAppState(selectIsPro);
  const hasLockedData = useAppState(selectHasLockedData);
  return (
    <>
      {hasLockedData && (
        <Banner tone="info" title={t('lapse.title')} message={t('lapse.message')} />
      )}
      {isPro && <RideSection />}
      <BikeSection />
      <WheelsSection />
      {!isPro && <RideSection />}
    </>
  );
});
