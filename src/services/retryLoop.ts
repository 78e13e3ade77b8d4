const LONGEST_PAUSE_MS = 30_000;

/**
 * Runs a step for as long as it answers that there is more to do, and for ever while it fails,
 * with growing pauses.
 */
export class RetryLoop {
  private running?: Promise<void>;
  private attempt = new AbortController();
  private pause?: ReturnType<typeof setTimeout>;
  private wanted = false;
  private stopped = false;
  private failures = 0;

  constructor(
    private readonly step: (signal: AbortSignal) => Promise<boolean>,
    private readonly onFailure: (error: unknown) => void = () => {},
  ) {}

  /** There is work: start now, unless a step is already under way. */
  wake = (): void => {
    clearTimeout(this.pause);
    this.wanted = true;
    if (!this.stopped) {
      this.running ??= Promise.resolve().then(() => this.run());
    }
  };

  /** The connection has changed, so a step under way may never hear back. */
  restart = (): void => {
    this.attempt.abort();
    this.wake();
  };

  async stop(): Promise<void> {
    this.stopped = true;
    this.restart();
    await this.running;
  }

  private async run(): Promise<void> {
    while (this.wanted && !this.stopped) {
      this.wanted = false;
      this.attempt = new AbortController();
      try {
        const more = await this.step(this.attempt.signal);
        this.wanted ||= more;
        this.failures = 0;
      } catch (error) {
        if (!this.attempt.signal.aborted) {
          this.onFailure(error);
          // Spread out, so that phones do not all return to a restarted server at once.
          const pause =
            Math.min(500 * 2 ** this.failures++, LONGEST_PAUSE_MS) * (0.5 + Math.random() / 2);
          clearTimeout(this.pause);
          this.pause = setTimeout(this.wake, pause);
        }
      }
    }
    this.running = undefined;
  }
}
