import type { Row } from '@jobwren/domain/records/collections';
import { i18n } from '../../i18n';
import type { PillProps } from '../common';

/** An uploaded file has no pill. */
export function getUploadPill({ uploadState }: Row<'files'>): PillProps | undefined {
  if (uploadState === 'done') {
    return undefined;
  }
  return {
    label: i18n.t(`files.states.${uploadState}`),
    tone: uploadState === 'failed' ? 'danger' : 'warning',
  };
}
