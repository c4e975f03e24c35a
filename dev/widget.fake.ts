import { createEmitter } from './emitter';
import type { Widget } from '../src/api/types';
import type { WidgetSnapshot } from '../src/utils/widget/types';

export class FakeWidget implements Widget {
  snapshot: WidgetSnapshot | null = null;
  readonly taps = createEmitter();
  readonly onTap = this.taps.subscribe;

  async writeSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
    this.snapshot = snapshot;
  }
}
