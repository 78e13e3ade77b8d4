import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { Inline, Stack, useIsNarrow } from './Layout';
import { Txt } from './Txt';

export interface Fact {
  label: string;
  /** A fact with no value is left out. */
  value: string | false | null | undefined;
  strong?: boolean;
}

/** Tabular figures also widen hyphens, which looks wrong in words. */
const HAS_LETTERS = /[a-z]{2}/i;

export function Facts({ facts }: { facts: Fact[] }) {
  const isNarrow = useIsNarrow();
  return (
    <Stack gap="sm">
      {facts
        .filter(fact => fact.value)
        .map(({ label, value, strong }) => (
          <Inline
            key={label}
            wrap={isNarrow}
            style={styles.row}
            top
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
          >
            <Txt variant={strong ? 'section' : 'body'} style={!isNarrow && styles.label}>
              {label}
            </Txt>
            <Txt
              variant={strong ? 'section' : 'body'}
              color={colors.text}
              figures={!HAS_LETTERS.test(String(value))}
              grow={!isNarrow}
              style={styles.value}
            >
              {value}
            </Txt>
          </Inline>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.lg, rowGap: 0 },
  label: { maxWidth: '60%' },
  value: { flexGrow: 1, textAlign: 'right' },
});
