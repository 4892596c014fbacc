import {NavigationContainer} from '@react-navigation/native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {i18n} from '../../src/i18n';
import {CallTasks} from '../../src/screens/call/panel/CallTasks';
import {ThisWeek} from '../../src/screens/home/patient/ThisWeek';

let mockKeys, mockOnline, mockQuery, mockThread;

jest.mock('../../src/hooks/useKeys', () => ({useKeys: () => mockKeys}));
jest.mock('../../src/hooks/useOnline', () => ({useOnline: () => mockOnline}));
jest.mock('../../src/hooks/useThreads', () => ({
  useThread: () => mockQuery,
  useThreads: () => ({threads: [mockThread]}),
}));
jest.mock('../../src/screens/record/tasks/patient/useWeek', () => ({
  useWeek: () => ({query: mockQuery, sent: {opened: []}}),
}));
jest.mock('../../src/screens/record/tasks/patient/useWeekRows', () => ({
  useWeekRows: () => [],
}));
jest.mock('../../src/screens/record/tasks/patient/useTaskReminders', () => ({
  useTaskReminders() {},
}));
jest.mock('../../src/screens/record/intake/patient/useIntakeRows', () => ({
  useIntakeRows: () => ({due: false}),
}));
// These draw only what has arrived, and are slow to load.
jest.mock('../../src/screens/record/entries/EntryCard', () => ({}));
jest.mock('../../src/screens/record/entries/EntryView', () => ({}));
jest.mock('../../src/screens/record/RecordNotices', () => ({}));
jest.mock('../../src/screens/record/tasks/therapist/AssignedTasks', () => ({}));
jest.mock('../../src/screens/record/tasks/therapist/useAssigning', () => ({}));

beforeEach(() => {
  mockKeys = {status: 'ready'};
  mockOnline = true;
});

const show = part => render(part, {wrapper: NavigationContainer});
const hasSkeleton = () => screen.queryByRole('progressbar') !== null;

const WITH_TASKS = {activity: {tasks: 1}};

test.each([
  ['tasks on their way', WITH_TASKS, {isLoading: true}, true],
  ['tasks that have arrived', WITH_TASKS, {isLoading: false}, false],
  ['its own copy', WITH_TASKS, {isLoading: true, isReading: true}, false],
  ['a pair with no task', {}, {isLoading: true}, false],
  ['a closed thread', {...WITH_TASKS, endedAt: 1}, {isLoading: true}, false],
])('whether Home has a skeleton for %s', (_, thread, query, expected) => {
  mockThread = {id: 'thread', ...thread};
  mockQuery = query;
  show(<ThisWeek now={0} />);

  expect(hasSkeleton()).toBe(expected);
});

test('Home has none while the phone waits for its recovery code, since nothing can arrive', () => {
  mockKeys = {status: 'needsCode'};
  mockThread = {id: 'thread', ...WITH_TASKS};
  mockQuery = {isLoading: true};
  show(<ThisWeek now={0} />);

  expect(hasSkeleton()).toBe(false);
});

test('the call’s Tasks tab waits for its thread, offers a retry, and says when it is offline', () => {
  const refetch = jest.fn();
  mockQuery = {refetch};
  show(<CallTasks threadId="thread" />);
  expect(hasSkeleton()).toBe(true);

  mockQuery = {refetch, error: new Error()};
  show(<CallTasks threadId="thread" />);
  expect(hasSkeleton()).toBe(false);
  fireEvent.press(screen.getByText(i18n.t('common.retry')));
  expect(refetch).toHaveBeenCalledTimes(1);

  mockOnline = false;
  show(<CallTasks threadId="thread" />);
  expect(screen.getByText(i18n.t('common.needsInternet'))).toBeTruthy();
});
