import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {OwnCasePage} from '../../../../domain/support/cases/ownCase';
import {Banner} from '../../../components/Banner';
import {IconLine} from '../../../components/IconLine';
import {Column, Row} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {PageTitle} from '../../../components/PageTitle';
import {Screen} from '../../../components/Screen';
import type {Scroller} from '../../../components/ScrollArea';
import {Text} from '../../../components/Text';
import {useIsShown} from '../../../hooks/useIsShown';
import {useOptionalUser} from '../../../hooks/useUser';
import {refusalCodeOf} from '../../../services/core/backend';
import {
  useAnswerCaseMutation,
  useOwnCaseQuery,
} from '../../../store/support/support';
import type {ScreenProps} from '../../../types/routes';
import {CaseMessageCard} from './CaseMessageCard';
import {StageTag} from './OwnCaseRow';
import {CaseTextField} from './CaseTextField';
import {SendFooter} from './SendFooter';
import {SessionLine} from './SessionLine';
import {UnsentDraft, WriteInstead} from './UnsentDraft';
import {useCaseDraft} from './useCaseDraft';
import {useCaseNews} from '../../../hooks/useCaseNews';
import {useCaseWords} from './useCaseWords';
import {useReplyPlace} from './useReplyPlace';

/** With more, the newest message is below the first screenful. */
const MESSAGES_IN_SIGHT = 2;

function CaseHistory({page}: {page: OwnCasePage}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isClosedAccount = Boolean(useOptionalUser()?.deletedAt);
  const {title, kind, result} = useCaseWords(page);
  const replyPlace = useReplyPlace();
  const {stage, session, messages} = page;

  return (
    <>
      <Column>
        <PageTitle>{title}</PageTitle>
        <Row wrap>
          <StageTag stage={stage} />
          {kind ? (
            <Text variant="small" color="muted">
              {kind}
            </Text>
          ) : null}
        </Row>
      </Column>
      {stage === 'closed' && (
        <Banner
          tone={page.result?.outcome === 'remedied' ? 'success' : 'neutral'}
          text={result}
        />
      )}
      {session && (
        <SessionLine
          {...session}
          onPress={
            isClosedAccount
              ? undefined
              : () =>
                  navigation.navigate('SessionDetail', {
                    bookingId: session.bookingId,
                  })
          }
        />
      )}
      {messages.map(message => (
        <CaseMessageCard key={message.id} message={message} />
      ))}
      {stage === 'withStaff' && (
        <IconLine icon={Clock} variant="small" color="muted">
          {`${t('help.case.received')} ${replyPlace}`}
        </IconLine>
      )}
    </>
  );
}

export function CaseScreen({route}: ScreenProps<'Case'>) {
  const {t} = useTranslation();
  const {caseId} = route.params;
  const query = useOwnCaseQuery(caseId);
  const draft = useCaseDraft(`answer/${caseId}`);
  const [answer, {isLoading, error}] = useAnswerCaseMutation();
  const scroller = useRef<Scroller>(null);
  const isShown = useIsShown();
  useCaseNews(query, {polls: true});
  const page = query.currentData;
  const isGone = refusalCodeOf(query.error) === 'notFound';
  const isOver = isGone || page?.stage === 'closed';
  const shown = page && !isOver ? page.messages.length : 0;

  useEffect(() => {
    if (shown > MESSAGES_IN_SIGHT) {
      scroller.current?.scrollToEnd();
    }
  }, [shown]);

  async function send() {
    await draft.send(words =>
      answer({...words, caseId}).then(reply => {
        // It may have been closed meanwhile, or have the message after all.
        if (reply.error && isShown()) {
          query.refetch();
        }
        return reply;
      }),
    );
  }

  const footer = isOver ? (
    <WriteInstead draft={draft} followsId={caseId} />
  ) : (
    page && (
      <SendFooter
        failure={error}
        busy={isLoading}
        quiet={page.stage === 'withStaff' && !draft.hasWords}
        onSend={send}
      />
    )
  );

  return (
    <Screen
      title={t('help.case.title')}
      scrollRef={scroller}
      onRefresh={query.refetch}
      footer={footer}>
      <Loaded<OwnCasePage | null>
        query={isGone ? {...query, currentData: null} : query}>
        {data => <CaseHistory page={data} />}
      </Loaded>
      {isOver && <UnsentDraft draft={draft} />}
      {page && !isOver && (
        <CaseTextField
          draft={draft}
          label={t(
            page.stage === 'withPerson' ? 'help.case.answer' : 'help.case.add',
          )}
          hint={t('help.case.answerHint')}
          sending={isLoading}
        />
      )}
    </Screen>
  );
}
