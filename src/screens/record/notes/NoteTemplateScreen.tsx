import {useTranslation} from 'react-i18next';
import {fold, tidyLine} from '../../../../domain/core/text';
import {readQuestions} from '../../../../domain/core/forms/ownQuestions';
import {TITLE_MAX, type OwnTemplate} from '../../../../domain/record/templates';
import {NOTE_TEMPLATES} from '../../../../domain/sealing/lists';
import {Field} from '../../../components/Field';
import {TextField} from '../../../components/TextField';
import {useLengthLimit} from '../../../hooks/useLengthLimit';
import type {Routes, ScreenProps} from '../../../types/routes';
import {QuestionsEditor} from '../../../components/forms/QuestionsEditor';
import {EditorScreen} from '../../sealing/items/EditorScreen';
import {useEditor} from '../../sealing/items/useEditor';
import {KeyGate} from '../../sealing/keys/KeyGate';
import {useTemplates} from './useTemplates';

const BLANK: OwnTemplate = {title: '', questions: []};

function TemplateEditor(opening: Routes['NoteTemplate']) {
  const {t} = useTranslation();
  const editor = useEditor(NOTE_TEMPLATES, opening, BLANK);
  const title = tidyLine(editor.fields.title);
  const {questions, isValid} = readQuestions(editor.fields.questions);
  const {error: tooLong} = useLengthLimit(title, TITLE_MAX);
  const others = useTemplates().templates.filter(
    ({id}) => id !== opening.itemId,
  );

  function titleProblem() {
    if (!title) {
      return t('noteTemplates.nameMissing');
    }
    const isTaken = () =>
      others.some(other => fold(other.title) === fold(title));
    return tooLong ?? (isTaken() ? t('noteTemplates.nameTaken') : undefined);
  }

  function questionsProblem() {
    if (questions.length === 0) {
      return t('noteTemplates.questionsMissing');
    }
    return isValid ? undefined : t('forms.editor.check');
  }

  return (
    <EditorScreen
      editor={editor}
      words="noteTemplates"
      content={{title, questions}}
      problem={titleProblem() ?? questionsProblem()}>
      {tried => (
        <>
          <TextField
            label={t('noteTemplates.name')}
            error={tried ? titleProblem() : tooLong}
            value={editor.fields.title}
            onChangeText={typed => editor.change({title: typed})}
          />
          <QuestionsEditor
            questions={editor.fields.questions}
            flags={['required', 'private']}
            tried={tried}
            onChange={typed => editor.change({questions: typed})}
          />
          <Field hint={t('noteTemplates.closing')} />
        </>
      )}
    </EditorScreen>
  );
}

export function NoteTemplateScreen({route}: ScreenProps<'NoteTemplate'>) {
  const {t} = useTranslation();

  return (
    <KeyGate toRead title={t('noteTemplates.edit')}>
      <TemplateEditor {...route.params} />
    </KeyGate>
  );
}
