import {useTranslation} from 'react-i18next';
import type {CaseFile} from '../../../../domain/support/desk/caseFile';
import {CAUSE_IS_GONE} from '../../../../domain/support/desk/cause';
import {CASE_PARTIES} from '../../../../domain/support/cases/supportCase';
import {Banner} from '../../../components/Banner';
import {Columns} from '../../../components/Columns';
import {Column} from '../../../components/Layout';
import {CaseConversation} from './CaseConversation';
import {CaseHeading} from './CaseHeading';
import {CaseList} from './CaseList';
import {DecisionCard} from './DecisionCard';
import {PaymentFacts} from './PaymentFacts';
import {SessionOverviewCards} from './SessionOverviewCards';
import {Transfers} from './Transfers';

interface CaseDetailsProps {
  file: CaseFile;
  onRefresh(): unknown;
}

export function CaseDetails({file, onRefresh}: CaseDetailsProps) {
  const {t} = useTranslation();
  const {cause, session, payouts, sides, opener} = file;
  const hasHistory =
    file.otherCases.length > 0 ||
    (opener !== 'visitor' && opener !== 'unnamed');

  return (
    <>
      <CaseHeading file={file} onRefresh={onRefresh} />
      {cause && (
        <Banner
          tone={CAUSE_IS_GONE[cause] ? 'success' : 'warning'}
          text={t(`desk.causes.${cause}`)}
        />
      )}
      {file.status === 'closed' && <DecisionCard file={file} />}
      <Columns>
        <Column gap={16}>
          {CASE_PARTIES.map(party => {
            const side = sides[party];
            return (
              side && (
                <CaseConversation
                  key={party}
                  file={file}
                  party={party}
                  side={side}
                />
              )
            );
          })}
        </Column>
        {hasHistory && (
          <Column gap={16}>
            {session && <SessionOverviewCards session={session} />}
            {session && <PaymentFacts payment={session.payment} />}
            {payouts && <Transfers {...payouts} accountProblem={null} />}
            <CaseList
              title={t('caseFacts.otherCases')}
              none={t('caseFacts.noOtherCases')}
              rows={file.otherCases}
            />
          </Column>
        )}
      </Columns>
    </>
  );
}
