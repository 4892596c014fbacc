import type {LucideIcon} from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  SCALE,
  TIMES_OF_DAY,
  type QuestionnaireAnswers,
} from '../../../../domain/directory/matching/questionnaire';
import {MOOD_ICONS} from '../../../components/moodIcons';
import {ANSWERS_DRAFT} from '../../../services/directory/matching';
import {useQuestionnaireQuery} from '../../../store/directory';
import {useDraft} from '../../../hooks/useDraft';
import {useFormat} from '../../../hooks/useFormat';
import {useTherapistOptions} from '../browse/useTherapistOptions';

const TIME_ICONS = {
  morning: Sunrise,
  afternoon: Sun,
  evening: Moon,
  any: Clock,
};
const SELF_HARM_ANSWERS = ['no', 'yes', 'unsaid'] as const;
/** On a retake, feelings are asked afresh. The rest starts as it was last time. */
const UNANSWERED_FEELINGS = {
  mood: undefined,
  anxiety: undefined,
  sleep: undefined,
};

interface Option {
  label: string;
  icon?: LucideIcon;
}

interface Question {
  name: keyof QuestionnaireAnswers | 'selfHarm';
  choices: (Option & {selected: boolean; onPress(): void})[];
}

/** The ten questions in order, and what has been answered so far. */
export function useQuestions() {
  const {t} = useTranslation();
  const {language} = useFormat();
  const {specialties, languages, genders, budgets} = useTherapistOptions();
  const lastTime = useQuestionnaireQuery().data?.answers;
  const [draft, setDraft] =
    useDraft<Partial<QuestionnaireAnswers>>(ANSWERS_DRAFT);
  const [dropped, setDropped] = useState<Partial<QuestionnaireAnswers>>({});
  const given = draft ?? dropped;
  // Kept apart from the answers, so that nothing which sends or stores them can carry it.
  const [selfHarm, setSelfHarm] =
    useState<(typeof SELF_HARM_ANSWERS)[number]>();
  const answers: Partial<QuestionnaireAnswers> = {
    language,
    ...lastTime,
    ...UNANSWERED_FEELINGS,
    ...given,
  };

  const ask = <Name extends keyof QuestionnaireAnswers>(
    name: Name,
    options: (Option & {value: QuestionnaireAnswers[Name]})[],
  ): Question => ({
    name,
    choices: options.map(({value, ...option}) => ({
      ...option,
      selected: answers[name] === value,
      onPress: () => setDraft({...given, [name]: value}),
    })),
  });
  const badToGood = SCALE.map(value => ({
    value,
    label: t(`labels.moods.${value}`),
    icon: MOOD_ICONS[value],
  }));

  const questions: Question[] = [
    ask('mood', badToGood),
    ask(
      'anxiety',
      SCALE.map(value => ({value, label: t(`matching.anxiety.${value}`)})),
    ),
    ask('sleep', badToGood),
    {
      name: 'selfHarm',
      choices: SELF_HARM_ANSWERS.map(value => ({
        label: t(`matching.selfHarm.${value}`),
        selected: selfHarm === value,
        onPress: () => setSelfHarm(value),
      })),
    },
    ask('mainConcern', specialties),
    ask('secondConcern', [
      {value: 'none', label: t('matching.secondConcern.none')},
      ...specialties.filter(({value}) => value !== answers.mainConcern),
    ]),
    ask('gender', [
      ...genders,
      {value: 'any', label: t('matching.noPreference')},
    ]),
    ask('language', languages),
    ask('budget', budgets),
    ask(
      'timeOfDay',
      TIMES_OF_DAY.map(value => ({
        value,
        label: t(`matching.timeOfDay.${value}`),
        icon: TIME_ICONS[value],
      })),
    ),
  ];

  return {
    questions,
    answers,
    started: Object.keys(given).length > 0,
    atRisk: selfHarm === 'yes',
    /** Takes the answers off the device. The screen keeps them for as long as it stays open. */
    dropDraft() {
      setDropped(given);
      setDraft(null);
    },
  };
}
