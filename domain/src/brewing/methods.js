import aeropress from './guides/aeropress.js';
import batchBrewer from './guides/batchBrewer.js';
import chemex from './guides/chemex.js';
import clever from './guides/clever.js';
import coldBrew from './guides/coldBrew.js';
import espresso from './guides/espresso.js';
import frenchPress from './guides/frenchPress.js';
import harioSwitch from './guides/harioSwitch.js';
import icedPourOver from './guides/icedPourOver.js';
import kalitaWave from './guides/kalitaWave.js';
import mokaPot from './guides/mokaPot.js';
import origami from './guides/origami.js';
import phin from './guides/phin.js';
import siphon from './guides/siphon.js';
import v60 from './guides/v60.js';

const USUAL = {
  waterLabel: 'Water',
  pourVerb: 'Pour to',
  icePerWater: 0,
  timesShotOnly: false,
  pacedPours: false,
};

export const METHODS = [
  v60,
  chemex,
  kalitaWave,
  origami,
  clever,
  harioSwitch,
  aeropress,
  frenchPress,
  espresso,
  mokaPot,
  siphon,
  phin,
  coldBrew,
  icedPourOver,
  batchBrewer,
].map((guide) => ({ ...USUAL, ...guide }));

const BY_ID = new Map(METHODS.map((method) => [method.id, method]));

export const methodOf = (methodId) => BY_ID.get(methodId);
