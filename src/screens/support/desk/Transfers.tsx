import {useTranslation} from 'react-i18next';
import type {TransferFacts} from '../../../../domain/support/desk/caseFile';
import {Banner} from '../../../components/Banner';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {TransferRow} from '../../payments/earnings/TransferRow';

export function Transfers({transfers, accountProblem}: TransferFacts) {
  const {t} = useTranslation();

  return (
    <Section title={t('earnings.transfers')}>
      {accountProblem && (
        <Banner
          tone="warning"
          text={t(`caseFacts.accountProblems.${accountProblem}`)}
        />
      )}
      {transfers.length === 0 ? (
        <Text color="muted">{t('caseFacts.noTransfers')}</Text>
      ) : (
        <RowGroup>
          {transfers.map(payout => (
            <TransferRow key={payout.id} payout={payout} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
