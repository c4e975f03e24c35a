import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Row } from '../../components/layout/Row';
import { useAppState, useRuntime } from '../../db/hooks';
import { PRESSURE_UNITS, TEMPERATURE_UNITS, WEIGHT_UNITS } from '../../utils/settings';
import { getUnitSymbol } from '../../utils/units';

const UNIT_OPTIONS = {
  pressureUnit: PRESSURE_UNITS,
  weightUnit: WEIGHT_UNITS,
  tempUnit: TEMPERATURE_UNITS,
};

interface UnitRowProps {
  setting: keyof typeof UNIT_OPTIONS;
  /** Called after the store has the new unit. */
  onChanged?(): void;
}

export function UnitRow({ setting, onChanged }: UnitRowProps): ReactElement {
  const { t } = useTranslation();
  const { actions } = useRuntime();
  const unit = useAppState((state) => state.settings[setting]);
  const label = t(`settings.${setting}`);
  return (
    <Row label={label}>
      <SegmentedControl
        label={label}
        options={UNIT_OPTIONS[setting]}
        value={unit}
        getOptionLabel={getUnitSymbol}
        onChange={(value) => {
          actions.updateSettings({ [setting]: value });
          onChanged?.();
        }}
      />
    </Row>
  );
}
