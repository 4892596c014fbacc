import {useTranslation} from 'react-i18next';
import {ACCOUNT_FORMATS} from '../../../../domain/payments/earnings/accountNumber';
import type {BankAccount} from '../../../../domain/payments/earnings/bankAccount';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Fact} from '../../../components/Fact';

interface AccountReviewProps {
  account: BankAccount;
  onConfirm(): void;
  onClose(): void;
}

/** An account as the bank will get it, before it is saved. */
export function AccountReview({
  account,
  onConfirm,
  onClose,
}: AccountReviewProps) {
  const {t} = useTranslation();
  const {standard, branch} = ACCOUNT_FORMATS[account.country] ?? {};

  return (
    <ConfirmSheet
      visible
      title={t('earnings.account.confirm.title')}
      text={t('earnings.account.confirm.text')}
      confirm={{label: t('earnings.account.confirm.save'), onPress: onConfirm}}
      closeLabel={t('earnings.account.confirm.edit')}
      onClose={onClose}>
      <Fact label={t('earnings.account.bank')} value={account.bank} />
      {branch && (
        <Fact
          label={t(`earnings.account.${branch}`)}
          value={account.branch ?? ''}
        />
      )}
      <Fact
        label={t('earnings.account.kind')}
        value={t(`earnings.account.kinds.${account.kind}`)}
      />
      <Fact
        label={standard ?? t('earnings.account.number')}
        value={account.number}
      />
      <Fact label={t('earnings.account.holder')} value={account.holder} />
      <Fact label={t('earnings.account.confirm.taxId')} value={account.taxId} />
    </ConfirmSheet>
  );
}
