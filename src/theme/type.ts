import type { TextStyle } from 'react-native';
import { colors } from './colors';

const font = (weight: string, fontSize: number, lineHeight: number, color: string): TextStyle => ({
  fontFamily: `Inter-${weight}`,
  fontSize,
  lineHeight,
  color,
});

export const type = {
  display: font('Bold', 34, 42, colors.text),
  title: font('Bold', 24, 30, colors.text),
  heading: font('Bold', 20, 26, colors.text),
  section: font('Bold', 16, 22, colors.text),
  strong: font('SemiBold', 15, 21, colors.text),
  body: font('Regular', 15, 21, colors.body),
  label: font('Medium', 13, 18, colors.body),
  meta: font('Regular', 13, 18, colors.quiet),
  caption: font('SemiBold', 12, 16, colors.quiet),
};
