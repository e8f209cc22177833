import CrashBoundary from '../components/frame/CrashBoundary';

/** A navigator's `screenLayout`: one screen's crash leaves the tabs and the other screens working. */
export const guardScreen = ({ children, navigation }) => (
  <CrashBoundary navigation={navigation}>{children}</CrashBoundary>
);
