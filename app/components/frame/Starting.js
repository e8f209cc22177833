import { startApp } from '../../services/startup';
import { useSession } from '../../stores/session';
import ErrorState from '../ErrorState';
import LoadingState from '../LoadingState';
import Screen from '../Screen';

/** Shown until the app knows who is using it. */
export default function Starting() {
  const problem = useSession((session) => session.problem);
  return (
    <Screen style={{ justifyContent: 'center' }}>
      {problem ? <ErrorState error={problem} onRetry={startApp} /> : <LoadingState label="Starting" />}
    </Screen>
  );
}
