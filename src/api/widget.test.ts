import { createWidget } from './widget';

const SNAPSHOT = {
  version: 1,
  isPro: true,
  proExpiresAt: null,
  lockedText: 'Pro-Funktion',
  profileName: 'Grüner "Blitz" 🚲',
  frontLabel: 'Vorne',
  rearLabel: 'Hinten',
  frontValue: '4,0',
  rearValue: '5,9',
  unit: 'bar',
  inlineText: '4,0 / 5,9 bar',
  accessibilityLabel: 'Vorne 4,0 bar, hinten 5,9 bar',
};

function setUpWidget() {
  const listeners = new Map();
  const nativeModule = { writeSnapshot: jest.fn().mockResolvedValue(undefined) };
  const linking = {
    addEventListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  };
  const openUrl = (url) => listeners.get('url')?.({ url });
  return { widget: createWidget(nativeModule, linking), nativeModule, openUrl };
}

describe('writeSnapshot', () => {
  it('passes the snapshot as JSON', async () => {
    const { widget, nativeModule } = setUpWidget();
    await widget.writeSnapshot(SNAPSHOT);
    const [json] = nativeModule.writeSnapshot.mock.lastCall;
    expect(JSON.parse(json)).toEqual(SNAPSHOT);
  });

  it('passes null to remove the snapshot', async () => {
    const { widget, nativeModule } = setUpWidget();
    await widget.writeSnapshot(null);
    expect(nativeModule.writeSnapshot).toHaveBeenCalledWith(null);
  });

  it('rejects when the native write fails', async () => {
    const { widget, nativeModule } = setUpWidget();
    nativeModule.writeSnapshot.mockRejectedValue(new Error('no app group'));
    await expect(widget.writeSnapshot(SNAPSHOT)).rejects.toThrow('no app group');
  });
});

describe('onTap', () => {
  it('calls the listener for the widget URL', () => {
    const { widget, openUrl } = setUpWidget();
    const listener = jest.fn();
    widget.onTap(listener);
    openUrl('pumpwise://calculator');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores other URLs', () => {
    const { widget, openUrl } = setUpWidget();
    const listener = jest.fn();
    widget.onTap(listener);
    openUrl('pumpwise://settings');
    expect(listener).not.toHaveBeenCalled();
  });

  it('stops after unsubscribing', () => {
    const { widget, openUrl } = setUpWidget();
    const listener = jest.fn();
    const unsubscribe = widget.onTap(listener);
    unsubscribe();
    openUrl('pumpwise://calculator');
    expect(listener).not.toHaveBeenCalled();
  });
});
