import { copyJobToRepeat, pauseRepeat, repeatWrites, resumeRepeat, stopRepeat } from './repeats';

export const repeatOperations = [
  ...Object.values(repeatWrites),
  pauseRepeat,
  resumeRepeat,
  stopRepeat,
  copyJobToRepeat,
];
