import { TRAIT_LABELS } from '@coffee-guide/domain/shops/search';
import { tagColors } from '../../theme';

export const TRAIT_LOOKS = {
  laptop: { label: TRAIT_LABELS.laptop, icon: 'laptop', color: tagColors.blue },
  outdoor: { label: TRAIT_LABELS.outdoor, icon: 'deck', color: tagColors.green },
  quiet: { label: TRAIT_LABELS.quiet, icon: 'volume-off', color: tagColors.purple },
};
