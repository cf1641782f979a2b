import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { additionsTo } from '@coffee-guide/domain/label/fillIn';
import { bagFromForm, bagToForm } from '@coffee-guide/domain/shelf/bagForm';
import { client } from '../../client';
import { useFormUnits } from '../../components/brewing/useUnits';
import { TasteFit } from '../../components/flavor/TasteFit';
import { FormScreen } from '../../components/FormScreen';
import { confirm, toast } from '../../components/Overlays';
import { PhotoField } from '../../components/photo/PhotoField';
import { FormText } from '../../components/TextField';
import { PlainError } from '../../data/errors';
import { DayInput } from '../../device/DayInput';
import { useRow } from '../../hooks/useRow';
import { useToday } from '../../hooks/useToday';
import { openTab } from '../../navigation/openTab';
import { asFormErrors } from '../../utils/formErrors';
import { CheckThis, ScanNotice } from '../Scan/ScanNotice';
import { useFormScan, useScannedBag } from '../Scan/useFormScan';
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

function BagForm({ saved, onSaved, route, navigation }) {
  const { weight } = useFormUnits();
  const today = useToday();
  const { photoKey, backPhotoKey } = route.params ?? {};
  const scanned = useScannedBag(photoKey, today);
  const read = (values) => bagFromForm(values, { saved, weight, today });
  const form = useForm({
    // A scan that ends while the form is open changes `saved`, and so the fields left untouched.
    values: bagToForm(saved ?? scanned, weight),
    resetOptions: { keepDirtyValues: true },
    resolver(values) {
      const { bag = {}, problems } = read(values);
      return { values: bag, errors: asFormErrors(problems) };
    },
  });
  const scan = useFormScan(form, { backPhotoKey, weight, today });

  const write = (bag) =>
    saved ? client.update('bags', saved.id, bag, { from: saved }) : client.create('bags', bag);

  async function save(bag) {
    await write(bag);
    navigation.goBack();
    scan.forget();
  }

  /** The bag goes on the shelf at once, so that the wish outlives this form and a restart. */
  async function scanWhenOnline() {
    const { bag, problems } = read({ ...form.getValues(), scanStatus: 'pending' });
    if (problems) throw new PlainError(Object.values(problems)[0]);
    const row = await write(bag);
    form.reset(bagToForm(row, weight), { keepDirtyValues: false });
    onSaved(row);
  }

  async function remove() {
    const agreed = await confirm({
      title: 'Delete this bag?',
      message: 'Its brews stay in your history.',
      confirmLabel: 'Delete',
    });
    if (!agreed) return;
    await client.remove('bags', saved.id);
    toast('Bag deleted');
    openTab(navigation, 'ShelfTab');
  }

  const bind = (name) => ({ form, name, aside: scan.isUnsure(name) && <CheckThis /> });
  const hasUnsavedScan = !saved && (scan.state === 'read' || scan.state === 'failed');

  return (
    <FormScreen
      title={saved && !photoKey ? 'Edit bag' : 'New bag'}
      form={form}
      dirty={form.formState.isDirty || hasUnsavedScan}
      onSave={save}
      onDelete={saved && remove}
      deleteLabel="Delete bag"
    >
      <ScanNotice scan={scan} onScanWhenOnline={scanWhenOnline} />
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
      <FormText {...bind('name')} label="Name" autoCapitalize="words" />
      <FormText {...bind('roaster')} label="Roaster" autoCapitalize="words" />
      <FormText {...bind('origin')} label="Origin" autoCapitalize="words" />
      <FormText {...bind('process')} label="Process" />
      <FormText
        {...bind('tastingNotes')}
        label="Tasting notes"
        multiline
        hint="As printed on the bag, with commas between."
      />
      {scan.state === 'read' && <TasteFit printedNotes={scan.printedNotes} />}
      <FormDay {...bind('roastDate')} label="Roast date" latest={today} />
      <FormDay {...bind('openedDate')} label="Opened" latest={today} />
      <FormText
        {...bind('weightG')}
        label="Weight"
        unit={weight.unit}
        inputMode="decimal"
        hint="Optional. Each brew is taken off it."
      />
    </FormScreen>
  );
}

export function BagEditor({ route, navigation }) {
  const bagId = route.params?.bagId;
  const current = useRow('bags', bagId);
  const today = useToday();
  // The form edits the bag as it opened, so that a sync in the background changes nothing typed.
  const [saved, setSaved] = useState(current);
  if (current && !saved) setSaved(current);
  else if (current && current.scanStatus !== saved.scanStatus) {
    setSaved({ ...saved, ...additionsTo(saved, current, today), scanStatus: current.scanStatus });
  }

  function onSaved(row) {
    setSaved(row);
    navigation.setParams({ bagId: row.id });
  }

  if (bagId && !saved) return <MissingBag />;
  return <BagForm saved={saved} onSaved={onSaved} route={route} navigation={navigation} />;
}
