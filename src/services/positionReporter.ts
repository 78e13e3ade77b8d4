import { getDistanceMetres } from '@jobwren/domain/location/coordinates';
import type { Api } from '../api/api';
import { deleteOwnPosition, postPosition } from '../api/positions';
import type { LocationFix } from '../device/location';

export interface TimedFix extends LocationFix {
  at: string;
}

// Each request wakes the radio, so a fix is sent only after this much time or distance.
const MIN_INTERVAL_MS = 50_000;
const MIN_DISTANCE_METRES = 200;

/** Sends the latest fix to the server, one request at a time. Fixes are never queued. */
export class PositionReporter {
  private latestFix?: TimedFix;
  private sentFix?: TimedFix;
  private request?: Promise<void>;

  constructor(private readonly api: Api) {}

  reportFix(fix: TimedFix): void {
    this.latestFix = fix;
    if (!this.request && this.isDue(fix)) {
      this.request = this.sendFix(fix);
    }
  }

  reset(): void {
    this.latestFix = undefined;
    this.sentFix = undefined;
  }

  /** Best effort: if the server is unreachable, it still deletes the position at clock-out. */
  async withdrawPosition(): Promise<void> {
    await this.request;
    await deleteOwnPosition(this.api).catch(() => {});
  }

  private isDue(fix: TimedFix): boolean {
    return (
      !this.sentFix ||
      Math.abs(Date.parse(fix.at) - Date.parse(this.sentFix.at)) >= MIN_INTERVAL_MS ||
      getDistanceMetres(this.sentFix, fix) >= MIN_DISTANCE_METRES
    );
  }

  private async sendFix(fix: TimedFix): Promise<void> {
    this.sentFix = fix;
    try {
      await postPosition(this.api, { ...fix, sentAt: new Date().toISOString() });
    } catch {
      // The next fix replaces this one. Sync reports connection and session failures.
      this.sentFix = undefined;
    }
    this.request = undefined;
    if (this.latestFix && this.latestFix !== fix) {
      this.reportFix(this.latestFix);
    }
  }
}
