import {useTranslation} from 'react-i18next';
import type {CaseRow} from '../../../../domain/support/desk/caseFile';
import {CAUSE_IS_GONE} from '../../../../domain/support/desk/cause';
import type {CaseResult} from '../../../../domain/support/cases/supportCase';
import {Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {useUser} from '../../../hooks/useUser';

function ResultTags({result}: {result?: CaseResult}) {
  const {t} = useTranslation();

  if (result?.outcome !== 'remedied') {
    const label = result
      ? t(`decision.choices.${result.outcome}`)
      : t('decision.results.closed');
    return <Tag tone="neutral" label={label} />;
  }
  const given = [
    result.refundMinor > 0 && t('decision.results.refund'),
    result.retryRefund && t('decision.results.retryRefund'),
    result.coverMinor > 0 && t('decision.results.cover'),
  ];
  return given.map(
    label => label && <Tag key={label} tone="success" label={label} />,
  );
}

function OpenTags({row}: {row: CaseRow}) {
  const {t} = useTranslation();
  const {takenBy, hasAnswer, awaitsStaff, cause} = row;
  const holder = takenBy?.id === useUser().id ? 'mine' : 'theirs';

  return (
    <>
      {takenBy ? (
        <Tag
          tone={holder === 'mine' ? 'info' : 'neutral'}
          label={t(`desk.tags.${holder}`, {name: takenBy.name})}
        />
      ) : (
        <Tag tone="warning" label={t('desk.tags.free')} />
      )}
      {hasAnswer && <Tag tone="success" label={t('desk.tags.hasAnswer')} />}
      {!awaitsStaff && <Tag tone="neutral" label={t('desk.tags.waiting')} />}
      {cause && CAUSE_IS_GONE[cause] && (
        <Tag tone="success" label={t('desk.tags.causeGone')} />
      )}
    </>
  );
}

/** Who has a case and what it waits for, or how it ended. */
export const CaseTags = ({row}: {row: CaseRow}) => (
  <Row wrap gap={6}>
    {row.status === 'open' ? (
      <OpenTags row={row} />
    ) : (
      <ResultTags result={row.result} />
    )}
  </Row>
);
