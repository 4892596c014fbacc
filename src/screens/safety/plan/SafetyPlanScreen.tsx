import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {useTranslation} from 'react-i18next';
import {
  MOST_PEOPLE,
  NOBODY,
  PLAN_TEXT_MAX,
} from '../../../../domain/safety/plan';
import {isBlank} from '../../../../domain/core/text';
import {SAFETY_PLAN} from '../../../../domain/sealing/lists';
import {Banner} from '../../../components/Banner';
import {IconLine} from '../../../components/IconLine';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {useLengthLimit} from '../../../hooks/useLengthLimit';
import type {ScreenProps} from '../../../types/routes';
import {KeyGate} from '../../sealing/keys/KeyGate';
import {EditorScreen} from '../../sealing/items/EditorScreen';
import {useEditorOf} from '../../sealing/items/useEditor';
import {PeopleFields} from './PeopleFields';
import {usePersonReader} from './usePersonReader';
import {useSafetyPlan} from './useSafetyPlan';

function PlanEditor({draftId}: {draftId?: string}) {
  const {t} = useTranslation();
  const {query, versions, plan} = useSafetyPlan();
  const onItsWay = query.isLoading;
  const editor = useEditorOf(
    SAFETY_PLAN,
    {
      items: versions,
      fields: versions.length > 0 ? plan : {...plan, people: [NOBODY]},
    },
    {draftId},
  );
  const {signs, helps, people} = editor.fields;
  const limits = {
    signs: useLengthLimit(signs, PLAN_TEXT_MAX),
    helps: useLengthLimit(helps, PLAN_TEXT_MAX),
  };
  const read = usePersonReader({shortCodes: true});
  const ready = people.map(typed => read(typed).person);
  const problem = [
    limits.signs.error,
    limits.helps.error,
    ready.includes(undefined) && t('safetyPlan.checkPeople'),
    people.length > MOST_PEOPLE &&
      t('safetyPlan.tooManyPeople', {max: MOST_PEOPLE}),
    isBlank(signs + helps) &&
      !ready.some(Boolean) &&
      t('safetyPlan.nothingWritten'),
  ].find(Boolean);

  return (
    <EditorScreen
      editor={{...editor, loading: editor.loading || onItsWay}}
      words="safetyPlan"
      content={{signs, helps, people: ready.filter(Boolean)}}
      problem={problem || undefined}>
      {tried => (
        <>
          {!query.data && <Banner text={t('safetyPlan.unchecked')} />}
          {versions.length > 1 && <Banner text={t('safetyPlan.joined')} />}
          <Column>
            <Text>{t('safetyPlan.intro')}</Text>
            <IconLine icon={LockKeyhole} variant="small" color="muted">
              {t('journal.private')}
            </IconLine>
          </Column>
          {(['signs', 'helps'] as const).map(part => (
            <TextField
              key={part}
              multiline
              label={t(`safetyPlan.${part}.title`)}
              placeholder={t(`safetyPlan.${part}.example`)}
              hint={limits[part].counter ?? t(`safetyPlan.${part}.hint`)}
              error={limits[part].error}
              value={editor.fields[part]}
              onChangeText={text => editor.change({[part]: text})}
            />
          ))}
          <PeopleFields
            people={people}
            read={read}
            tried={tried}
            onChange={next => editor.change({people: next})}
          />
        </>
      )}
    </EditorScreen>
  );
}

export function SafetyPlanScreen({route}: ScreenProps<'SafetyPlan'>) {
  const {t} = useTranslation();

  return (
    <KeyGate toRead title={t('safetyPlan.new')}>
      <PlanEditor {...route.params} />
    </KeyGate>
  );
}
