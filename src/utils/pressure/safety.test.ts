import { expect, test } from '@jest/globals';
import { assert, boolean, constantFrom, property } from 'fast-check';

import { profileArbitrary, PROPERTY_OPTIONS } from '../../../dev/testing/arbitraries';
import { createTextContext } from '../../../dev/testing/textContext';
import { parseDecimal } from '../parseDecimal';
import { createRecommendation } from '../pro/recommendation';
import { offsetTotalWeightKg } from '../profiles/profileList';
import { WHEELS } from '../profiles/types';
import { LANGUAGES, PRESSURE_UNITS } from '../settings';
import { describeNotices } from '../text/describeNotices';
import { describeRidePressures } from '../text/describeRecommendation';
import { describeSteps } from '../text/describeSteps';
import { formatPressureRange, formatPumpValue } from '../text/formatPressure';
import { createWidgetSnapshot } from '../widget/createWidgetSnapshot';

const TOLERANCE_BAR = 1e-6;

// The limits are restated here, so that the properties do not depend on the code under test.
const MAXIMUMS_BAR = { road: 8.3, gravel: 5, mtb: 3.5, fat: 1.4 };
const HOOKLESS_STEP_WIDTHS_MM = [30, 35, 40, 45, 55, 65, 75];

function getExpectedLimitBar(profile, wheel) {
  const stepCount = HOOKLESS_STEP_WIDTHS_MM.filter(
    (width) => width <= profile[`${wheel}WidthMm`],
  ).length;
  const isHookless = profile.rimType === 'hookless' && profile.tireSystem !== 'tubular';
  return Math.min(
    MAXIMUMS_BAR[profile.bikeType],
    isHookless ? 5 - stepCount / 2 : Infinity,
    profile.printedMaxBar ?? Infinity,
  );
}

function parseBarValues(text, { pressureUnit }) {
  return text
    .match(/[\d.,]+/g)
    .map((digits) => parseDecimal(digits) / (pressureUnit === 'psi' ? 14.5038 : 1));
}

/** Calls `checkCase` for arbitrary profiles, entitlements, units, languages and wheels. */
function assertProperty(checkCase) {
  assert(
    property(
      profileArbitrary,
      boolean(),
      constantFrom(...PRESSURE_UNITS),
      constantFrom(...LANGUAGES),
      constantFrom(...WHEELS),
      (profile, isPro, pressureUnit, language, wheel) => {
        const context = createTextContext({ pressureUnit, language });
        const recommendation = createRecommendation(profile, isPro);
        const [valueBar] = parseBarValues(formatPumpValue(recommendation, wheel, context), context);
        const rangeBar = parseBarValues(
          formatPressureRange(recommendation, wheel, context),
          context,
        );
        const limitBar = getExpectedLimitBar(profile, wheel) + TOLERANCE_BAR;
        const calculatePumpBar = (changes) =>
          createRecommendation({ ...profile, ...changes }, isPro).result[wheel].pumpBar;
        checkCase({
          profile,
          recommendation,
          wheel,
          context,
          valueBar,
          rangeBar,
          limitBar,
          calculatePumpBar,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
}

test('no displayed value or range end exceeds a limit at the pump temperature', () => {
  assertProperty(({ valueBar, rangeBar, limitBar }) => {
    expect(Math.max(valueBar, ...rangeBar)).toBeLessThanOrEqual(limitBar);
  });
});

test('no displayed value or range end exceeds a limit at the ride temperature', () => {
  assertProperty(({ recommendation, valueBar, rangeBar, limitBar }) => {
    const { pumpTempC, rideTempC } = recommendation.profile;
    const ratio =
      pumpTempC === null || rideTempC === null ? 1 : (rideTempC + 273.15) / (pumpTempC + 273.15);
    expect((Math.max(valueBar, ...rangeBar) + 1.013) * ratio - 1.013).toBeLessThanOrEqual(limitBar);
  });
});

test('the displayed outside reading never exceeds a limit', () => {
  assertProperty(({ recommendation, wheel, context, limitBar }) => {
    const text = describeRidePressures(recommendation, context);
    if (text === null) return;
    expect(parseBarValues(text, context).at(wheel === 'front' ? -2 : -1)).toBeLessThanOrEqual(
      limitBar,
    );
  });
});

test('the displayed value is positive', () => {
  assertProperty(({ valueBar }) => expect(valueBar).toBeGreaterThan(0));
});

test('the range contains the value', () => {
  assertProperty(({ valueBar, rangeBar }) => {
    expect(rangeBar.at(0)).toBeLessThanOrEqual(valueBar);
    expect(rangeBar.at(-1)).toBeGreaterThanOrEqual(valueBar);
  });
});

test('more weight never lowers the pressure', () => {
  assertProperty(({ profile, calculatePumpBar }) => {
    expect(
      calculatePumpBar({ totalWeightKg: offsetTotalWeightKg(profile, 3) }),
    ).toBeGreaterThanOrEqual(calculatePumpBar({}) - TOLERANCE_BAR);
  });
});

test('wet never raises the pressure', () => {
  assertProperty(({ calculatePumpBar }) => {
    expect(calculatePumpBar({ wet: true })).toBeLessThanOrEqual(calculatePumpBar({ wet: false }));
  });
});

test('the last step of Explanation is the pump pressure', () => {
  assertProperty(({ recommendation: { result }, wheel }) => {
    expect(result[wheel].steps.at(-1).value).toBe(result[wheel].pumpBar);
  });
});

test('the last row of Explanation is within one display step of the displayed value', () => {
  assertProperty(({ recommendation, wheel, context, valueBar }) => {
    const [lastRowBar] = parseBarValues(
      describeSteps(recommendation, context).at(-1)[wheel],
      context,
    );
    expect(Math.abs(lastRowBar - valueBar)).toBeLessThanOrEqual(0.1 + TOLERANCE_BAR);
  });
});

test('the widget shows the Calculator value with Pro, and none without', () => {
  assertProperty(({ recommendation, wheel, context }) => {
    const expectedValue = recommendation.isPro
      ? formatPumpValue(recommendation, wheel, context)
      : '';
    expect(createWidgetSnapshot(recommendation, null, context)[`${wheel}Value`]).toBe(
      expectedValue,
    );
  });
});

test('no notice contains a placeholder or an invalid number', () => {
  assertProperty(({ recommendation, context }) => {
    expect(JSON.stringify(describeNotices(recommendation, context))).not.toMatch(
      /\{\{|NaN|Infinity|undefined/,
    );
  });
});
