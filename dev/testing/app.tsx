import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { createDevice, type DeviceOptions } from './device';
import { createRootComponent } from '../../src/App';

/** Longer than a sheet's closing animation. */
const SETTLE_MS = 250;

export async function advanceTime(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real app on `device`. `onCommit` is called for each React commit. */
export async function renderApp(device, onCommit = () => {}) {
  const Root = createRootComponent(device);
  render(
    <Profiler id="app" onRender={onCommit}>
      <Root />
    </Profiler>,
  );
  await advanceTime(0);
  await advanceTime();
  return device;
}

export function launchApp(options?: DeviceOptions) {
  return renderApp(createDevice(options));
}

export function launchProApp(bikes?: DeviceOptions['bikes'], settings?: DeviceOptions['settings']) {
  return launchApp({ billing: 'subscribed', bikes, settings });
}

export function restartApp(device, onCommit?: () => void) {
  screen.unmount();
  return renderApp(device, onCommit);
}

/** Runs `triggerEvent` and lets its effects finish. */
export async function simulateEvent(triggerEvent: () => void) {
  await act(async () => void triggerEvent());
  await advanceTime();
}

async function pressControl(role, name) {
  await simulateEvent(() => fireEvent.press(screen.getByRole(role, { name })));
  // A sheet's follow-up action starts its own timers.
  await advanceTime(0);
}

export const pressButton = (name) => pressControl('button', name);
export const selectOption = (name) => pressControl('radio', name);
export const toggleSwitch = (name) => pressControl('switch', name);

export function getField(label: string) {
  return screen.getByLabelText(new RegExp(`^${label}(, \\S+)?$`));
}

/** Replaces the field's text one character at a time, as a keyboard does. The field keeps focus. */
export async function typeText(label: string, text: string) {
  for (let length = Math.min(1, text.length); length <= text.length; length += 1) {
    fireEvent.changeText(getField(label), text.slice(0, length));
    await advanceTime();
  }
}

export async function blurField(label: string) {
  fireEvent(getField(label), 'blur');
  await advanceTime();
}

/** Returns the topmost displayed pressures, such as `['4.0 bar', '5.9 bar']`. */
export function getPressures() {
  return screen
    .getAllByLabelText(/^\S+: [\d.,]+ (bar|PSI)$/)
    .slice(-2)
    .map((element) => element.props['aria-label'].split(': ')[1].replace('\u00A0', ' '));
}

/** Moves a slider one native position at a time. The returned function releases it. */
export async function dragSlider(label: string, stepCount: number) {
  const getSlider = () => screen.getByRole('adjustable', { name: label }).findByType('RNCSlider');
  const { value: startPosition, minimumValue, maximumValue } = getSlider().props;
  const createEvent = (offset) => ({
    nativeEvent: { value: Math.min(Math.max(startPosition + offset, minimumValue), maximumValue) },
  });
  for (let step = 1; step <= Math.abs(stepCount); step += 1) {
    await simulateEvent(() => getSlider().props.onChange(createEvent(step * Math.sign(stepCount))));
  }
  return () =>
    simulateEvent(() => getSlider().props.onRNCSliderSlidingComplete(createEvent(stepCount)));
}

export async function switchProfile(name: string) {
  await pressButton(/switch bike/);
  await selectOption(new RegExp(`^${name},`));
}

export function performAccessibilityAction(element, actionName: string) {
  return simulateEvent(() =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}
