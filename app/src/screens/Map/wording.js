import { countOf } from '@coffee-guide/domain/common/text';
import { DEFAULT_RADIUS_M } from '@coffee-guide/domain/limits';
import { distanceText } from '@coffee-guide/domain/shops/distance';

const RANGE = distanceText(DEFAULT_RADIUS_M);

export function headlineOf({ matches, mightFit }, { loading, error, hasShops }) {
  if (loading) return 'Finding cafés…';
  const sure = matches.length ? countOf(matches.length, 'café') : null;
  const unsure = mightFit.length ? `${mightFit.length} might fit` : null;
  if (sure || unsure) return [sure, unsure].filter(Boolean).join(' · ');
  if (hasShops) return 'No match';
  return error ? 'Could not load cafés' : 'No cafés';
}

export function whereText({ isSavedArea, visited, position, homeCity, ownPlace }) {
  if (isSavedArea) return 'in the saved area';
  if (visited) return `within ${RANGE} of ${visited.name ?? 'this spot'}`;
  return `within ${RANGE} of ${position || !ownPlace ? 'you' : homeCity.split(',')[0]}`;
}

/** Why the results are empty and what to do, as an EmptyState's props. */
export function emptyAdvice({ hasShops, query, filters }, { addShop, pickCity, clearFilters }) {
  const add = { label: 'Add a café', icon: 'add-location-alt', onPress: addShop };
  if (!hasShops) {
    return {
      icon: 'local-cafe',
      title: 'No cafés here yet',
      message: 'None is on the map here yet. Do you know one?',
      actions: [add, { label: 'Another city', onPress: pickCity }],
    };
  }
  if (filters.length === 0) {
    return {
      icon: 'search-off',
      title: 'No café by that name',
      message: `Nothing within ${RANGE} is called “${query.trim()}”. Check the spelling, or add it.`,
      actions: [add],
    };
  }
  return {
    icon: 'filter-alt-off',
    title: 'No café fits all of that',
    message: 'Ratings and traits come from reviews, and not every café has its hours on the map.',
    actions: [{ label: 'Clear filters', onPress: clearFilters }],
  };
}
