import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  blurField,
  dragSlider,
  getField,
  getPressures,
  launchProApp,
  pressButton,
  restartApp,
  simulateEvent,
  typeText,
} from '../dev/testing/app';

async function launchMeasuredApp() {
  const device = await launchProApp([{ totalWeightKg: 90 }]);
  const writeText = jest.spyOn(device.fileStorage, 'writeText');
  const onCommit = jest.fn();
  await restartApp(device, onCommit);
  return { writeText, onCommit };
}

/** An element keeps its props object until its parent renders again. */
const getProps = (label) => screen.getByLabelText(label, { includeHiddenElements: true }).props;

describe('React commits', () => {
  test.each([
    [
      'a typed edit',
      () => simulateEvent(() => fireEvent.changeText(getField('Total weight'), '91')),
    ],
    ['a stepper edit', () => pressButton('Increase Total weight')],
  ])('%s shows the new value in one commit', async (_description, editWeight) => {
    const { onCommit } = await launchMeasuredApp();
    onCommit.mockClear();
    await editWeight();

    expect(getPressures()).toEqual(['4.8 bar', '7.2 bar']);
    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  test('a slider step shows the new value in one commit', async () => {
    const { onCommit } = await launchMeasuredApp();
    await pressButton('Fine-tune');
    onCommit.mockClear();
    await dragSlider('Front offset', 1);

    expect(getPressures()).toEqual(['4.8 bar', '7.1 bar']);
    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  test.each(['Settings', 'Front tire, mm', 'Wet', 'Hookless'])(
    'a weight edit does not render %s',
    async (label) => {
      await launchMeasuredApp();
      const props = getProps(label);
      await pressButton('Increase Total weight');
      expect(getProps(label) === props).toBe(true);
    },
  );

  test('a slider step does not render Calculator', async () => {
    await launchMeasuredApp();
    await pressButton('Fine-tune');
    const props = getProps(/^Front, .*range/);
    await dragSlider('Front offset', 3);
    expect(getProps(/^Front, .*range/) === props).toBe(true);
  });
});

describe('file writes', () => {
  test('a launch with no change writes nothing', async () => {
    const { writeText } = await launchMeasuredApp();
    expect(writeText).not.toHaveBeenCalled();
  });

  test('one edit writes once', async () => {
    const { writeText } = await launchMeasuredApp();
    await typeText('Total weight', '82');
    await blurField('Total weight');
    expect(writeText).toHaveBeenCalledTimes(1);
  });

  test('one slider drag writes once', async () => {
    const { writeText } = await launchMeasuredApp();
    await pressButton('Fine-tune');
    const releaseSlider = await dragSlider('Front offset', 6);
    await releaseSlider();
    expect(writeText).toHaveBeenCalledTimes(1);
  });
});
