import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useAccent } from '../../hooks/contexts';
import { colors } from '../../theme';
import { ItemRow, type ItemRowProps } from './ItemRow';
import { Tappable } from './Tappable';

interface TickRowProps extends Pick<
  ItemRowProps,
  'title' | 'fullTitle' | 'meta' | 'value' | 'pill'
> {
  ticked: boolean;
  /** Only one of its group can be ticked. */
  single?: boolean;
  onChange(ticked: boolean): unknown;
}

export function TickRow({ ticked, single, onChange, ...row }: TickRowProps) {
  const accent = useAccent();
  const [Empty, Ticked] = single ? [Circle, CircleCheck] : [Square, SquareCheck];
  return (
    <Tappable
      role={single ? 'radio' : 'checkbox'}
      aria-checked={ticked}
      onPress={() => onChange(!ticked)}
    >
      <ItemRow
        {...row}
        leading={ticked ? <Ticked color={accent.strong} /> : <Empty color={colors.quiet} />}
      />
    </Tappable>
  );
}
