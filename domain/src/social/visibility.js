/**
 * Whether a viewer may see an owner's brews, bags, bag photos, fingerprint and home city.
 * `followStatus` is that of the viewer's follow: 'accepted', 'pending' or 'none'. No role overrides it.
 */
export const canSeeActivity = (viewerId, owner, followStatus) =>
  viewerId === owner.id || owner.privacy === 'public' || followStatus === 'accepted';

export const statusOfNewFollow = (owner) => (owner.privacy === 'public' ? 'accepted' : 'pending');

/** What others call an account that has chosen no name. */
export const NAMELESS = 'A member';
