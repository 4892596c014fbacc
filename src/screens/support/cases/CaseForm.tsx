import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {ReasonField} from '../../../components/ReasonField';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {useThisScreen} from '../../../hooks/useThisScreen';
import {showSuccess} from '../../../utils/toast';
import {CaseTextField} from './CaseTextField';
import {SendFooter} from './SendFooter';
import type {CaseDraftHandle} from './useCaseDraft';

interface CaseFormProps<Reason> {
  title: string;
  /** Stands above the form. */
  lead?: ReactNode;
  question: string;
  reasons: readonly Reason[];
  labelOf(reason: Reason): string;
  draft: CaseDraftHandle;
  request: {isLoading: boolean; error?: unknown};
  onSend(words: {
    messageId: string;
    reason: Reason;
    text: string;
  }): Promise<{data?: {caseId: string}}>;
  /** Lines on what happens next. */
  children: ReactNode;
}

/** A reason and a few words, which open a case and lead to its page. */
export function CaseForm<Reason extends string>({
  title,
  lead,
  question,
  reasons,
  labelOf,
  draft,
  request: {isLoading, error},
  onSend,
  children,
}: CaseFormProps<Reason>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {replaceWith} = useThisScreen();
  const reason = reasons.find(one => one === draft.reason);
  const lacks = reason ? !draft.hasWords && 'text' : 'reason';

  async function send() {
    const sent = await draft.send(words =>
      reason ? onSend({...words, reason}) : undefined,
    );
    if (sent) {
      showSuccess(t('help.form.sent'));
      replaceWith('Case', sent);
    }
  }

  return (
    <Screen
      title={title}
      footer={
        <SendFooter
          missing={
            draft.tried && lacks ? t(`help.form.lacks.${lacks}`) : undefined
          }
          failure={error}
          busy={isLoading}
          onSend={send}
        />
      }>
      {lead}
      <Banner
        icon={Eye}
        text={t('help.form.staffRead')}
        action={{
          label: t('help.form.urgent'),
          onPress: () => navigation.navigate('Crisis'),
        }}
      />
      <Section title={question}>
        <ReasonField
          reasons={reasons}
          labelOf={labelOf}
          value={reason}
          onChange={chosen => draft.isLoaded && draft.change({reason: chosen})}
          tried={draft.tried}
        />
      </Section>
      <CaseTextField
        draft={draft}
        label={t('help.form.text')}
        hint={t('help.form.textHint')}
        sending={isLoading}
      />
      <Card>{children}</Card>
    </Screen>
  );
}
