import { useEffect } from 'react';

import { useRuntime } from '../../db/hooks';

/** Calls `listener` when the rider taps a widget or a reminder while the app is running. */
export function useCalculatorRequest(listener: () => void): void {
  const { widget, notifications } = useRuntime().services;
  useEffect(() => widget.onTap(listener), [widget, listener]);
  useEffect(() => notifications.onTap(listener), [notifications, listener]);
}
