import { View } from 'react-native';
import { reviewOf } from '@coffee-guide/domain/reviews/draft';
import { client } from '../../client';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { confirm, toast } from '../../components/Overlays';
import { Text } from '../../components/Text';
import { useFirstLoad } from '../../hooks/useCollection';
import { useRow } from '../../hooks/useRow';
import { useShop } from '../../hooks/useShop';
import { NoShop } from './NoShop';
import { HiddenNotice, useDeleteReview } from './OwnReview';
import { ReviewFields } from './ReviewFields';
import { useReviewForm } from './useReviewForm';

function ReviewForm({ shopId, shop, navigation }) {
  const review = useRow('reviews', shopId);
  const { form, draft } = useReviewForm(shopId, review);
  const deleteReview = useDeleteReview(shopId);
  const backToShop = () => navigation.popTo('ShopDetail', { shopId });

  async function save(values) {
    await client.create('reviews', { ...reviewOf(values), shopId, shopName: shop.name });
    draft.forget();
    toast('Review saved');
    backToShop();
  }

  async function discardDraft() {
    const agreed = await confirm({
      title: 'Discard this draft?',
      message: review && 'Your saved review stays as it is.',
      confirmLabel: 'Discard',
    });
    if (agreed) draft.discard();
  }

  return (
    <FormScreen
      title={review ? 'Edit review' : 'Write review'}
      form={form}
      dirty={draft.isAtRisk}
      onSave={save}
      onDelete={review && (async () => (await deleteReview()) && backToShop())}
      deleteLabel="Delete review"
    >
      <View>
        <Text variant="title">{shop.name}</Text>
        <Text variant="caption" tone="muted">
          Reviews are public on the café’s page, with your name.
        </Text>
      </View>
      {draft.isResumed && (
        <Notice icon="history" actions={[{ label: 'Discard draft', onPress: discardDraft }]}>
          This is your unsaved draft.
        </Notice>
      )}
      {review?.status === 'hidden' && <HiddenNotice />}
      {review?.sync?.state === 'refused' && (
        <Notice kind="error">Not sent. {review.sync.message}</Notice>
      )}
      <ReviewFields form={form} />
    </FormScreen>
  );
}

export function ReviewEditor({
  navigation,
  route: {
    params: { shopId },
  },
}) {
  const { data: shop, error, refresh } = useShop(shopId);
  // A new device has yet to learn whether there is a review to edit.
  const waiting = useFirstLoad('reviews');
  if (!shop || waiting) return <NoShop title="Review" error={error} onRetry={refresh} />;
  return <ReviewForm key={shopId} {...{ shopId, shop, navigation }} />;
}
