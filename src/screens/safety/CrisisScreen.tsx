import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {supportLinesAt} from '../../../domain/safety/crisisLines/openLines';
import {
  ELSEWHERE,
  type Country,
  type Residence,
} from '../../../domain/core/places';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {IconLine} from '../../components/IconLine';
import {Column} from '../../components/Layout';
import {PageTitle} from '../../components/PageTitle';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SelectField} from '../../components/SelectField';
import {Text} from '../../components/Text';
import {useKeepHelpInView} from '../../hooks/useCrisisHelp';
import {useTheme} from '../../context/ThemeContext';
import {useCountryOptions} from '../../hooks/useCountryOptions';
import {useNow} from '../../hooks/useNow';
import {ExerciseRow} from './calm/ExerciseRow';
import {CallRow} from '../../components/crisis/CallRow';
import {EmergencyCalls} from '../../components/crisis/EmergencyCalls';
import {useCrisisCountry} from '../../hooks/useCrisisCountry';

function Numbers({country}: {country: Country}) {
  const {t} = useTranslation();
  const lines = supportLinesAt(country, useNow());

  return (
    <>
      <Section title={t('crisis.emergency')}>
        <Card>
          <EmergencyCalls country={country} />
        </Card>
      </Section>
      <Section title={t('crisis.support')}>
        {lines.map(entry => (
          <Card key={entry.number}>
            <CallRow entry={entry} />
          </Card>
        ))}
        {lines.length === 0 && <Banner text={t('crisis.noLine')} />}
      </Section>
    </>
  );
}

/** The public numbers, which need no account. `children` go below them, so that they never wait or move. */
export function CrisisScreen({children}: {children?: ReactNode}) {
  const {t} = useTranslation();
  const {isLargeText: numbersFirst} = useTheme();
  const countries = useCountryOptions();
  const remembered = useCrisisCountry();
  // So that a pick shows at once, also on a phone that cannot store it.
  const [picked, setPicked] = useState<Residence>();
  const country = picked ?? remembered.country;
  useKeepHelpInView();
  // In large text these words would push the emergency number out of sight.
  const welcome = (
    <Column>
      <PageTitle>{t('crisis.heading')}</PageTitle>
      <Text color="muted">{t('crisis.intro')}</Text>
    </Column>
  );

  return (
    <Screen title={t('crisis.title')}>
      {!numbersFirst && welcome}
      <SelectField
        label={t('crisis.country')}
        options={countries.anywhere}
        value={country}
        onChange={next => {
          setPicked(next);
          remembered.pick(next);
        }}
      />
      {country === ELSEWHERE ? (
        <Banner tone="warning" text={t('crisis.elsewhere')} />
      ) : (
        <Numbers key={country} country={country} />
      )}
      {numbersFirst && welcome}
      {children}
      <Section title={t('crisis.meanwhile')}>
        <Card>
          <IconLine icon={Users}>{t('crisis.steps.company')}</IconLine>
          <IconLine icon={ShieldCheck}>{t('crisis.steps.distance')}</IconLine>
        </Card>
        <RowGroup>
          <ExerciseRow exercise="breathing" />
          <ExerciseRow exercise="grounding" />
        </RowGroup>
      </Section>
    </Screen>
  );
}
