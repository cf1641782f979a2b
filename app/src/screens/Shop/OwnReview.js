import { StyleSheet, View } from 'react-native';
import { client } from '../../client';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { confirm, toast, toastError } from '../../components/Overlays';
import { Section } from '../../components/Section';
import { SyncNotice } from '../../components/SyncNotice';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../theme';
import { Byline, ReviewBody } from './ReviewCard';
import { useReviewDraft } from './useShopContent';

/** Gives a function that asks, deletes the review with any draft of it, and tells whether it did. */
export function useDeleteReview(shopId) {
  const [, setDraft] = useReviewDraft(shopId);
  return async () => {
    const agreed = await confirm({
      title: 'Delete your review?',
      message: 'Its ratings, text and photos leave this café’s page.',
      confirmLabel: 'Delete',
    });
    if (!agreed) return false;
    await client.remove('reviews', shopId);
    setDraft(undefined);
    toast('Review deleted');
    return true;
  };
}

export function HiddenNotice() {
  return (
    <Notice kind="warning" icon="visibility-off">
      This review was reported, and only you can see it until a moderator restores it.
    </Notice>
  );
}

export function OwnReview({ shopId, review, onEdit }) {
  const deleteReview = useDeleteReview(shopId);
  return (
    <Section>
      <View role="article" aria-label="Your review" style={styles.card}>
        <View style={styles.head}>
          <View style={styles.title}>
            <Text role="heading" aria-level={2} variant="label">
              Your review
            </Text>
            <Byline review={review} />
          </View>
          <IconButton icon="edit" size={20} tone="primary" label="Edit" onPress={onEdit} />
          <IconButton
            icon="delete-outline"
            size={20}
            tone="primary"
            label="Delete your review"
            onPress={() => deleteReview().catch(toastError)}
          />
        </View>
        <ReviewBody review={review} />
      </View>
      {review.status === 'hidden' && <HiddenNotice />}
      <SyncNotice sync={review.sync} onEdit={onEdit} />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.lg,
    paddingTop: space.md,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.fill,
  },
  head: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  title: { flex: 1 },
});
