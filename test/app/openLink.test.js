import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { openLink } from '../../utils/openLink';
import { showFailure } from '../../utils/toast';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('../../utils/toast');

beforeEach(() => jest.clearAllMocks());

test('a page opens in the in-app browser, mail and calls in their apps, and nothing else opens', async () => {
  for (const url of [
    'HTTPS://acme.example/A',
    'mailto:it@acme.example',
    'tel:112',
    'intent://scan',
  ])
    await openLink(url);
  expect(openBrowserAsync.mock.calls.map(([url]) => url)).toEqual(['https://acme.example/A']);
  expect(openURL.mock.calls).toEqual([['mailto:it@acme.example'], ['tel:112']]);
  expect(showFailure).toHaveBeenCalledTimes(1);
});

test('a tablet that cannot call shows the number', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity found'));
  await openLink('tel:+442079460018');
  expect(showFailure).toHaveBeenCalledWith({ message: 'No app here can open +442079460018.' });
});
