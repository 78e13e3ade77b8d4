import Svg, { Path } from 'react-native-svg';
import { SIGNATURE_STROKE_WIDTH, SIGNATURE_VIEW_BOX } from '@jobwren/domain/proof/records';
import { colors } from '../../theme';

/** Draws a signature's `strokes`, scaled to fit the parent view. */
export function SignatureDrawing({ strokes }: { strokes: string }) {
  return (
    <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
      {!!strokes && (
        <Path
          d={strokes}
          fill="none"
          stroke={colors.brand}
          strokeWidth={SIGNATURE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
