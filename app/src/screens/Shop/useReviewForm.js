import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { differsFrom, draftOf } from '@coffee-guide/domain/reviews/draft';
import { reviewInput } from '@coffee-guide/domain/shops/schema';
import { useUser } from '../../hooks/useUser';
import { useReviewDraft } from './useShopContent';

// Raw, so that `advanced` reaches the submit handler along with the review's fields.
const resolver = zodResolver(reviewInput, undefined, { raw: true });

/**
 * The review form. Every change goes straight to a stored draft, so leaving or closing the app
 * loses nothing, unless the device's storage is full: then the draft `isAtRisk`.
 */
export function useReviewForm(shopId, review) {
  const user = useUser();
  const [stored, store] = useReviewDraft(shopId);
  const [opened] = useState(() => draftOf(review, user));
  const [resumed, setResumed] = useState(stored);
  const [isStored, setIsStored] = useState(true);
  const form = useForm({ resolver, mode: 'onChange', defaultValues: resumed ?? opened });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          // Submitting reports here too, and must not bring back the draft that it has just saved.
          if (type !== 'change') return;
          // The form goes on changing the object that it hands over.
          store(differsFrom(opened, values) ? { ...values } : undefined).then(setIsStored);
        },
      }),
    [subscribe, store, opened],
  );

  const draft = {
    isResumed: resumed !== null,
    isAtRisk: !isStored,
    forget: () => store(undefined),
    discard() {
      store(undefined);
      setResumed(null);
      form.reset(opened);
    },
  };
  return { form, draft };
}
