import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { queryClient } from '../services/queryClient';

/** A tab stays mounted, so its queries, those whose key starts with `name`, are asked again on each return to it. */
export function useFreshOnFocus(name) {
  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries({ queryKey: [name], type: 'active' }, { cancelRefetch: false });
    }, [name]),
  );
}
