import {useTranslation} from 'react-i18next';
import {TASK_LIBRARY} from '../../../../../domain/sealing/lists';
import {
  assignmentOf,
  blankAssignment,
  type Assignment,
} from '../../../../../domain/record/tasks/assignment';
import {
  exerciseOf,
  worksheetOf,
} from '../../../../../domain/record/tasks/exercises';
import type {LibraryItem} from '../../../../../domain/record/tasks/library';
import {WORKSHEETS} from '../../../../../domain/record/tasks/worksheets';
import {ListRow} from '../../../../components/ListRow';
import {RowGroup} from '../../../../components/RowGroup';
import {Section} from '../../../../components/Section';
import {useFormat} from '../../../../hooks/useFormat';
import {useSealedList} from '../../../../hooks/useSealedList';
import {showFailure} from '../../../../utils/toast';
import {useFileCopy} from '../../../sealing/files/useFileCopy';
import {ScaleRows} from '../../scales/ScaleRows';
import {lookOf} from '../looks';

/** The rhythm that a worksheet is made for, where that is not once. */
const USUAL: Partial<Record<(typeof WORKSHEETS)[number], Partial<Assignment>>> =
  {
    weeklyCheckIn: {repeat: 'weekly'},
    thoughtRecord: {times: 3},
    sleepDiary: {repeat: 'daily'},
  };

/** All that a therapist can assign: something new, their library, our worksheets and the operator's scales. */
export function TaskPicker({onPick}: {onPick(assignment: Assignment): void}) {
  const {t} = useTranslation();
  const {language} = useFormat();
  const {copy, busy, progress} = useFileCopy();
  const library = useSealedList(TASK_LIBRARY, Infinity).opened;

  async function pickOwn(item: LibraryItem) {
    // A copy for each patient, so that the server cannot tell who got the same file.
    const file = item.file && (await copy(item.file));
    if (file || !item.file) {
      onPick(assignmentOf(exerciseOf({...item, file}, language)));
    }
  }

  return busy ? (
    progress
  ) : (
    <>
      <RowGroup>
        {(['instruction', 'file'] as const).map(kind => (
          <ListRow
            key={kind}
            {...lookOf(kind)}
            title={t(`assigning.begin.${kind}`)}
            subtitle={t(`assigning.about.${kind}`)}
            onPress={() => onPick(blankAssignment(kind))}
          />
        ))}
      </RowGroup>
      {library.length > 0 && (
        <Section title={t('taskLibrary.title')}>
          <RowGroup>
            {library.map(({id, content}) => (
              <ListRow
                key={id}
                {...lookOf(content.kind)}
                title={content.title}
                subtitle={t(`tasks.kinds.${content.kind}`)}
                onPress={() => pickOwn(content).catch(showFailure)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section
        title={t('assigning.worksheets')}
        aside={t('assigning.translated')}>
        <RowGroup>
          {WORKSHEETS.map(name => {
            const worksheet = worksheetOf(name, language);
            return (
              <ListRow
                key={name}
                {...lookOf('worksheet', name)}
                title={worksheet.wordings[0].form.title}
                subtitle={t(`assigning.about.${name}`)}
                onPress={() =>
                  onPick({...assignmentOf(worksheet), ...USUAL[name]})
                }
              />
            );
          })}
        </RowGroup>
      </Section>
      <Section title={t('assigning.scales')}>
        <ScaleRows
          onPick={scales => {
            const [first, ...others] = scales.map(one => ({
              language: one.language,
              form: one.form,
            }));
            return (
              first &&
              onPick(
                assignmentOf({kind: 'scale', wordings: [first, ...others]}),
              )
            );
          }}
        />
      </Section>
    </>
  );
}
