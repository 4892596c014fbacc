import Inbox from 'lucide-react-native/icons/inbox';
import PenLine from 'lucide-react-native/icons/pen-line';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {REPORT_DAYS} from '../../../../domain/support/cases/problem';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {SeaCard} from '../../../components/SeaCard';
import {Section} from '../../../components/Section';
import {Tag} from '../../../components/Tag';
import {useOptionalUser} from '../../../hooks/useUser';
import type {ScreenProps} from '../../../types/routes';
import {Topic, TOPICS, type TopicName} from './Topic';
import {useOwnCases} from '../../../hooks/useOwnCases';
import {DraftBanners} from './DraftBanners';

const NAMES = Object.keys(TOPICS) as TopicName[];

export function HelpScreen({navigation, route}: ScreenProps<'Help'>) {
  const {t} = useTranslation();
  const user = useOptionalUser();
  const wanted = NAMES.find(name => name === route.params?.topic);
  const [unfolded, setUnfolded] = useState(wanted ? [wanted] : []);
  const {items} = useOwnCases();
  const open = items.filter(({stage}) => stage !== 'closed').length;
  const names = wanted ? [wanted, ...NAMES.filter(n => n !== wanted)] : NAMES;
  const toggle = (name: TopicName) =>
    setUnfolded(
      unfolded.includes(name)
        ? unfolded.filter(other => other !== name)
        : [...unfolded, name],
    );

  return (
    <Screen
      title={t('help.title')}
      footer={
        <Button
          icon={PenLine}
          label={t('help.write')}
          onPress={() => navigation.navigate('AskTeam')}
        />
      }>
      <DraftBanners />
      <ListRow
        icon={Inbox}
        title={t('help.cases.title')}
        subtitle={
          open > 0 ? t('help.cases.open', {count: open}) : t('help.cases.hint')
        }
        trailing={
          items.some(({unread}) => unread) && (
            <Tag tone="success" label={t('help.unread')} />
          )
        }
        onPress={() => navigation.navigate('Cases')}
      />
      <Section title={t('help.answers')}>
        <RowGroup>
          {names.map(name => (
            <Topic
              key={name}
              name={name}
              side={user?.role === 'therapist' ? 'therapist' : 'patient'}
              unfolded={unfolded.includes(name)}
              onPress={() => toggle(name)}
            />
          ))}
        </RowGroup>
      </Section>
      {user && !user.deletedAt && (
        <SeaCard
          title={t('help.aboutSession.title')}
          text={t('help.aboutSession.text', {days: REPORT_DAYS})}
        />
      )}
    </Screen>
  );
}
