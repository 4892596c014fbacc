import Inbox from 'lucide-react-native/icons/inbox';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {ListScreen} from '../../../components/ListScreen';
import {Loaded} from '../../../components/Loaded';
import type {ScreenProps} from '../../../types/routes';
import {OwnCaseRow} from './OwnCaseRow';
import {useOwnCases} from '../../../hooks/useOwnCases';

export function CasesScreen({navigation}: ScreenProps<'Cases'>) {
  const {t} = useTranslation();
  const {query, items, more} = useOwnCases();

  return (
    <ListScreen
      title={t('help.cases.title')}
      onRefresh={query.refetch}
      items={items}
      renderRow={own => <OwnCaseRow own={own} />}
      {...more}>
      <Loaded
        query={query}
        empty={
          <EmptyState
            icon={Inbox}
            title={t('help.cases.none')}
            text={t('help.cases.noneText')}>
            <Button
              label={t('help.write')}
              onPress={() => navigation.navigate('AskTeam')}
            />
          </EmptyState>
        }
      />
    </ListScreen>
  );
}
