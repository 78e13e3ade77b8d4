import Trash from 'lucide-react-native/icons/trash';
import type { Operation } from '@jobwren/domain/operations/operation';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { ActionButton } from './ActionButton';
import { useConfirmDeletion } from './Confirm';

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
  const [confirmDeletion, perform, go] = [useConfirmDeletion(), usePerform(), useGo()];
  async function deleteRecord() {
    if (await confirmDeletion(operation.title, warning)) {
      await perform(operation, { id });
      go.pop(back);
    }
  }
  return <ActionButton look="danger" icon={Trash} label={operation.title} onPress={deleteRecord} />;
}
