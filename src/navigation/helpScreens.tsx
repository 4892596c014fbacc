import {AskTeamScreen} from '../screens/support/cases/AskTeamScreen';
import {CaseScreen} from '../screens/support/cases/CaseScreen';
import {CasesScreen} from '../screens/support/cases/CasesScreen';
import {HelpScreen} from '../screens/support/cases/HelpScreen';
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
