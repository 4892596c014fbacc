import SearchIcon from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  lookUpCall,
  readSearch,
  type Search,
} from '../../../../domain/support/desk/lookUp';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Field} from '../../../components/Field';
import {Row} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {TextField} from '../../../components/TextField';
import {useLookUpQuery} from '../../../store/support/desk';
import {FoundPersonView} from './FoundPersonView';
import {FoundSessionView} from './FoundSessionView';
import {StaleBanner} from './StaleBanner';
import {useWhileInFront} from './useWhileInFront';

function Result({search: {by, value}}: {search: Search}) {
  const {t} = useTranslation();
  const query = useLookUpQuery({search: value}, useWhileInFront());

  return (
    <>
      <StaleBanner query={query} />
      <Loaded
        query={query}
        empty={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t(`lookUp.none.${by}`)}
            text={t('lookUp.noneText', {value})}
          />
        }>
        {found =>
          'person' in found ? (
            <FoundPersonView {...found} />
          ) : (
            <FoundSessionView {...found} />
          )
        }
      </Loaded>
    </>
  );
}

export function LookUpScreen() {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [asked, setAsked] = useState<{search: Search; turn: number}>();

  function submit() {
    const input = lookUpCall.input.safeParse({search: typed});
    const search = input.success && readSearch(input.data.search);
    setError(input.error?.issues[0]?.message);
    if (search) {
      Keyboard.dismiss();
      setAsked({search, turn: (asked?.turn ?? 0) + 1});
    }
  }

  return (
    <Screen wide>
      <Card>
        <Field label={t('lookUp.field')} hint={t('lookUp.hint')} error={error}>
          <Row wrap>
            <View style={styles.field}>
              <TextField
                aria-label={t('lookUp.field')}
                inputMode="email"
                enterKeyHint="search"
                autoCapitalize="none"
                autoCorrect={false}
                value={typed}
                onChangeText={setTyped}
                onSubmitEditing={submit}
              />
            </View>
            <Button
              icon={SearchIcon}
              label={t('lookUp.title')}
              onPress={submit}
              style={styles.button}
            />
          </Row>
        </Field>
      </Card>
      {asked ? (
        <Result key={asked.turn} search={asked.search} />
      ) : (
        <EmptyState
          icon={SearchIcon}
          title={t('lookUp.start')}
          text={t('lookUp.startText')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 100, flexShrink: 1, flexBasis: 300},
  button: {flexGrow: 1},
});
