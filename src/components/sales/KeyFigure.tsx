import { Stack, Txt } from '../common';

/** The main amount of a detail screen, under its label. */
export function KeyFigure({ label, value }: { label: string; value: string }) {
  return (
    <Stack gap="none" accessible role="group" aria-label={`${label}: ${value}`}>
      <Txt variant="meta">{label}</Txt>
      <Txt variant="title" figures>
        {value}
      </Txt>
    </Stack>
  );
}
