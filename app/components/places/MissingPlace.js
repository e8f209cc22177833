import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import Header from '../Header';
import LoadingState from '../LoadingState';
import Screen from '../Screen';

/** The screen for a place that no list has shown, while it loads or when it cannot. */
export default function MissingPlace({ title, error, onRetry }) {
  const isGone = error?.code === 'not_found' || error?.code === 'invalid';
  return (
    <Screen>
      <Header back title={title} />
      {!error && <LoadingState />}
      {isGone && (
        <EmptyState
          emoji="🗺️"
          title="This place isn't on the map"
          message="It may have closed. Go back to find another."
        />
      )}
      {error && !isGone && <ErrorState error={error} onRetry={onRetry} />}
    </Screen>
  );
}
