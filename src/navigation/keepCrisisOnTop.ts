import type {
  NavigationAction,
  Router,
  StackNavigationState,
} from '@react-navigation/native';
import type {Routes} from '../types/routes';

type State = StackNavigationState<Routes>;

const crisisOf = ({routes}: State) =>
  routes.slice(-1).find(({name}) => name === 'Crisis');

const withRoutes = (state: State, routes: State['routes']): State => ({
  ...state,
  routes,
  index: routes.length - 1,
});

const withoutCrisis = (state: State): State =>
  crisisOf(state) ? withRoutes(state, state.routes.slice(0, -1)) : state;

/** `next`, under the Crisis screen that was on top of `before`, if any. */
function underCrisisOf(before: State, next: State): State {
  const crisis = crisisOf(before);
  return crisis
    ? withRoutes(next, [...withoutCrisis(next).routes, crisis])
    : next;
}

/** Android's Back comes from no screen. */
const comesFromCrisis = (state: State, {type, source}: NavigationAction) =>
  source ? source === crisisOf(state)?.key : type === 'GO_BACK';

/** Only what is pressed on Crisis leads away from it. A notice, a link or a late answer changes the stack beneath. */
export const keepCrisisOnTop = <Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> => ({
  getStateForAction(state, action, options) {
    if (!crisisOf(state) || comesFromCrisis(state, action)) {
      return router.getStateForAction(state, action, options);
    }
    const next = router.getStateForAction(
      withoutCrisis(state),
      action,
      options,
    );
    return (
      next && underCrisisOf(state, router.getRehydratedState(next, options))
    );
  },
  getStateForRouteFocus: (state, key) =>
    underCrisisOf(state, router.getStateForRouteFocus(state, key)),
  getStateForRouteNamesChange: (state, options) =>
    underCrisisOf(
      state,
      router.getStateForRouteNamesChange(withoutCrisis(state), options),
    ),
});
