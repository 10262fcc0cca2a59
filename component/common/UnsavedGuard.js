import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../../context/ConfirmContext';
import { DISCARD_QUESTION } from './Sheet';

/** While `unsaved`, leaving the screen asks first. */
export function UnsavedGuard({ unsaved }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirm(DISCARD_QUESTION)) navigation.dispatch(data.action);
  });
  return null;
}
