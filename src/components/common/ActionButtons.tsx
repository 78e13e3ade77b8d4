import { ActionButton, type Action } from './ActionButton';
import { Inline } from './Layout';

/** A footer's row of buttons. The last one is the main action. */
export function ActionButtons({ actions }: { actions: Action[] }) {
  return (
    <Inline wrap>
      {actions.map(action => (
        <ActionButton
          key={action.label}
          grow
          look={action === actions.at(-1) ? 'solid' : 'tinted'}
          {...action}
        />
      ))}
    </Inline>
  );
}
