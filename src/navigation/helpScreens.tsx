import {AskTeamScreen} from '../screens/support/AskTeamScreen';
import {CaseScreen} from '../screens/support/CaseScreen';
import {CasesScreen} from '../screens/support/CasesScreen';
import {HelpScreen} from '../screens/support/HelpScreen';
import {Stack} from './navigators';

/** These need no key and no open account, so a visitor has them too. */
export const helpScreens = (
  <>
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="AskTeam" component={AskTeamScreen} />
    <Stack.Screen name="Cases" component={CasesScreen} />
    <Stack.Screen name="Case" component={CaseScreen} />
  </>
);
