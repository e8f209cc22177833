import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();
let waiting = null;

export function openWaitingRoute() {
  if (!waiting || !navigationRef.isReady()) return;
  navigationRef.navigate(...waiting);
  waiting = null;
}

/** Navigates from outside a screen. A notification may start the app, so the route waits for the navigator. */
export function openRoute(...route) {
  waiting = route;
  openWaitingRoute();
}
