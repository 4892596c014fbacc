import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DIAGNOSIS_STATES,
  GOAL_STATES,
  type Entry,
} from '../../../domain/record/entry';
import {SUBJECT_SCHEMAS, readIcdCode} from '../../../domain/record/subjects';
import type {SubjectKind} from '../../../domain/record/summary';
import {Banner} from '../../components/Banner';
import {Chip} from '../../components/Chip';
import {Field} from '../../components/Field';
import {Row} from '../../components/Layout';
import {TextField} from '../../components/TextField';
import {useDraft} from '../../hooks/useDraft';
import {SignSheet} from './entries/SignSheet';
import {useAddSigned, type ToSign} from './entries/useSigning';

const STATES = {diagnosis: DIAGNOSIS_STATES, goal: GOAL_STATES};

interface SubjectSheetProps {
  patientId: string;
  kind: SubjectKind;
  /** Its latest change, unless it is new. */
  entry?: Entry<SubjectKind>;
  onClose(): void;
}

/** Writes a diagnosis or a goal, or a change to one. */
export function SubjectSheet({
  patientId,
  kind,
  entry,
  onClose,
}: SubjectSheetProps) {
  const {t} = useTranslation();
  const addSigned = useAddSigned(patientId);
  const before = entry?.content;
  const [draft, setDraft, submit] = useDraft<{code?: string; text?: string}>(
    `${kind}/${entry?.id ?? patientId}`,
  );
  const [restored] = useState(draft);
  const [state, setState] = useState(before?.state ?? STATES[kind][0]);
  const [tried, setTried] = useState(false);
  const typed = {code: '', text: '', ...before, ...draft};
  const {data, error} = SUBJECT_SCHEMAS[kind].safeParse(typed);
  const code = readIcdCode(typed.code);
  const fieldOf = (name: 'code' | 'text') => ({
    value: typed[name],
    error: tried
      ? error?.issues.find(({path}) => path[0] === name)?.message
      : undefined,
    onChangeText: (value: string) => setDraft({...draft, [name]: value}),
  });

  async function sign() {
    if (!data) {
      return setTried(true);
    }
    const after = {...before, ...data, kind, state};
    if (JSON.stringify(after) === JSON.stringify(before)) {
      setDraft(null);
    } else {
      await submit(id => addSigned({subjectId: id, ...after} as ToSign, id));
    }
    onClose();
  }

  return (
    <SignSheet
      title={t(`record.kinds.${kind}`)}
      label={t('record.subjects.sign')}
      onSign={sign}
      onClose={onClose}>
      {draft && draft === restored ? (
        <Banner
          text={t('sealing.draftRestored')}
          action={{label: t('sealing.discard'), onPress: () => setDraft(null)}}
        />
      ) : null}
      {kind === 'diagnosis' && (
        <TextField
          {...fieldOf('code')}
          label={t('record.diagnosis.code')}
          hint={
            code
              ? t('forms.understood', {answer: code})
              : t('record.diagnosis.codeHint')
          }
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <TextField {...fieldOf('text')} label={t(`record.${kind}.text`)} />
      <Field
        label={t('record.subjects.state')}
        hint={t('record.subjects.dated')}>
        <Row wrap role="radiogroup" aria-label={t('record.subjects.state')}>
          {STATES[kind]
            .filter(one => before || one !== 'mistaken')
            .map(one => (
              <Chip
                key={one}
                role="radio"
                label={t(`record.states.${one}`)}
                selected={one === state}
                onPress={() => setState(one)}
              />
            ))}
        </Row>
      </Field>
    </SignSheet>
  );
}
