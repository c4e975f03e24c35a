import type { Linking } from 'react-native';

import type { Widget } from './types';
import type { PressureWidgetModule } from '../../modules/pressure-widget';

/** The URL that the iOS and Android widgets open. */
export const WIDGET_URL = 'pumpwise://calculator';

export function createWidget(
  pressureWidget: PressureWidgetModule,
  linking: Pick<typeof Linking, 'addEventListener'>,
): Widget {
  return {
    writeSnapshot: (snapshot) =>
      pressureWidget.writeSnapshot(snapshot === null ? null : JSON.stringify(snapshot)),
    onTap(listener) {
      const subscription = linking.addEventListener('url', ({ url }) => {
        if (url === WIDGET_URL) {
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
