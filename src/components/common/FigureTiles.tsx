import { chunk, compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../../theme';
import { Glyph } from './Glyph';
import { Inline, Stack, useIsNarrow } from './Layout';
import { cardStyle } from './Surface';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

export interface Figure {
  label: string;
  value: string;
  detail?: string;
  icon: LucideIcon;
  tone: Tone;
  onPress?(): void;
}

const MAX_SHORT_VALUE_LENGTH = 11;

function FigureTile({ label, value, detail, icon, tone, onPress }: Figure) {
  const summary = `${label}: ${value}`;
  const content = (
    <>
      <Inline>
        <Glyph icon={icon} tone={tone} />
        <Txt variant="label" grow>
          {label}
        </Txt>
      </Inline>
      <Stack gap="none">
        <Txt
          variant={value.length > MAX_SHORT_VALUE_LENGTH ? 'strong' : 'heading'}
          figures
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Txt>
        {!!detail && <Txt variant="meta">{detail}</Txt>}
      </Stack>
    </>
  );
  const tileProps = {
    'aria-label': compact([summary, detail]).join(', '),
    style: [cardStyle, styles.tile],
  };
  return onPress ? (
    <Tappable {...tileProps} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View {...tileProps} accessible role="group">
      {content}
    </View>
  );
}

export function FigureTiles({ figures }: { figures: Figure[] }) {
  const columnCount = useIsNarrow() ? 1 : 2;
  return chunk(figures, columnCount).map((rowFigures, rowIndex) => (
    <Inline key={rowIndex} gap="md" style={styles.row}>
      {rowFigures.map(figure => (
        <FigureTile key={figure.label} {...figure} />
      ))}
    </Inline>
  ));
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.md },
});
