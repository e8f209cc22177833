import { useMutation } from '@tanstack/react-query';
import Button from '../Button';
import Slide from './Slide';
import Stage from './Stage';

/** Gives the reason for a permission before the system asks. Whatever the answer, setup goes on. */
export default function PermissionStep({ action, ask, onDone, ...slide }) {
  const asking = useMutation({ mutationFn: ask, onSettled: onDone });
  return (
    <Stage
      actions={
        <>
          <Button title={action} busy={asking.isPending} onPress={() => asking.mutate()} />
          <Button kind="plain" title="Not now" onPress={onDone} />
        </>
      }
    >
      <Slide {...slide} />
    </Stage>
  );
}
