import type { AxiosAdapter } from "axios";
import type { ComponentType } from "react";

export type Unsubscribe = () => void;
export type SqlValue = string | number | null | Uint8Array;

/** Executes one statement and returns its rows as arrays in column order. */
export type ExecuteSql = (sql: string, params: SqlValue[]) => Promise<SqlValue[][]>;

export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export interface Network {
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export type Appearance = "system" | "light" | "dark";

/** `value` and the confirmed value are `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
export interface DateTimePickerProps {
  mode: "date" | "time";
  title: string;
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface CoreServices {
  executeSql: ExecuteSql;
  settingsStorage: KeyValueStorage;
  cacheStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  network: Network;
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  getCurrentTime(): Date;
  createId(): string;
  /** Identifies this installation of the app. No backup copies it to another phone. */
  getInstallationId(): string;
  getRegionCode(): string | null;
  /** Applies `appearance` to native UI: keyboard, pickers and share sheet. */
  setNativeAppearance(appearance: Appearance): void;
  /** Consumes Android's back button until unsubscribed. */
  interceptBackButton(listener: () => void): Unsubscribe;
  shareText(text: string): Promise<void>;
  shareTextFile(file: { fileName: string; mimeType: string; text: string }): Promise<void>;
  /** Opens the in-app browser and resolves when the traveller is back in the app. */
  openBrowser(url: string): Promise<void>;
  /** Hands `url` to another app, such as the dialler or a map. */
  openExternalUrl(url: string): Promise<void>;
}
