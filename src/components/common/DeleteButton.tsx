import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Operation } from '@jobwren/domain/operations/operation';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { ActionButton } from './ActionButton';
import { useConfirm } from './Confirm';

interface DeleteButtonProps {
  operation: Operation<{ id: string }>;
  id: string;
  /** What else goes with it. */
  warning?: string;
  /** How many screens to go back afterwards. */
  back?: number;
}

/** Asks, deletes, and leaves the screen of what is gone. */
export function DeleteButton({ operation, id, warning, back = 1 }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [confirm, perform, go] = [useConfirm(), usePerform(), useGo()];
  async function remove() {
    const title = t('common.question', { action: operation.title });
    if (
      await confirm({
        title,
        text: warning ?? t('common.cannotUndo'),
        yes: t('common.delete'),
        destructive: true,
      })
    ) {
      await perform(operation, { id });
      go.pop(back);
    }
  }
  return <ActionButton look="danger" icon={Trash} label={operation.title} onPress={remove} />;
}
