import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isBlank} from '../../../../domain/core/text';
import {NOTE_MAX, type Entry} from '../../../../domain/record/entry';
import {revisionOf} from '../../../../domain/sealing/changes';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {Toggle} from '../../../components/Toggle';
import {useDraft} from '../../../hooks/useDraft';
import {useLengthLimit} from '../../../hooks/useLengthLimit';
import {SignSheet} from './SignSheet';
import {useAddSigned} from './useSigning';

interface Addendum {
  text: string;
  private?: true;
}

export function AddendumButton({
  patientId,
  entry,
}: {
  patientId: string;
  entry: Entry;
}) {
  const {t} = useTranslation();
  const addSigned = useAddSigned(patientId);
  const [draft, setDraft, submit] = useDraft<Addendum>(`addenda/${entry.id}`);
  const [step, setStep] = useState<'writing' | 'tried'>();
  const text = draft?.text ?? '';
  const {counter, error} = useLengthLimit(text, NOTE_MAX);
  const missing = isBlank(text) ? t('record.addendum.missing') : undefined;

  async function sign() {
    if (missing || error) {
      return setStep('tried');
    }
    await submit(id =>
      addSigned(
        {
          ...draft,
          kind: 'addendum',
          entryId: entry.id,
          revision: revisionOf(entry),
          text: text.trim(),
        },
        id,
      ),
    );
    setStep(undefined);
  }

  return (
    <>
      <Button
        icon={Plus}
        label={t(missing ? 'record.addendum.add' : 'record.addendum.resume')}
        onPress={() => setStep('writing')}
      />
      {step && (
        <SignSheet
          title={t('record.kinds.addendum')}
          label={t('record.addendum.sign')}
          onSign={sign}
          onClose={() => setStep(undefined)}>
          <TextField
            multiline
            label={t('record.addendum.text')}
            hint={counter ?? t('record.addendum.hint')}
            error={error ?? (step === 'tried' ? missing : undefined)}
            value={text}
            onChangeText={typed => setDraft({...draft, text: typed})}
          />
          <Toggle
            label={t('forms.editor.private')}
            on={!!draft?.private}
            onChange={on => setDraft({text, private: on || undefined})}>
            <Text variant="small">{t('forms.editor.private')}</Text>
          </Toggle>
        </SignSheet>
      )}
    </>
  );
}
