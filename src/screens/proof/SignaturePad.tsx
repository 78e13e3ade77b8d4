import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SIGNATURE_BOX } from '@jobwren/domain/proof/records';
import { Labelled, useField, type FieldProps } from '../../components/form/Labelled';
import { SignatureDrawing } from '../../components/proof/SignatureDrawing';
import { colors, radius, space } from '../../theme';

interface SignaturePadProps extends FieldProps {
  /** Called with each finished stroke, which the form appends to the field's value. */
  onStroke(stroke: string): void;
}

/** A form field that is drawn with a finger. Its value is a signature's `strokes`. */
export function SignaturePad({ onStroke, ...field }: SignaturePadProps) {
  const { t } = useTranslation();
  const { value: strokes, error } = useField<string>(field);
  const [padWidth, setPadWidth] = useState(SIGNATURE_BOX.width);
  // Several touch events can arrive between two renders, so the ref is the source of truth.
  const activeStroke = useRef('');
  const [renderedStroke, setRenderedStroke] = useState('');

  function setActiveStroke(stroke: string) {
    activeStroke.current = stroke;
    setRenderedStroke(stroke);
  }

  function formatPoint({ x, y }: { x: number; y: number }): string {
    const { width, height } = SIGNATURE_BOX;
    const scale = width / padWidth;
    return `${clamp(Math.round(x * scale), 0, width)} ${clamp(Math.round(y * scale), 0, height)}`;
  }

  // With no minimum distance, the pan activates before the page's ScrollView can.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    // The zero-length line draws a tap as a dot.
    .onBegin(event => setActiveStroke(`M${formatPoint(event)}L${formatPoint(event)}`))
    .onUpdate(event => setActiveStroke(`${activeStroke.current}L${formatPoint(event)}`))
    .onFinalize(() => {
      onStroke(activeStroke.current);
      setActiveStroke('');
    });

  return (
    <Labelled {...field} error={error}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label={t('proof.signaturePad')}
          collapsable={false}
          onLayout={event => setPadWidth(event.nativeEvent.layout.width)}
          style={[styles.pad, !!error && styles.invalid]}
        >
          <View style={styles.baseline} />
          <SignatureDrawing strokes={strokes + renderedStroke} />
        </View>
      </GestureDetector>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  invalid: { borderColor: colors.danger },
  baseline: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    bottom: '25%',
    height: 1,
    backgroundColor: colors.inputBorder,
  },
});
