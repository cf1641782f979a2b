export const SOUND_FILES = {
  tick: require('../../assets/sounds/tick.wav'),
  step: require('../../assets/sounds/step.wav'),
  end: require('../../assets/sounds/end.wav'),
};
