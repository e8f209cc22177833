import { act, fireEvent, screen } from '@testing-library/react-native';
import { setOffline } from '../../stores/network';
import { setAccountStatus } from '../../stores/session';
import { signedIn } from '../../testing/people';
import { renderScreen } from '../../testing/renderScreen';
import CrashBoundary from '../frame/CrashBoundary';
import Screen from '../Screen';
import Text from '../Text';

test('the banners come and go with the network, a suspension and a pretend position', async () => {
  await signedIn({ status: 'suspended', at: { lat: 41.15, lon: -8.61 } });
  await renderScreen(Screen);
  act(() => setOffline(true));
  const banners = () => screen.queryAllByText(/^(Offline|Your account is suspended|Simulated position)$/);
  expect(banners()).toHaveLength(3);

  act(() => setOffline(false));
  act(() => setAccountStatus('active'));
  fireEvent.press(screen.getByRole('button', { name: 'Use my real position' }));
  expect(banners()).toHaveLength(0);
});

test('a crashed screen offers to try again and to go back', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }
  await renderScreen(({ navigation }) => (
    <CrashBoundary navigation={navigation}>
      <Fragile />
    </CrashBoundary>
  ));
  expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  quiet.mockRestore();
});
