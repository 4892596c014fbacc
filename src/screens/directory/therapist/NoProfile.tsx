import {StackActions, useNavigation} from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';

export function SeeOthers() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      variant="outline"
      label={t('directory.profile.seeOthers')}
      onPress={() => navigation.dispatch(StackActions.popTo('Browse'))}
    />
  );
}

/** Stands for a profile that is loading, failed to, or is gone. */
export function NoProfile({
  query,
}: Pick<ComponentProps<typeof Loaded>, 'query'>) {
  const {t} = useTranslation();

  return (
    <Screen title={t('directory.profile.title')}>
      <Loaded
        query={query}
        empty={
          <EmptyState
            icon={UserRoundX}
            tone="neutral"
            title={t('directory.profile.gone')}>
            <SeeOthers />
          </EmptyState>
        }
      />
    </Screen>
  );
}
