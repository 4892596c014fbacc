import {useTranslation} from 'react-i18next';
import {dayNumber} from '../../../../domain/core/time';
import {isShown, type Form} from '../../../../domain/core/forms/form';
import {minutesFor} from '../../../../domain/record/tasks/exercises';
import type {TaskSchedule} from '../../../../domain/record/tasks/task';
import {useFormat} from '../../../hooks/useFormat';

/** The phrases that both people read about a task. Each starts in lower case, to be joined with others. */
export function useTaskWords(today: string) {
  const {t} = useTranslation();
  const format = useFormat();
  const daysTo = (date: string) => dayNumber(date) - dayNumber(today);

  /** `hasta el jueves` */
  function until(date: string) {
    const days = daysTo(date);
    if (days === 0 || days === 1) {
      return t(days === 0 ? 'tasks.until.today' : 'tasks.until.tomorrow');
    }
    return t('tasks.until.date', {
      date: format.date(date, days > 0 && days < 7 ? 'weekday' : 'short'),
    });
  }

  /** `hecho ayer`. The patient's today can be the therapist's tomorrow. */
  function doneOn(date: string) {
    const days = daysTo(date);
    if (days >= -1) {
      return t(days === -1 ? 'tasks.done.yesterday' : 'tasks.done.today');
    }
    return t('tasks.done.date', {date: format.date(date, 'short')});
  }

  return {
    until,
    doneOn,
    rhythm: ({repeat, times}: Pick<TaskSchedule, 'repeat' | 'times'>) =>
      t(`tasks.rhythms.${repeat}`, {count: times}),

    /** `5 preguntas · 1 minuto` */
    size(form: Form) {
      const asked = form.questions.filter(question => isShown(question, {}));
      const minutes = t('tasks.minutes', {count: minutesFor(form)});
      return asked.length < form.questions.length
        ? minutes
        : `${t('tasks.questions', {count: asked.length})} · ${minutes}`;
    },
  };
}
