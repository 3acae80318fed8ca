/** `count` peaks that begin `intervalMs` apart from `startMs`, each measured over `windowMs`. */
export interface PeakRequest {
  sourceUri: string;
  startMs: number;
  intervalMs: number;
  windowMs: number;
  count: number;
}

export interface ExportRequest {
  sourceUri: string;
  outputUri: string;
  startMs: number;
  endMs: number;
  /** The duration of a linear fade from silence. */
  fadeInMs: number;
}

export type ExportResult = 'saved' | 'storageFull' | 'undecodable';

export type PeakListener = (peaks: number[]) => void;

/** Decodes tracks into waveforms and clips, and hands clips to the system. */
export interface RingtoneService {
  /**
   * Reports the peaks in order, a few at a time, until `signal` aborts. Resolves when the decoder
   * is released, and rejects when the source cannot be decoded.
   */
  readPeaks(request: PeakRequest, onPeaks: PeakListener, signal: AbortSignal): Promise<void>;
  /** Writes a 16-bit WAV file, or no file at all. Never rejects. Calls must not overlap. */
  exportClip(request: ExportRequest, onProgress: (fraction: number) => void): Promise<ExportResult>;
  shareClip(clipUri: string): Promise<void>;
  /** Returns whether the user lets the app modify system settings, which `setRingtone` requires. */
  hasPermission(): boolean;
  /** Opens the system's list of the apps that ask to modify system settings. */
  openPermissionSettings(): Promise<void>;
  /** Publishes a copy of the clip and makes it the ringtone. Rejects unless it was applied. */
  setRingtone(clipUri: string): Promise<void>;
}
