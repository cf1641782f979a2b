import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { vibrate } from '../../../device/haptics';
import { playSound } from '../../../device/sound';

// A cue that the device refuses is not worth a message: the screen shows the same thing.
const play = (cue) => Promise.allSettled([playSound(cue), vibrate(cue)]);

function momentOf({ phase, leadInSec, index, leftSec }) {
  if (phase === 'leadIn') return `tick ${leadInSec}`;
  return `${leftSec > 0 ? 'step' : 'end'} ${index}`;
}

/** Sound and haptics for the lead-in, for each new step, and for a step that starts to run over. */
export function useCues(state, muted) {
  const audible = useIsFocused() && !muted && state.phase !== 'paused';
  const moment = momentOf(state);
  // Coming back to a running timer is not a new step.
  const last = useRef(state.phase === 'leadIn' ? null : moment);
  useEffect(() => {
    if (moment !== last.current && audible) play(moment.split(' ')[0]);
    last.current = moment;
  }, [moment, audible]);
}
