import type { AppHost } from '../../src/services/appHost';
import { createEmitter } from '../../src/services/emitter';
import type { Unsubscribe } from '../../src/services/subscription';

export class FakeAppHost implements AppHost {
  languageTags = ['en-US'];
  settingsOpenCount = 0;

  private isInForeground = true;
  private backHandlers: (() => void)[] = [];
  private readonly foregroundEvent = createEmitter<boolean>();
  onForegroundChange = this.foregroundEvent.subscribe;

  isForeground(): boolean {
    return this.isInForeground;
  }

  interceptBack(handler: () => void): Unsubscribe {
    this.backHandlers.push(handler);
    return () => {
      this.backHandlers = this.backHandlers.filter((other) => other !== handler);
    };
  }

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount++;
  }

  /** Scripts a press of Android's Back button. */
  pressBack(): void {
    this.backHandlers.at(-1)?.();
  }

  /** Scripts the user leaving the app or returning to it. */
  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.foregroundEvent.emit(isForeground);
  }
}
