import type { Unsubscribe } from './subscription';

/** What the operating system knows about this app: its lifecycle, locale and settings page. */
export interface AppHost {
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Replaces the Back action with `handler` until unsubscribed. The latest handler takes priority. */
  interceptBack(handler: () => void): Unsubscribe;
  /** The user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  openAppSettings(): Promise<void>;
}
