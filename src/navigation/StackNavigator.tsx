import {
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import {BehindLockContext} from '../context/BehindLockContext';
import {BreathingScreen} from '../screens/safety/calm/BreathingScreen';
import {GroundingScreen} from '../screens/safety/calm/GroundingScreen';
import {isCrisisHelpInView} from '../utils/crisisHelp';
import {keepCrisisOnTop} from './keepCrisisOnTop';
import {Stack} from './navigators';

/** Every screen draws the app's own header. */
const screenOptions = {headerShown: false};

function ReopenCrisis({open}: {open(): void}) {
  // Read while rendering, when the stack that this one replaces is still on screen.
  const [wasInView] = useState(isCrisisHelpInView);
  const reopen = useEffectEvent(open);

  useLayoutEffect(() => {
    if (wasInView) {
      reopen();
    }
  }, [wasInView]);

  return null;
}

const layout: ComponentProps<typeof Stack.Navigator>['layout'] = ({
  navigation,
  children,
}) => (
  <>
    {children}
    <BehindLockContext.Consumer>
      {hidden =>
        !hidden && <ReopenCrisis open={() => navigation.navigate('Crisis')} />
      }
    </BehindLockContext.Consumer>
  </>
);

/** Every stack in the app. Crisis stays on top of it, and passes to the stack that takes its place: another account's, the lock's or a crash's. */
export function StackNavigator({children}: {children: ReactNode}) {
  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      layout={layout}
      UNSTABLE_router={keepCrisisOnTop}>
      {children}
      {/* Crisis leads to them, whichever stack it is in. */}
      <Stack.Screen name="Breathing" component={BreathingScreen} />
      <Stack.Screen name="Grounding" component={GroundingScreen} />
    </Stack.Navigator>
  );
}
