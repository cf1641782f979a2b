/** What each cupping score asks, in words for someone who has never cupped. */
export const CUPPING_GUIDE = {
  aromatics: { name: 'Aromatics', meaning: 'How inviting it smells, before you sip.' },
  flavor: { name: 'Flavor', meaning: 'How good the main taste is, and how clear.' },
  aftertaste: { name: 'Aftertaste', meaning: 'How pleasantly it lingers once swallowed.' },
  acidity: { name: 'Acidity', meaning: 'How pleasant the tartness is: ripe fruit, not vinegar.' },
  brightness: { name: 'Brightness', meaning: 'How lively it feels, from flat to sparkling.' },
  body: { name: 'Body', meaning: 'How good its weight and texture feel, light or syrupy.' },
  sweetness: { name: 'Sweetness', meaning: 'How much natural sweetness comes through.' },
  balance: { name: 'Balance', meaning: 'How well the parts fit, with none taking over.' },
  complexity: { name: 'Complexity', meaning: 'How many flavors unfold as it cools.' },
  overall: { name: 'Overall', meaning: 'Your own verdict on the cup as a whole.' },
};

export const MAX_SCORE = 10;

/** Where the sliders stand before anyone has moved them. */
export const STARTING_CUPPING = Object.fromEntries(Object.keys(CUPPING_GUIDE).map((id) => [id, 7]));

/** "8", "8.5" or "8.25". A mean of several cuppings is rounded to as many places. */
export const scoreLabel = (score) => String(Number(score.toFixed(2)));
