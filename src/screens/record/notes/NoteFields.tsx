import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {UNASSESSED} from '../../../../domain/record/templates';
import {Chip} from '../../../components/Chip';
import {OptionSheet, type Options} from '../../../components/OptionSheet';
import {FormFields} from '../../../components/forms/FormFields';
import {LastPlan} from '../entries/LastPlan';
import type {NoteEditing} from './useNoteEditor';

interface ChoiceChipProps<Value> extends Options<Value> {
  title: string;
  shown: string;
}

export function ChoiceChip<Value>({shown, ...sheet}: ChoiceChipProps<Value>) {
  const [open, setOpen] = useState(false);

  return (
    <>
      <Chip
        opens
        role="button"
        label={shown}
        aria-label={`${sheet.title}: ${shown}`}
        onPress={() => setOpen(true)}
      />
      {open && <OptionSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}

export function TemplateChip({editing}: {editing: NoteEditing}) {
  const {t} = useTranslation();
  const {form, templates, choose} = editing;

  return (
    <ChoiceChip
      title={t('noteTemplates.edit')}
      shown={form.title}
      options={templates.map(value => ({value, label: value.title}))}
      value={templates.find(({id}) => id === form.id)}
      onChange={choose}
    />
  );
}

/** The last plan, and the note's questions. */
export function NoteFields({
  editing,
  tried,
}: {
  editing: NoteEditing;
  tried?: boolean;
}) {
  const {plan, form, answers, change} = editing;

  return (
    <>
      {plan && <LastPlan plan={plan} />}
      <FormFields
        questions={form.questions}
        answers={{signs: UNASSESSED, ...answers}}
        tried={tried}
        onChange={({signs = UNASSESSED, ...others}) =>
          change({answers: signs === UNASSESSED ? others : {...others, signs}})
        }
      />
    </>
  );
}
