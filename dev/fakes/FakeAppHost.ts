import type { AppHost } from '../../src/services/appHost';
import { createEmitter } from '../../src/services/emitter';

export class FakeAppHost implements AppHost {
  languageTags = ['en-US'];
  settingsOpenCount = 0;

  private isInForeground = true;
  private readonly foregroundEvent = createEmitter<boolean>();
  onForegroundChange = this.foregroundEvent.subscribe;

  isForeground(): boolean {
    return this.isInForeground;
  }

  getLanguageTags(): string[] {
    return this.languageTags;
  }

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount++;
  }

  /** Scripts the user leaving the app or returning to it. */
  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.foregroundEvent.emit(isForeground);
  }
}
