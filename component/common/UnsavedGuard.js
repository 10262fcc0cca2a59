import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { DISCARD_QUESTION } from '../../constants/discardQuestion';
import { useConfirm } from '../../context/ConfirmContext';

/** While `unsaved`, leaving the screen asks first. */
export function UnsavedGuard({ unsaved }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirm(DISCARD_QUESTION)) navigation.dispatch(data.action);
  });
  return null;
}
