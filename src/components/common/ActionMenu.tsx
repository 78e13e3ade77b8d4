import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { ActionRow, type RowAction } from './ActionRow';
import { Stack } from './Layout';
import { RoundButton } from './RoundButton';
import { Sheet } from './Sheet';

/** A title bar button that opens the actions that a screen's footer has no room for. */
export function ActionMenu({ title, actions }: { title: string; actions: RowAction[] }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectAction(action: RowAction) {
    setIsOpen(false);
    return action.onPress();
  }

  return (
    <>
      <RoundButton onBand icon={Ellipsis} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Stack gap="none">
            {actions.map(action => (
              <ActionRow key={action.label} {...action} onPress={() => selectAction(action)} />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
