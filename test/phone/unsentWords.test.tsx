import {NavigationContainer} from '@react-navigation/native';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {SECOND} from '../../domain/core/time';
import {ServicesContext} from '../../src/context/ServicesContext';
import {i18n} from '../../src/i18n';
import {DraftBanners} from '../../src/screens/support/cases/DraftBanners';
import {ReportPatientSheet} from '../../src/screens/support/cases/ReportPatientSheet';
import {sendableDeskDrafts} from '../../src/services/support/staffDrafts';

const mockThread = {id: 'sara_ana', patientId: 'ana', patientName: 'Ana'};
const mockReport = jest.fn();
const mockCall = jest.fn();
let mockVault;

jest.mock('firebase/functions', () => ({httpsCallable: () => mockCall}));
jest.mock('../../src/services/sealing/vault', () => ({
  ...jest.requireActual('../../src/services/sealing/vault'),
  vaultOf: () => mockVault,
}));
jest.mock('../../src/store/support/support', () => ({
  useReportPatientMutation: () => [mockReport, {isLoading: false}],
}));
jest.mock('../../src/hooks/useLateFailure', () => ({
  useLateFailure: () => action => action(),
}));
jest.mock('../../src/hooks/useThreads', () => ({
  useThread: id => ({data: id === mockThread.id ? mockThread : null}),
}));
jest.mock('../../src/hooks/useUser', () => ({
  useOptionalUser: () => ({id: 'sara'}),
}));
jest.mock('../../src/components/Sheet', () => ({
  Sheet: ({visible, children, footer}) =>
    visible && (
      <>
        {children}
        {footer}
      </>
    ),
}));

beforeAll(() => i18n.changeLanguage('en'));

test('a report on a patient is sealed, outlasts a restart, and is retried as the same report', async () => {
  const [stored, keychain] = [new Map(), new Map()];
  const services = {
    backend: {auth: {currentUser: {uid: 'sara'}}},
    storage: {
      getAllKeys: async () => [...stored.keys()],
      getItem: async key => stored.get(key) ?? null,
      setItem: async (key, value) => stored.set(key, value),
      removeItem: async key => stored.delete(key),
    },
    keyStore: {
      names: async () => [...keychain.keys()],
      read: async name => keychain.get(name),
      write: async (name, text) => keychain.set(name, text),
    },
  };
  function start(part) {
    mockVault = {userId: 'sara', isOpen: {get: () => true}};
    return render(
      <ServicesContext value={services}>
        <NavigationContainer>{part}</NavigationContainer>
      </ServicesContext>,
    );
  }
  const details = () => screen.findByLabelText('What happened? (optional)');
  const send = () => fireEvent.press(screen.getByText(i18n.t('reports.send')));

  const first = start(
    <ReportPatientSheet thread={mockThread} visible onClose={() => {}} />,
  );
  const field = await details();
  fireEvent.press(screen.getAllByRole('radio')[0]);
  fireEvent.changeText(field, 'She insulted me');
  mockReport.mockResolvedValue({error: {refusal: 'offline'}});
  send();
  await waitFor(() =>
    expect([...stored.keys()]).toEqual([
      'sealed.v1/sara/caseDrafts/report/sara_ana',
    ]),
  );
  expect([...stored.values()].join()).not.toContain('insulted');
  first.unmount();

  start(<DraftBanners />);
  await screen.findByText('You began a report on Ana.');
  fireEvent.press(screen.getByText(i18n.t('common.continue')));
  expect(await details()).toHaveDisplayValue('She insulted me');
  mockReport.mockResolvedValue({data: null});
  send();

  await waitFor(() => expect(stored.size).toBe(0));
  const [[lost], [retried]] = mockReport.mock.calls;
  expect(lost).toMatchObject({patientId: 'ana', text: 'She insulted me'});
  expect(retried).toEqual(lost);
  expect(screen.queryByText(/You began a report/)).toBeNull();
});

describe('the desk’s drafts that signing out warns of', () => {
  const paths = ['deskDrafts/open/reply', 'deskDrafts/closed/decision'];
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['answers', async () => ({data: ['open']}), [paths[0]]],
    ['fails', () => Promise.reject(new Error()), paths],
    ['waits for Auth', () => new Promise(() => {}), paths],
  ])('are known in five seconds when the call %s', async (_, call, kept) => {
    mockCall.mockImplementation(call);
    const onAnswer = jest.fn();

    sendableDeskDrafts({backend: {}}, paths).then(onAnswer);
    await jest.advanceTimersByTimeAsync(5 * SECOND);

    expect(onAnswer).toHaveBeenCalledWith(kept);
  });
});
