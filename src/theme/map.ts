import { palette } from './palette';

export const mapColors = {
  circleStroke: palette.blue,
  circleFill: 'rgba(29,78,216,0.1)',
  ownPosition: palette.blue,
  ownPositionHalo: 'rgba(29,78,216,0.2)',
} as const;
