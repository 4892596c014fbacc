import {useNavigation} from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {ListRow} from '../../../components/ListRow';
import {usePayoutDetailsQuery} from '../../../store/payments';

/** Shown only while something stops transfers from being sent. */
export function PayoutAccountWarning() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const problem = usePayoutDetailsQuery({}).data?.problem;

  if (!problem) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={Landmark}
      text={t(`earnings.account.${problem}`)}
      action={{
        label: t(
          `earnings.account.${problem === 'missing' ? 'add' : 'review'}`,
        ),
        onPress: () => navigation.navigate('PayoutAccount'),
      }}
    />
  );
}

export function PayoutAccountRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const account = usePayoutDetailsQuery({}).data?.account;

  return (
    <ListRow
      icon={Landmark}
      title={t('earnings.account.title')}
      subtitle={
        account
          ? `${account.bank} · ••••\u00a0${account.number.slice(-4)}`
          : undefined
      }
      onPress={() => navigation.navigate('PayoutAccount')}
    />
  );
}
