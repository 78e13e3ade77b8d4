import { isEqual, maxBy } from 'es-toolkit';
import { tagClockIn } from '@jobwren/domain/location/operations';
import { isRecent } from '@jobwren/domain/location/positions';
import type { Row } from '@jobwren/domain/records/collections';
import type { DeviceLocation, LocationFix, LocationPermission } from '../device/location';
import { i18n } from '../i18n';
import { Signal } from '../utils/signal';
import { PositionReporter, type TimedFix } from './positionReporter';
import type { Workspace } from './workspace';

export interface TrackerState {
  isClockedIn: boolean;
  /** The user has accepted the explanation screen on this device. */
  hasConsent: boolean;
  /** Undefined until it has been checked. */
  permission?: LocationPermission;
  /** The device reported that it cannot get a position. */
  isUnavailable: boolean;
  fix: TimedFix | null;
}

/** Shares the device's position only while the user is clocked in, has consented and has permitted it. */
export class LocationTracker {
  state: TrackerState = { isClockedIn: false, hasConsent: false, isUnavailable: false, fix: null };
  readonly changed = new Signal();
  /** Emitted after a clock-in made on this device has been saved. */
  readonly clockedIn = new Signal();

  private readonly reporter: PositionReporter;
  private entry?: Row<'timeEntries'>;
  private untaggedEntryId?: string;
  private isTracking = false;
  /** Serialises starts and stops, since a start can wait on a system prompt. */
  private transition = Promise.resolve();
  private subscriptions: (() => void)[] = [];

  constructor(
    private readonly workspace: Pick<Workspace, 'account' | 'api' | 'replica' | 'syncer'>,
    private readonly location: DeviceLocation,
  ) {
    this.reporter = new PositionReporter(workspace.api);
    this.entry = this.findOpenEntry();
  }

  start(): void {
    const { replica, syncer } = this.workspace;
    this.subscriptions = [
      replica.changed.subscribe(kinds => kinds.has('timeEntries') && this.handleEntryChange()),
      syncer.changed.subscribe(() => syncer.state.online && this.publishFix()),
      this.location.watchSettings(() => this.refreshPermission()),
    ];
    this.setState({ isClockedIn: !!this.entry });
    this.refreshPermission();
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions = [];
    this.setState({ isClockedIn: false });
  }

  /** Withdrawing consent during a shift also removes the last position from the team map. */
  setConsent(hasConsent: boolean): void {
    const wasTracking = this.isTracking;
    this.setState({ hasConsent });
    if (wasTracking && !hasConsent) {
      this.reporter.withdrawPosition();
    }
  }

  async requestPermission(): Promise<void> {
    this.setState({ permission: await this.location.requestPermission() });
  }

  private async refreshPermission(): Promise<void> {
    this.setState({ permission: await this.location.checkPermission() });
  }

  private findOpenEntry(): Row<'timeEntries'> | undefined {
    const { replica, account } = this.workspace;
    const entries = replica.view.list('timeEntries', { clockOut: null, userId: account.user.id });
    return maxBy(entries, entry => Date.parse(entry.clockIn));
  }

  private handleEntryChange(): void {
    const previous = this.entry;
    const entry = this.findOpenEntry();
    // Version 0 marks an entry that the server has not confirmed, so this device made it.
    const isNewLocalEntry = entry?.version === 0 && entry.id !== previous?.id;
    this.entry = entry;
    if (isNewLocalEntry) {
      this.untaggedEntryId = entry.id;
    }
    this.setState({ isClockedIn: !!entry });
    this.publishFix();
    if (isNewLocalEntry && !previous) {
      this.clockedIn.emit();
    }
  }

  private handleFix(fix: LocationFix | null): void {
    if (this.isTracking) {
      this.setState({ fix: fix && { ...fix, at: new Date().toISOString() }, isUnavailable: !fix });
      this.publishFix();
    }
  }

  /** Tags a new clock-in with the latest fix, and reports that fix once the clock-in has synced. */
  private publishFix(): void {
    const { entry } = this;
    const { fix } = this.state;
    if (!entry || !fix || !isRecent(fix.at, Date.now())) {
      return;
    }
    if (entry.id === this.untaggedEntryId && isRecent(entry.clockIn, Date.now())) {
      this.untaggedEntryId = undefined;
      // The entry is valid without coordinates, so a failure to add them is ignored.
      this.workspace.replica
        .perform(tagClockIn, { id: entry.id, lat: fix.lat, lng: fix.lng })
        .catch(() => {});
    }
    if (entry.version > 0) {
      this.reporter.reportFix(fix);
    }
  }

  private setState(changes: Partial<TrackerState>): void {
    const state = { ...this.state, ...changes };
    const shouldTrack = state.isClockedIn && state.hasConsent && state.permission === 'granted';
    if (shouldTrack !== this.isTracking) {
      Object.assign(state, { fix: null, isUnavailable: false });
      this.setTracking(shouldTrack);
    }
    if (!isEqual(state, this.state)) {
      this.state = state;
      this.changed.emit();
    }
  }

  private setTracking(isTracking: boolean): void {
    this.isTracking = isTracking;
    this.reporter.reset();
    this.transition = this.transition
      .then(() => (isTracking ? this.startDeviceTracking() : this.location.stopTracking()))
      .catch(error => {
        console.error('Failed to start or stop location tracking', error);
        this.handleFix(null);
      });
  }

  private startDeviceTracking(): Promise<void> {
    return this.location.startTracking({
      notification: {
        title: i18n.t('map.status.sharing.title'),
        text: i18n.t('map.status.sharing.detail'),
      },
      onFix: fix => this.handleFix(fix),
      onUnavailable: () => this.handleFix(null),
    });
  }
}
