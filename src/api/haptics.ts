import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { Haptics } from './types';

/** Haptic feedback is optional, so its failure needs no handling. */
function ignoreError(): void {}

export const haptics: Haptics = {
  playSelection() {
    selectionAsync().catch(ignoreError);
  },
  playImpact() {
    impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError);
  },
};
