import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportKind, ImportResult } from '@jobwren/domain/imports/imports';
import { Inline, Stack, Txt } from '../../components/common';
import { useFormats } from '../../hooks/business';
import { radius, space, tones } from '../../theme';

const tilesByKind = {
  prices: [
    { count: 'added', label: 'added', tone: 'good' },
    { count: 'changed', label: 'changed', tone: 'info' },
    { count: 'unchanged', label: 'unchanged', tone: 'neutral' },
    { count: 'dropped', label: 'dropped', tone: 'warning' },
  ],
  clients: [
    { count: 'added', label: 'added', tone: 'good' },
    { count: 'unchanged', label: 'existing', tone: 'neutral' },
  ],
} as const;

export function ChangeCounts({ kind, result }: { kind: ImportKind; result: ImportResult }) {
  const { t } = useTranslation();
  const { number } = useFormats();
  return (
    <Inline wrap>
      {tilesByKind[kind].map(tile => {
        const { strong, tint } = tones[result[tile.count] > 0 ? tile.tone : 'neutral'];
        const label = t(`imports.counts.${tile.label}`);
        const value = number(result[tile.count]);
        return (
          <Stack
            key={tile.count}
            gap="none"
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={[styles.tile, { backgroundColor: tint }]}
          >
            <Txt variant="heading" figures color={strong}>
              {value}
            </Txt>
            <Txt variant="label" color={strong}>
              {label}
            </Txt>
          </Stack>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, padding: space.md, borderRadius: radius.control },
});
