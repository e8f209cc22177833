import EmptyState from './EmptyState';

/** A failed load, in the words of its ApiError, with Retry. */
export default function ErrorState({ error, onRetry, ...rest }) {
  const offline = error?.code === 'offline';
  return (
    <EmptyState
      emoji={offline ? '📡' : '😕'}
      title={offline ? 'No connection' : "That didn't load"}
      message={error?.message}
      action={onRetry && { title: 'Retry', icon: 'refresh', onPress: () => onRetry() }}
      {...rest}
    />
  );
}
