import {useMemo} from 'react';
import {
  TEMPLATE_IDS,
  ownTemplateOf,
  templateOf,
} from '../../../../domain/record/templates';
import {NOTE_TEMPLATES} from '../../../../domain/sealing/lists';
import {useFormat} from '../../../hooks/useFormat';
import {useSealedList} from '../../../hooks/useSealedList';
import {noteTemplates} from '../../../i18n/text';

/** Our templates in the app's language, and then the therapist's own. */
export function useTemplates() {
  const words = noteTemplates[useFormat().language];
  const {opened, query} = useSealedList(NOTE_TEMPLATES, Infinity);
  const templates = useMemo(
    () => [
      ...TEMPLATE_IDS.map(id => templateOf(id, words)),
      ...opened.map(({id, content}) => ownTemplateOf(id, content, words)),
    ],
    [words, opened],
  );

  return {
    templates,
    isReading: query.isReading,
    /** The session note stands in for a template that was deleted. */
    named: (id: string) =>
      templates.find(form => form.id === id) ?? templateOf('progress', words),
  };
}
