import {useTranslation} from 'react-i18next';
import type {Participant} from '../../../../domain/support/desk/caseFile';
import {AccountSummary} from '../../../components/AccountSummary';
import {Column, Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';

/** Who someone is, with the language in which to write to them. */
export function PersonSummary({who}: {who: Participant}) {
  const {t} = useTranslation();

  if (typeof who === 'string') {
    return (
      <Column gap={2}>
        <Text variant="strong">{t(`desk.who.${who}`)}</Text>
        <Text variant="small" color="muted">
          {t(`desk.whoNotes.${who}`)}
        </Text>
      </Column>
    );
  }
  return (
    <>
      <AccountSummary user={who} />
      <Row wrap gap={6}>
        <Tag label={t(`desk.roles.${who.role}`)} />
        <Tag tone="neutral" label={t(`labels.countries.${who.country}`)} />
        <Tag tone="neutral" label={t(`labels.languages.${who.language}`)} />
        {who.accountStatus !== 'active' && (
          <Tag
            tone="warning"
            label={t(`desk.accountStatuses.${who.accountStatus}`)}
          />
        )}
      </Row>
    </>
  );
}
