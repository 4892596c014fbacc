import {
  CommonActions,
  StackActions,
  StackRouter,
} from '@react-navigation/native';
import fc from 'fast-check';
import {keepCrisisOnTop} from '../../src/navigation/keepCrisisOnTop';

const SCREENS = ['Tabs', 'Thread', 'Invitation', 'RecoveryCode'];
const options = {
  routeNames: [...SCREENS, 'Crisis'],
  routeParamList: {},
  routeGetIdList: {},
};
const plain = StackRouter({});
const router = {...plain, ...keepCrisisOnTop(plain)};

const stackOf = (...names) =>
  plain.getRehydratedState(
    {routes: names.map(name => ({name, key: name}))},
    options,
  );
const namesIn = ({routes}) => routes.map(({name}) => name);
const beneath = stackOf('Tabs', 'Thread', 'RecoveryCode');
const open = stackOf(...namesIn(beneath), 'Crisis');
const after = action => router.getStateForAction(open, action, options);

test('whatever another screen does happens beneath Crisis', () => {
  const actions = fc
    .constantFrom(...SCREENS)
    .chain(name =>
      fc.constantFrom(
        CommonActions.navigate(name),
        CommonActions.navigate(name, undefined, {pop: true}),
        CommonActions.goBack(),
        CommonActions.reset({routes: [{name}]}),
        StackActions.push(name),
        StackActions.replace(name),
        StackActions.popTo(name),
        StackActions.popToTop(),
      ),
    );
  fc.assert(
    fc.property(
      actions,
      fc.constantFrom(...namesIn(beneath)),
      (action, source) => {
        const next = after({...action, source});
        expect(next.routes[next.index].key).toBe('Crisis');
        expect(namesIn(next)).toEqual([
          ...namesIn(
            plain.getStateForAction(beneath, {...action, source}, options),
          ),
          'Crisis',
        ]);
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

test('a change of tab beneath leaves Crisis open, and a double tap opens it once', () => {
  expect(namesIn(router.getStateForRouteFocus(open, 'Tabs'))).toEqual([
    'Tabs',
    'Crisis',
  ]);
  expect(
    after({...CommonActions.navigate('Crisis'), source: 'RecoveryCode'}),
  ).toEqual(open);
});

test('its own buttons and Android’s Back lead away from Crisis', () => {
  const back = CommonActions.goBack();
  expect(namesIn(after(back))).toEqual(namesIn(beneath));
  expect(namesIn(after({...back, source: 'Crisis'}))).toEqual(namesIn(beneath));
  expect(
    namesIn(after({...StackActions.push('Thread'), source: 'Crisis'})),
  ).toEqual([...namesIn(open), 'Thread']);
});

test('Back has somewhere to go after the only screen beneath Crisis is withdrawn', () => {
  const next = router.getStateForRouteNamesChange(stackOf('Tabs', 'Crisis'), {
    ...options,
    routeNames: ['Welcome', 'Crisis'],
    routeKeyChanges: [],
  });
  expect(namesIn(next)).toEqual(['Welcome', 'Crisis']);
  expect(next.index).toBe(1);
});
