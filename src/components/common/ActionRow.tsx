import type { Action } from './ActionButton';
import { Glyph } from './Glyph';
import { ItemRow } from './ItemRow';

export interface RowAction extends Required<Action> {
  hint?: string | false;
}

/** One item of a menu, in a `Section` or a `Sheet`. */
export function ActionRow({ label, hint, icon, onPress }: RowAction) {
  return <ItemRow leading={<Glyph icon={icon} />} title={label} meta={[hint]} onPress={onPress} />;
}
