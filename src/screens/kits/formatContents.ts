import { dotted } from '../../components/common';
import type { KitSummary } from '../../hooks/kits';
import { i18n } from '../../i18n';

export const formatContents = ({ lineCount, taskCount }: KitSummary) =>
  dotted(
    i18n.t('kits.lineCount', { count: lineCount }),
    taskCount > 0 && i18n.t('kits.taskCount', { count: taskCount }),
  );
