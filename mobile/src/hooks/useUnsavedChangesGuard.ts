import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from './useConfirm';

/** Asks before the back button or the back gesture discards unsaved input. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirm({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });
}
