import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { useWorkspace } from '../../hooks/contexts';
import { useConfirm } from '../common';

/** Returns a function that asks for confirmation, deletes `file` and calls `onDeleted`. */
export function useDeleteFile() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { fileActions } = useWorkspace();
  return async (file: Row<'files'>, onDeleted?: () => void) => {
    const isConfirmed = await confirm({
      title: t('files.deleteTitle', { name: file.name }),
      text: t(file.uploadState === 'done' ? 'files.deleteText' : 'files.deleteUnsentText'),
      yes: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await fileActions.deleteFile(file.id);
      onDeleted?.();
    }
  };
}
