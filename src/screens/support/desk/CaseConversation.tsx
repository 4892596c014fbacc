import Reply from 'lucide-react-native/icons/reply';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  CaseFile,
  CaseSide,
} from '../../../../domain/support/desk/caseFile';
import {
  isSystemCase,
  type CaseParty,
} from '../../../../domain/support/cases/supportCase';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {CaseText} from './CaseText';
import {PersonSummary} from './PersonSummary';
import {ReplySheet} from './ReplySheet';
import {useDeskWords} from './useDeskWords';

interface CaseConversationProps {
  file: CaseFile;
  party: CaseParty;
  side: CaseSide;
}

function remarkOn({file, party, side}: CaseConversationProps) {
  if (side.who === 'purged') {
    return null;
  }
  if (side.isTold) {
    const isMute =
      party === 'opener' && !isSystemCase(file) && file.text === '';
    return isMute ? 'noText' : null;
  }
  if (file.status === 'closed') {
    return 'neverTold';
  }
  return side.canWrite ? 'notTold' : 'reportedNeverTold';
}

/** What staff and one side of a case have said to each other. */
export function CaseConversation(props: CaseConversationProps) {
  const {file, party, side} = props;
  const {t} = useTranslation();
  const format = useFormat();
  const name = useDeskWords().nameOf(side.who);
  const [writing, setWriting] = useState(false);
  const remark = remarkOn(props);
  const firstWord = party === 'other' ? 'other' : 'first';
  const byline = (author: string, at: number) =>
    `${author} · ${format.dateAndTime(at, 'medium')}`;

  return (
    <Section title={t(`desk.sides.${party}`)}>
      <Card>
        <PersonSummary who={side.who} />
        {party === 'opener' && file.text !== '' && (
          <CaseText
            byline={byline(
              file.kind === 'flaggedReply' ? t('desk.flaggedText') : name,
              file.createdAt,
            )}
            text={file.text}
          />
        )}
        {remark && (
          <Text variant="small" color="muted">
            {t(`desk.${remark}`)}
          </Text>
        )}
        {side.messages.map(({id, staff, sentAt, text}) => (
          <CaseText
            key={id}
            byline={byline(staff?.name ?? name, sentAt)}
            text={text}
            fromStaff={staff !== null}
          />
        ))}
        {file.status === 'open' && side.canWrite && (
          <Button
            variant="outline"
            icon={Reply}
            label={t(`desk.reply.${side.isTold ? 'opener' : firstWord}`)}
            onPress={() => setWriting(true)}
          />
        )}
      </Card>
      {writing && (
        <ReplySheet
          caseId={file.id}
          party={party}
          side={side}
          onClose={() => setWriting(false)}
        />
      )}
    </Section>
  );
}
