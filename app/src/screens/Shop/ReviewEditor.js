import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { differsFrom, draftOf, reviewOf } from '@coffee-guide/domain/reviews/draft';
import { reviewInput } from '@coffee-guide/domain/shops/schema';
import { client } from '../../client';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { confirm, toast } from '../../components/Overlays';
import { Text } from '../../components/Text';
import { useFirstLoad } from '../../hooks/useCollection';
import { useRow } from '../../hooks/useRow';
import { useShop } from '../../hooks/useShop';
import { useUser } from '../../hooks/useUser';
import { NoShop } from './NoShop';
import { HiddenNotice, useDeleteReview } from './OwnReview';
import { ReviewFields } from './ReviewFields';
import { useReviewDraft } from './useShopContent';

function problemsOf(draft) {
  const issues = reviewInput.safeParse(reviewOf(draft)).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

/** Every change goes straight to the stored draft, so leaving or closing the app loses nothing. */
function ReviewForm({ shopId, shop, navigation }) {
  const review = useRow('reviews', shopId);
  const { advancedDefault } = useUser();
  const opened = useMemo(() => draftOf(review, { advancedDefault }), [review, advancedDefault]);
  const [stored, store] = useReviewDraft(shopId);
  // Switching advanced mode on is no draft by itself, but the form has to remember it.
  const [edited, setEdited] = useState(null);
  // With the device's storage full, leaving has to ask first after all.
  const [isStored, setIsStored] = useState(true);
  const [resumed, setResumed] = useState(Boolean(stored));
  const [triedToSave, setTriedToSave] = useState(false);
  const deleteReview = useDeleteReview(shopId);
  const draft = edited ?? stored ?? opened;
  const problems = problemsOf(draft);
  const backToShop = () => navigation.popTo('ShopDetail', { shopId });

  function change(fields) {
    const next = { ...draft, ...fields };
    setEdited(next);
    store(differsFrom(opened, next) ? next : undefined).then(setIsStored);
  }

  async function save() {
    setTriedToSave(true);
    await client.create('reviews', { ...reviewOf(draft), shopId, shopName: shop.name });
    setEdited(draft);
    store(undefined);
    toast('Review saved');
    backToShop();
  }

  async function discardDraft() {
    const agreed = await confirm({
      title: 'Discard this draft?',
      message: review && 'Your saved review stays as it is.',
      confirmLabel: 'Discard',
    });
    if (!agreed) return;
    store(undefined);
    setEdited(null);
    setResumed(false);
  }

  return (
    <FormScreen
      title={review ? 'Edit review' : 'Write review'}
      dirty={!isStored}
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
      {resumed && (
        <Notice icon="history" actions={[{ label: 'Discard draft', onPress: discardDraft }]}>
          This is your unsaved draft.
        </Notice>
      )}
      {review?.status === 'hidden' && <HiddenNotice />}
      {review?.sync?.state === 'refused' && (
        <Notice kind="error">Not sent. {review.sync.message}</Notice>
      )}
      <ReviewFields
        draft={draft}
        errors={triedToSave ? problems : { text: problems.text }}
        onChange={change}
      />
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
