import { StyleSheet } from 'react-native';
import { gramsLeft } from '@coffee-guide/domain/brewing/gramsLeft';
import { dayLabel } from '@coffee-guide/domain/common/days';
import { countOf } from '@coffee-guide/domain/common/text';
import { daysSinceRoast, mostTasted, sameCoffeeAgain } from '@coffee-guide/domain/shelf/rules';
import { client } from '../../client';
import { BagBrewHistory, BrewThisBag } from '../../components/brewing/BagBrewHistory';
import { useUnits } from '../../components/brewing/useUnits';
import { Button } from '../../components/Button';
import { DetailScreen } from '../../components/DetailScreen';
import { Facts } from '../../components/Facts';
import { FlavorPills } from '../../components/flavor/FlavorPills';
import { flavorColor } from '../../components/flavor/palette';
import { TasteFit } from '../../components/flavor/TasteFit';
import { usePrintedNotes } from '../../components/flavor/useWheelIdOf';
import { IconButton } from '../../components/IconButton';
import { toast, toastError } from '../../components/Overlays';
import { Photo } from '../../components/photo/Photo';
import { Pill, Wrap } from '../../components/Pill';
import { Section } from '../../components/Section';
import { StarInput } from '../../components/Stars';
import { SyncNotice } from '../../components/SyncNotice';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useRow } from '../../hooks/useRow';
import { useToday } from '../../hooks/useToday';
import { colors, radius, tagColors } from '../../theme';
import { AgeBadge } from './AgeBadge';
import { MissingBag } from './MissingBag';
import { useBrewsByBag } from './useBrewsByBag';

function BagFacts({ bag, brews, today }) {
  const { weight } = useUnits();
  const roasted = bag.roastDate && dayLabel(bag.roastDate, today);
  const left = bag.weightG && {
    label: 'Left',
    value: weight.label(gramsLeft(bag, brews)),
    note: `of ${weight.label(bag.weightG)}`,
  };
  return (
    <Facts
      facts={[
        {
          label: 'Since roast',
          value: roasted && countOf(daysSinceRoast(bag, today), 'day'),
          note: roasted,
        },
        {
          label: 'Brew count',
          value: bag.brewCount,
          note: bag.openedDate && `Opened ${dayLabel(bag.openedDate, today)}`,
        },
        left,
      ].filter(Boolean)}
    />
  );
}

export function BagDetail({ route, navigation }) {
  const bag = useRow('bags', route.params.bagId);
  const brews = useBrewsByBag()(route.params.bagId);
  const today = useToday();
  const onWheel = usePrintedNotes(bag?.tastingNotes);
  const again = useAction(async () => {
    const { id } = await client.create('bags', sameCoffeeAgain(bag));
    toast('A new bag of this coffee is on your shelf');
    navigation.replace('BagDetail', { bagId: id });
  });
  if (!bag) return <MissingBag />;

  const change = (changes) => client.update('bags', bag.id, changes).catch(toastError);
  const edit = () => navigation.navigate('BagEditor', { bagId: bag.id });
  const active = bag.status === 'active';
  const colorOf = (note) =>
    onWheel.filter(({ label }) => label === note).map(({ id }) => flavorColor(id))[0];
  const tasted = mostTasted(brews);

  return (
    <DetailScreen
      footer={active && <BrewThisBag bagId={bag.id} />}
      actions={
        <>
          <IconButton
            icon="content-copy"
            label="Add another bag of this coffee"
            onPress={() => again.run()}
          />
          <IconButton icon="edit" label="Edit bag" onPress={edit} />
        </>
      }
    >
      <Section>
        <SyncNotice sync={bag.sync} onEdit={edit} />
        {again.error ? (
          <Text role="alert" tone="error">
            {again.error}
          </Text>
        ) : null}
        <Text role="heading" variant="title">
          {bag.name}
        </Text>
        {bag.roaster ? <Text tone="muted">{bag.roaster}</Text> : null}
        <Wrap>
          {!active && <Pill color={tagColors.grey}>Finished</Pill>}
          {bag.origin ? (
            <Pill icon="public" color={colors.tint}>
              {bag.origin}
            </Pill>
          ) : null}
          {bag.process ? (
            <Pill icon="water-drop" color={colors.tint}>
              {bag.process}
            </Pill>
          ) : null}
          <AgeBadge bag={bag} today={today} />
        </Wrap>
        {bag.photoKey ? (
          <Photo
            photoKey={bag.photoKey}
            size="full"
            label={`Photo of ${bag.name}`}
            style={styles.photo}
          />
        ) : null}
        <StarInput
          clearable
          label="Your rating"
          value={bag.rating}
          onChange={(rating) => change({ rating })}
          style={styles.centred}
        />
        <BagFacts bag={bag} brews={brews} today={today} />
      </Section>
      {bag.tastingNotes.length > 0 && (
        <Section title="On the bag">
          <Wrap>
            {bag.tastingNotes.map((note, index) => (
              <Pill key={index} color={colorOf(note)}>
                {note}
              </Pill>
            ))}
          </Wrap>
          <TasteFit printedNotes={bag.tastingNotes} />
        </Section>
      )}
      {tasted.length > 0 && (
        <Section title="What you tasted">
          <FlavorPills notes={tasted} />
        </Section>
      )}
      <BagBrewHistory bagId={bag.id} />
      <Section>
        <Button
          kind="outline"
          icon={active ? 'inventory-2' : 'undo'}
          onPress={() => change({ status: active ? 'finished' : 'active' })}
        >
          {active ? 'Mark as finished' : 'Mark as active'}
        </Button>
      </Section>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  photo: { width: 180, height: 180, alignSelf: 'center', borderRadius: radius.md },
  centred: { alignSelf: 'center' },
});
