import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { ConfirmProvider } from '../../component/app/ConfirmProvider';
import { useConfirm } from '../../context/ConfirmContext';

test('a second question answers the first with a "no", and gets a dialog of its own', async () => {
  const { result } = renderHook(useConfirm, { wrapper: ConfirmProvider });
  const answers = [];
  const ask = (title) =>
    act(() => void answers.push(result.current({ title, confirmLabel: 'Yes' })));
  ask('First?');
  const first = screen.UNSAFE_getByType(Modal);
  ask('Second?');
  expect(screen.UNSAFE_getByType(Modal) === first).toBe(false);
  fireEvent.press(screen.getByText('Yes'));
  expect(await Promise.all(answers)).toEqual([false, true]);
});
