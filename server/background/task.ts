import type { Services } from '../services';

/** The record that a background job is about. The job reads it afresh when it runs. */
export interface Subject {
  businessId: string;
  id: string;
}

/** Work that runs after a commit. If it throws, it is tried again later. */
export type BackgroundTask = (
  services: Services,
  subject: Subject,
  attempt: number,
) => Promise<void>;
