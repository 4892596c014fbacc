import {useTranslation} from 'react-i18next';
import type {FoundSession} from '../../../../domain/support/desk/lookUp';
import {Card} from '../../../components/Card';
import {Columns} from '../../../components/Columns';
import {Column} from '../../../components/Layout';
import {Section} from '../../../components/Section';
import {CaseList} from './CaseList';
import {PaymentFacts} from './PaymentFacts';
import {PersonSummary} from './PersonSummary';
import {SessionOverviewCards} from './SessionOverviewCards';
import {StartCase} from './StartCase';

export function FoundSessionView({session, people, cases}: FoundSession) {
  const {t} = useTranslation();
  const {id, patientId} = session.booking;

  return (
    <Columns>
      <Column gap={16}>
        <SessionOverviewCards session={session} />
        <PaymentFacts payment={session.payment} />
      </Column>
      <Column gap={16}>
        <Section title={t('lookUp.people')}>
          <Card>
            <PersonSummary who={people.patient} />
          </Card>
          <Card>
            <PersonSummary who={people.therapist} />
          </Card>
        </Section>
        <CaseList
          title={t('lookUp.cases')}
          none={t('lookUp.noCases')}
          rows={cases}
        />
        {cases.every(({status}) => status === 'closed') && (
          <StartCase personId={patientId} bookingId={id} />
        )}
      </Column>
    </Columns>
  );
}
