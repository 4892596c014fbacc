import {useTranslation} from 'react-i18next';
import {otherParty} from '../../../../domain/booking/booking';
import {markedExcerptOf} from '../../../../domain/messages/excerpt';
import {Text} from '../../../components/Text';
import {useUser} from '../../../hooks/useUser';
import type {FoundMessage} from '../../../services/messages/messageSearch';
import {InboxRow} from './InboxRow';
import {useMessageWords} from './useMessageWords';

interface FoundRowProps {
  found: FoundMessage;
  search: string;
  now: number;
  onPress(): void;
}

/** A message that a search found, from the words that it found. */
export function FoundRow({found, search, ...row}: FoundRowProps) {
  const {t} = useTranslation();
  const wordsOf = useMessageWords();
  const {id: userId} = useUser();
  const {thread, message} = found;

  return (
    <InboxRow name={otherParty(thread, userId).name} at={message.at} {...row}>
      <Text variant="small" color="muted" numberOfLines={2}>
        {message.authorId === userId && `${t('inbox.you')} `}
        {markedExcerptOf(wordsOf(message.content), search).map(
          ({word, isFound}, index) =>
            isFound ? (
              <Text key={index} variant="label">{`${word} `}</Text>
            ) : (
              `${word} `
            ),
        )}
      </Text>
    </InboxRow>
  );
}
