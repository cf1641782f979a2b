import { isGone } from '../data/errors';
import { EmptyState } from './EmptyState';
import { LoadFailure } from './LoadFailure';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

/** Stands in for a screen until its useRemote has data. `gone` is `{title, message}`, for a 404. */
export function ScreenPlaceholder({ error, refresh, gone }) {
  let content = <Skeleton />;
  if (isGone(error)) content = <EmptyState icon="search-off" {...gone} />;
  else if (error) content = <LoadFailure error={error} onRetry={refresh} />;
  return <Screen>{content}</Screen>;
}
