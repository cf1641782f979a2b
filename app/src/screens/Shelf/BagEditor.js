import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { bagFromForm, bagToForm } from '@coffee-guide/domain/shelf/bagForm';
import { client } from '../../client';
import { useFormUnits } from '../../components/brewing/useUnits';
import { FieldPair } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { confirm } from '../../components/Overlays';
import { PhotoField } from '../../components/photo/PhotoField';
import { FormText } from '../../components/TextField';
import { DayInput } from '../../device/DayInput';
import { useRow } from '../../hooks/useRow';
import { useToday } from '../../hooks/useToday';
import { openTab } from '../../navigation/openTab';
import { asFormErrors } from '../../utils/formErrors';
import { MissingBag } from './MissingBag';

function FormDay({ form, name, ...props }) {
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <DayInput
          {...props}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

function BagForm({ saved, navigation }) {
  const { weight } = useFormUnits();
  const today = useToday();
  const form = useForm({
    defaultValues: bagToForm(saved, weight),
    resolver(values) {
      const { bag = {}, problems } = bagFromForm(values, { saved, weight, today });
      return { values: bag, errors: asFormErrors(problems) };
    },
  });

  async function save(bag) {
    if (saved) await client.update('bags', saved.id, bag, { from: saved });
    else await client.create('bags', bag);
    navigation.goBack();
  }

  async function remove() {
    const agreed = await confirm({
      title: 'Delete this bag?',
      message: 'Its brews stay in your history.',
      confirmLabel: 'Delete',
    });
    if (!agreed) return;
    await client.remove('bags', saved.id);
    openTab(navigation, 'ShelfTab');
  }

  return (
    <FormScreen
      title={saved ? 'Edit bag' : 'New bag'}
      form={form}
      onSave={save}
      onDelete={saved && remove}
      deleteLabel="Delete bag"
    >
      <FormText form={form} name="name" label="Name" autoCapitalize="words" />
      <FormText form={form} name="roaster" label="Roaster" autoCapitalize="words" />
      <FieldPair>
        <FormText form={form} name="origin" label="Origin" autoCapitalize="words" />
        <FormText form={form} name="process" label="Process" />
      </FieldPair>
      <FormText
        form={form}
        name="tastingNotes"
        label="Tasting notes"
        hint="As printed on the bag, with commas between."
      />
      <FormDay form={form} name="roastDate" label="Roast date" latest={today} />
      <FormDay form={form} name="openedDate" label="Opened" latest={today} />
      <FormText
        form={form}
        name="weightG"
        label="Weight"
        unit={weight.unit}
        inputMode="decimal"
        hint="Optional. Each brew is taken off it."
      />
      <Controller
        control={form.control}
        name="photoKey"
        render={({ field }) => (
          <PhotoField
            label="Photo"
            value={field.value ? [field.value] : []}
            onChange={([key]) => field.onChange(key ?? null)}
          />
        )}
      />
    </FormScreen>
  );
}

export function BagEditor({ route, navigation }) {
  const bagId = route.params?.bagId;
  const current = useRow('bags', bagId);
  // The form edits the bag as it opened, so that a sync in the background changes nothing typed.
  const [saved, setSaved] = useState(current);
  if (current && !saved) setSaved(current);
  return bagId && !saved ? <MissingBag /> : <BagForm saved={saved} navigation={navigation} />;
}
