import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useSignOut} from '../../components/useSignOut';
import {useAppSelector} from '../../store/hooks';

/** Shown while the account loads. It has the header, so Crisis is there from the first frame. */
export function OpeningScreen() {
  const {t} = useTranslation();
  const signOut = useSignOut();
  const account = useAppSelector(state => state.account);
  const {refusal, unreadable} = account.status === 'loading' ? account : {};

  return (
    <Screen>
      {refusal ? (
        <Banner
          tone="danger"
          text={t(`refusals.${refusal}`)}
          action={{label: t('account.signOut'), onPress: signOut.start}}
        />
      ) : (
        <>
          {unreadable && (
            <Banner tone="warning" text={t('account.unreadable')} />
          )}
          <Skeleton />
        </>
      )}
      {signOut.sheet}
    </Screen>
  );
}
