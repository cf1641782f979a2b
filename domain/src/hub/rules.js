export const TOPICS = { extraction: 'Extraction', origins: 'Origins', technique: 'Technique' };
export const POST_KINDS = { article: 'Article', video: 'Video' };

/** The byline of the starter articles, which have no author's account. */
export const HOUSE_AUTHOR = 'Coffee Guide';

const WORDS_A_MINUTE = 220;

export const canPublish = (user) => user?.expertStatus === 'verified';

export const canApplyAsExpert = (user) => ['none', 'rejected'].includes(user?.expertStatus);

/** A draft is its author's alone. A hidden post also stays open to moderators, who may restore it. */
export const canReadPost = (user, post) =>
  post.status === 'published' ||
  post.authorId === user.id ||
  (post.status === 'hidden' && user.role === 'moderator');

export const readingMinutes = (markdown) =>
  Math.max(1, Math.round(markdown.split(/\s+/).length / WORDS_A_MINUTE));
