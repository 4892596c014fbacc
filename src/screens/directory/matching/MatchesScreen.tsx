import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useMatchesQuery} from '../../../store/directory';
import type {ScreenProps} from '../../../types/routes';
import {TherapistCards} from '../therapist/TherapistCards';
import {LookAgain} from './LookAgain';
import {NoMatches} from './NoMatches';

/** The questionnaire's own result is shown as it came. An older one is read again. */
const FRESH_FOR_SECONDS = 5;

export function MatchesScreen({navigation, route}: ScreenProps<'Matches'>) {
  const {t} = useTranslation();
  const query = useMatchesQuery(
    {},
    {refetchOnMountOrArgChange: FRESH_FOR_SECONDS},
  );

  return (
    <Screen
      // A new key scrolls to the top, where new matches start.
      key={route.params?.searchId}
      title={t('matching.title')}
      onRefresh={query.refetch}>
      <Loaded query={query} empty={<NoMatches />}>
        {({summary, matches, fromEarlierAnswers}) =>
          matches.length === 0 ? (
            <NoMatches />
          ) : (
            <>
              {fromEarlierAnswers && (
                <>
                  <Banner
                    tone="warning"
                    text={t('matching.fromEarlierAnswers')}
                  />
                  <LookAgain />
                </>
              )}
              <Banner
                icon={summary ? Sparkles : undefined}
                text={summary || t('matching.howRanked')}
              />
              <TherapistCards therapists={matches} onOutdated={query.refetch} />
              {summary ? (
                <Text variant="caption" color="muted" centered>
                  {t('matching.byAssistant')}
                </Text>
              ) : null}
            </>
          )
        }
      </Loaded>
      {query.data !== undefined && (
        <Column>
          <Button
            variant="outline"
            label={t('matching.retake')}
            onPress={() => navigation.navigate('Questionnaire')}
          />
          <Button
            variant="text"
            label={t('matching.seeAll')}
            onPress={() => navigation.navigate('Browse')}
          />
        </Column>
      )}
    </Screen>
  );
}
