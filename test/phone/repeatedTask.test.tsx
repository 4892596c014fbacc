import {render} from '@testing-library/react-native';
import {worksheetOf} from '../../domain/record/tasks/exercises';
import {formIn} from '../../domain/record/tasks/task';
import {TaskScreen} from '../../src/screens/record/tasks/patient/TaskScreen';

let mockDraft, mockShown, mockWeek;

jest.mock('../../src/hooks/useDraft', () => ({useDraft: () => [mockDraft]}));
jest.mock('../../src/hooks/useFormat', () => ({
  useFormat: () => ({language: 'es'}),
}));
jest.mock('../../src/screens/sealing/items/WithThread', () => ({
  WithThread: ({children}) => children({id: 'thread'}),
}));
jest.mock('../../src/screens/record/tasks/patient/useWeek', () => ({
  useWeek: () => mockWeek,
}));
jest.mock('../../src/screens/record/tasks/patient/DoTask', () => ({
  DoTask({answer}) {
    mockShown = answer.answers;
    return null;
  },
}));

const LADDER = {goal: 'Volar', rung1: 'Ver aviones', rung2: 'Ir al aeropuerto'};
const PRACTICE = {fear1: '3', tried: 'El primero', peak: '6'};

test.each([
  [
    'a ladder keeps its latest goal and rungs, and nothing of the practice',
    'exposureLadder',
    [{...LADDER, ...PRACTICE}, {rung1: 'Leer sobre aviones'}],
    null,
    LADDER,
  ],
  [
    'a ladder that was begun keeps what was typed',
    'exposureLadder',
    [LADDER],
    {answers: {rung1: 'Otro'}},
    {rung1: 'Otro'},
  ],
  ['a diary starts empty', 'sleepDiary', [{bedtime: '23:00'}], null, {}],
])('done again, %s', (_, name, newestFirst, draft, expected) => {
  const task = {taskId: 'task', ...worksheetOf(name, 'es')};
  const form = formIn(task, 'es');
  mockDraft = draft;
  mockWeek = {
    query: {},
    tasks: [{id: 'version', content: task}],
    sent: {
      opened: [
        {content: {taskId: 'other', form, answers: {rung1: 'De otra tarea'}}},
        ...newestFirst.map(answers => ({
          content: {taskId: 'task', form, answers},
        })),
      ],
    },
    isOutdated: () => false,
  };
  render(<TaskScreen route={{params: {threadId: 'thread', taskId: 'task'}}} />);

  expect(mockShown).toEqual(expected);
});
