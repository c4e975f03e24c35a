import type { ComponentType } from 'react';

import type { Entitlement, Offer } from '../utils/pro/types';
import type { NotificationContent, PlannedNotification } from '../utils/reminders/types';
import type { DeviceLocale } from '../utils/settings';
import type { WidgetSnapshot } from '../utils/widget/types';

export type Unsubscribe = () => void;

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Each promise rejects when the store is unavailable. None has a timeout of its own. */
export interface Billing {
  getOffer(): Promise<Offer>;
  /** Opens the store's purchase sheet and settles when it closes. */
  purchase(): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** `listener` is called when the entitlement may have changed and should be read again. */
  onChange(listener: () => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}

/** `channelName` is the translated name of the Android notification channel. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(channelName: string): Promise<boolean>;
  /** The pending notifications, in no particular order. */
  getScheduled(): Promise<NotificationContent[]>;
  replaceScheduled(notifications: PlannedNotification[], channelName: string): Promise<void>;
  onTap(listener: () => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export interface Widget {
  /** Null removes the snapshot, so that the widgets ask the rider to open the app. */
  writeSnapshot(snapshot: WidgetSnapshot | null): Promise<void>;
  onTap(listener: () => void): Unsubscribe;
}

/** Text files in the app's document directory. No operation is atomic. */
export interface FileStorage {
  hasFile(fileName: string): Promise<boolean>;
  readText(fileName: string): Promise<string>;
  writeText(fileName: string, text: string): Promise<void>;
  /** Deletes `targetName` if it exists, then renames `sourceName` to it. */
  moveFile(sourceName: string, targetName: string): Promise<void>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileExchange {
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Resolves with null when the rider closes the picker. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Haptics {
  playSelection(): void;
  playImpact(): void;
}

export interface Locale {
  getDeviceLocale(): DeviceLocale;
}

export interface Lifecycle {
  onForeground(listener: () => void): Unsubscribe;
  hideSplashScreen(): void;
  /** Replaces the JavaScript runtime and starts the app again. */
  reloadApp(): void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  confirmDestructiveAction(confirmation: Confirmation): Promise<boolean>;
}

/** The picker is open while it is mounted. */
export interface TimePickerProps {
  value: Date;
  accessibilityLabel: string;
  onChange(value: Date): void;
  /** Called when a dialog picker closes. An inline picker never calls it. */
  onClose(): void;
}

/** The app's only access to the device. The entry point creates it. */
export interface Services {
  billing: Billing;
  notifications: Notifications;
  widget: Widget;
  fileStorage: FileStorage;
  secureStorage: SecureStorage;
  fileExchange: FileExchange;
  haptics: Haptics;
  locale: Locale;
  lifecycle: Lifecycle;
  dialogs: Dialogs;
  TimePicker: ComponentType<TimePickerProps>;
}
