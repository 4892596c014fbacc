import {useTranslation} from 'react-i18next';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {useLookUpSessionQuery} from '../../../store/support/desk';
import type {ScreenProps} from '../../../types/routes';
import {FoundSessionView} from './FoundSessionView';
import {StaleBanner} from './StaleBanner';
import {useWhileInFront} from './useWhileInFront';

export function DeskSessionScreen({route}: ScreenProps<'DeskSession'>) {
  const {t} = useTranslation();
  const query = useLookUpSessionQuery(route.params, useWhileInFront());

  return (
    <Screen wide title={t('lookUp.session')} onRefresh={query.refetch}>
      <StaleBanner query={query} />
      <Loaded query={query}>{found => <FoundSessionView {...found} />}</Loaded>
    </Screen>
  );
}
