import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirm } from '../stores/dialogs';

const DISCARD = {
  title: 'Discard your changes?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before a form that has been `edited` is left, and goes back by itself once it is `done`. */
export function useFormExit({ edited, done }) {
  const navigation = useNavigation();
  usePreventRemove(edited && !done, async ({ data }) => {
    if (await confirm(DISCARD)) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);
}
