import {useTranslation} from 'react-i18next';
import {TASK_LIBRARY} from '../../../../../domain/sealing/lists';
import {
  LIBRARY_KINDS,
  TASK_LIMITS,
  readLibraryItem,
  type LibraryItem,
} from '../../../../../domain/record/tasks/library';
import {Field} from '../../../../components/Field';
import {Segments} from '../../../../components/Segments';
import type {Routes, ScreenProps} from '../../../../types/routes';
import {QuestionsEditor} from '../../../../components/forms/QuestionsEditor';
import {EditorScreen} from '../../../sealing/items/EditorScreen';
import {useEditor} from '../../../sealing/items/useEditor';
import {KeyGate} from '../../../sealing/keys/KeyGate';
import {TextFields} from './TextFields';

const BLANK: LibraryItem = {
  kind: 'instruction',
  title: '',
  text: '',
  questions: [],
};

function LibraryItemEditor(opening: Routes['LibraryItem']) {
  const {t} = useTranslation();
  const editor = useEditor(TASK_LIBRARY, opening, BLANK);
  const {kind, title, text, file, questions} = editor.fields;
  const {item, problem} = readLibraryItem(editor.fields);
  const error = problem && t(`assigning.problems.${problem}`, TASK_LIMITS);

  return (
    <EditorScreen
      editor={editor}
      words="taskLibrary"
      content={item}
      problem={error}>
      {tried => (
        <>
          {!editor.exists && (
            <Segments
              label={t('taskLibrary.kind')}
              options={LIBRARY_KINDS.map(value => ({
                value,
                label: t(`tasks.kinds.${value}`),
              }))}
              value={kind}
              onChange={chosen => editor.change({kind: chosen})}
            />
          )}
          <TextFields
            {...{kind, title, text, file}}
            errors={tried && problem ? {[problem]: error} : {}}
            onChange={editor.change}
          />
          {kind === 'worksheet' && (
            <QuestionsEditor
              questions={questions}
              flags={['required']}
              tried={tried}
              onChange={typed => editor.change({questions: typed})}
            />
          )}
          {editor.exists && <Field hint={t('taskLibrary.unchanged')} />}
        </>
      )}
    </EditorScreen>
  );
}

export function LibraryItemScreen({route}: ScreenProps<'LibraryItem'>) {
  const {t} = useTranslation();

  return (
    <KeyGate toRead title={t('taskLibrary.edit')}>
      <LibraryItemEditor {...route.params} />
    </KeyGate>
  );
}
