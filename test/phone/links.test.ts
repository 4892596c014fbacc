import {Linking, Share} from 'react-native';
import {links} from '../../src/native/links';

test.each([
  ['amaina://invite/cold', ['amaina://invite/cold', 'amaina://invite/warm']],
  [null, ['amaina://invite/warm']],
])(
  'an app started by %s hears of that link and of a later one',
  async (first, heard) => {
    const onLink = jest.fn();
    const started = Promise.resolve(first);
    Linking.getInitialURL.mockReturnValueOnce(started);
    links.watch(onLink);
    await started;

    const [event, listener] = Linking.addEventListener.mock.lastCall;
    listener({url: 'amaina://invite/warm'});
    expect(event).toBe('url');
    expect(onLink.mock.calls.flat()).toEqual(heard);
  },
);

test('closing the share sheet is no failure', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({action: Share.dismissedAction});

  await expect(links.share('Hola')).resolves.toBeUndefined();
  expect(Share.share).toHaveBeenCalledWith({message: 'Hola'});
});
