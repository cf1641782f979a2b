import { methodOf } from '@coffee-guide/domain/brewing/methods';
import { whenLabel } from '@coffee-guide/domain/common/days';
import { countOf } from '@coffee-guide/domain/common/text';
import { flavorName } from '@coffee-guide/domain/flavor/wheel';
import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { Thumb } from '../../components/Thumb';
import { useRow } from '../../hooks/useRow';
import { useThisMinute } from '../../hooks/useTastings';

/** A cup, told by the notes that it gave this category. */
function CupRow({ title, icon, at, notes, rating, to }) {
  const navigation = useNavigation();
  const subtitle = `${whenLabel(at, useThisMinute())} · ${notes.map(flavorName).join(', ')}`;
  return (
    <Row
      leading={<Thumb icon={icon} />}
      title={title}
      subtitle={subtitle}
      rating={rating}
      onPress={() => navigation.navigate(...to)}
    />
  );
}

export function BrewSource({ brew, ...cup }) {
  const bag = useRow('bags', brew.bagId);
  const title = [methodOf(brew.methodId)?.name, bag?.name].filter(Boolean).join(' · ') || 'Brew';
  return (
    <CupRow {...cup} title={title} icon="coffee-maker" to={['BrewDetail', { brewId: brew.id }]} />
  );
}

export function CafeSource({ review: { shopId, shopName }, ...cup }) {
  return (
    <CupRow {...cup} title={shopName ?? 'Café'} icon="storefront" to={['ShopDetail', { shopId }]} />
  );
}

export function BagSource({ id, count }) {
  const navigation = useNavigation();
  const bag = useRow('bags', id);
  return (
    <Row
      leading={<Thumb icon="shelves" />}
      title={bag?.name ?? 'A deleted bag'}
      subtitle={[bag?.roaster, `tasted in ${countOf(count, 'cup')}`].filter(Boolean).join(' · ')}
      rating={bag?.rating}
      onPress={bag && (() => navigation.navigate('BagDetail', { bagId: id }))}
    />
  );
}
