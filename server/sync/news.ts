import { EventEmitter, once } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';

export const NEWS_CHANNEL = 'jobwren_writes';

/** Hears of each business's commits, from whichever server process made them. */
export class News {
  private readonly businesses = new EventEmitter().setMaxListeners(0);
  private client?: pg.Client;
  private retry?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly connectionString: string,
    private readonly log: Logger,
  ) {}

  async listen(): Promise<void> {
    const client = new pg.Client({ connectionString: this.connectionString, keepAlive: true });
    const complain = (error: unknown) => this.log.warn({ err: error }, 'Not hearing of new writes');
    this.client = client;
    client.on('error', complain);
    client.once('end', () => {
      if (!this.closed) {
        this.retry = setTimeout(() => this.listen().catch(complain), 1000);
      }
    });
    client.on('notification', ({ payload = '' }) => this.businesses.emit(payload));
    await client.connect();
    await client.query(`listen ${NEWS_CHANNEL}`);
    // Anything may have happened while nobody was listening.
    this.wakeAll();
  }

  async next(businessId: string, signal: AbortSignal): Promise<void> {
    if (!this.closed) {
      await once(this.businesses, businessId, { signal }).catch(() => 'the signal fired');
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    this.wakeAll();
    await this.client?.end();
  }

  private wakeAll(): void {
    this.businesses
      .eventNames()
      .filter(name => name !== 'error')
      .forEach(name => this.businesses.emit(name));
  }
}
