import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors, tones } from '../../theme';

/** Jobwren's mark: a wren with its tail cocked. */
export function WrenMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={24} fill={tones.teal.strong} />
      <Path
        d="M17 22l10-5 13 29c4-1 7-3 9-7 2-6 7-9 13-9 5 0 10 3 12 8l10 3-9 4c0 16-10 26-25 26-12 0-20-7-22-18z"
        fill={colors.inverse}
      />
      <Path
        d="M46 70l-2 10m11-10l2 10"
        stroke={colors.inverse}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M41 56l7 6 12-12"
        fill="none"
        stroke={tones.teal.strong}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={65} cy={39} r={2.2} fill={colors.brand} />
    </Svg>
  );
}
