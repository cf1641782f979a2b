import { clockText } from '@coffee-guide/domain/brewing/duration';

export const timeLeftText = (leftSec) =>
  leftSec < 0 ? `+${clockText(-leftSec)}` : clockText(leftSec);
