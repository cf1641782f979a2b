import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { OFFERING_DAYS } from '@coffee-guide/domain/reviews/offerings';
import { MAX_OFFERING_TEXT, offeringInput } from '@coffee-guide/domain/shops/schema';
import { client } from '../../client';
import { FormScreen } from '../../components/FormScreen';
import { toast } from '../../components/Overlays';
import { FormText } from '../../components/TextField';
import { isRefusal } from '../../data/errors';
import { useShop } from '../../hooks/useShop';
import { NoShop } from './NoShop';

export function OfferingEditor({
  navigation,
  route: {
    params: { shopId },
  },
}) {
  const { data: shop, error } = useShop(shopId);
  const form = useForm({
    resolver: zodResolver(offeringInput.pick({ text: true })),
    defaultValues: { text: '' },
  });

  async function save({ text }) {
    await client.create('offerings', { shopId, text, shopName: shop?.name });
    toast('Offering added');
    navigation.popTo('ShopDetail', { shopId });
  }

  if (isRefusal(error)) return <NoShop title="Add offering" error={error} />;
  return (
    <FormScreen title="Add offering" form={form} onSave={save}>
      <FormText
        form={form}
        name="text"
        label="What are they serving?"
        placeholder="Ethiopia Guji, on filter"
        hint={`Everyone sees this on ${shop?.name ?? 'the café'}’s page for ${OFFERING_DAYS} days.`}
        counter={MAX_OFFERING_TEXT}
        autoFocus
      />
    </FormScreen>
  );
}
