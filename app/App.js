import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from './components/frame/AppFrame';
import { followMotionSetting } from './hooks/useReducedMotion';
import AppNavigator from './navigation/AppNavigator';
import { startMemberServices } from './services/memberServices';
import { queryClient } from './services/queryClient';
import { startApp } from './services/startup';
import { useSession } from './stores/session';

export default function App() {
  const stage = useSession((session) => session.stage);
  useEffect(followMotionSetting, []);
  useEffect(() => void startApp(), []);
  useEffect(() => (stage === 'member' ? startMemberServices() : undefined), [stage]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <AppFrame>{stage !== 'starting' && <AppNavigator />}</AppFrame>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
