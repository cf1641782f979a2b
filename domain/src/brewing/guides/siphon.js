import { finish, pour, steep, stir, untilTap, wait } from './steps.js';

export default {
  id: 'siphon',
  name: 'Siphon (vacuum pot)',
  shortName: 'Siphon',
  tagline: 'Silky theatre',
  cup: 'Silky, very hot and intensely aromatic. Vapour lifts the water into the upper glass, where it brews at an almost constant heat; take the flame away and a vacuum sucks it back through a cloth. It is the most work of any method here, and the best to watch.',
  doseG: 17,
  waterG: 250,
  tempC: 93,
  grindLevel: 5,
  grindFeel: 'like coarse sand',
  holdsG: 600,
  pourVerb: 'Fill to',
  equipment: [
    'Siphon with its stand',
    'Cloth filter',
    'Burner',
    'Kettle',
    'Bamboo paddle',
    'Scale',
    'Thermometer',
  ],
  preparation: [
    'Rinse the cloth. Drop it into the upper glass, pull its chain down the tube and hook it over the end.',
    'Dry the outside of the lower bulb completely. Wet glass can crack over a flame.',
    'Grind {dose} of coffee and keep it within reach, with the paddle.',
    'Boil the kettle, since the burner alone takes ten minutes. You will add the coffee when the upper glass reads {temp}.',
  ],
  steps: [
    pour(
      'Fill the bulb',
      15,
      250,
      'Weigh in the hot water, then rest the upper glass in the neck at a slant, with its chain in the water.',
    ),
    untilTap(
      wait(
        'Raise the water',
        120,
        'Light the burner. When bubbles run up the chain, seat the top upright. Move on once the water has climbed.',
      ),
    ),
    stir('Coffee in', 5, 'Lower the flame, add the grounds and paddle them under.'),
    steep(
      'Brew',
      70,
      'Keep only enough heat to hold the water up. The little that stays below is meant to.',
    ),
    stir('Flame out', 5, 'Take the burner away, put it out, and stir one circle.'),
    finish(
      'Draw down',
      45,
      "It ends in a rush of bubbles. Rock the top loose, and pour by the stand's handle.",
    ),
  ],
  faults: [
    {
      sign: 'Big bubbles churn the upper glass',
      fix: 'The filter is off centre. Nudge it into place with the paddle before the coffee goes in.',
    },
    {
      sign: 'The coffee drops early',
      fix: 'The flame was too low or caught a draught.',
    },
    {
      sign: "It won't come down",
      fix: 'Relight the burner briefly and reseat the seal. If this keeps happening, the cloth is clogged or the grind too fine.',
    },
    {
      sign: 'A taste of dishcloth',
      fix: 'The cloth dried out between brews. Boil it, then keep it in water in the fridge.',
    },
  ],
  coach: {
    grindLevels: { min: 3, max: 7 },
    ratios: { min: 13, max: 17.5 },
    finer: 'The coffee has barely a minute up top, and finer grounds make that minute count.',
    coarser: 'A siphon never cools as it brews, so it wants coarser grounds than you would expect.',
    technique: {
      sour: 'Paddle once more halfway through the brew',
      bitter: 'Turn the flame down until the upper glass is still',
      drying: 'Make the last stir a single slow circle, and check that the cloth is clean',
    },
  },
  source: "Numbers follow Hario UK's siphon guide. Heating and draw-down times are estimates.",
  video: {
    title: 'The Coffee Siphon (Vacuum Pot)',
    creator: 'James Hoffmann',
    url: 'https://www.youtube.com/watch?v=mvmRtPGR4C4',
  },
};
