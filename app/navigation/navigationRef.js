import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef();
