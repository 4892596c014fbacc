import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  signatureOf,
  type Entry,
  type EntryContent,
  type Line,
} from '../../../../domain/record/entry';
import {noteLinesOf} from '../../../../domain/record/note';
import {useFileWords} from '../../../hooks/useFileWords';
import {useFormat} from '../../../hooks/useFormat';

/** An entry of any kind in words, for a screen, a search or an export. */
export function useEntryWords(dates: 'short' | 'withYear' = 'short') {
  const {t} = useTranslation();
  const format = useFormat();
  const fileWords = useFileWords();

  return useMemo(() => {
    const when = (at: number) => format.dateAndTime(at, dates);

    function title(content: EntryContent): string {
      if (content.kind === 'answer') {
        return `${t('record.kinds.answer')}: ${content.form.title}`;
      }
      if (content.kind === 'file') {
        return t('files.record.columns.name');
      }
      return content.kind === 'note'
        ? content.form.title || t('noteTemplates.titles.free')
        : t(`record.kinds.${content.kind}`);
    }

    function lines(content: EntryContent): Line[] {
      switch (content.kind) {
        case 'addendum':
          return [{id: 'text', label: '', text: content.text}];
        case 'diagnosis':
        case 'goal':
          return [
            {
              id: 'text',
              label: t(`record.states.${content.state}`),
              text: subjectText(content),
            },
          ];
        case 'file': {
          const {file} = content;
          const text = `${fileWords.name(file)} (${fileWords.facts(file)})`;
          return [{id: 'file', label: '', text}];
        }
        case 'withdrawal':
          return [];
        default:
          return noteLinesOf(content, format.language);
      }
    }

    function origin({at, lockedAt, content}: Entry) {
      if (content.kind === 'file') {
        return t(`files.record.sentBy.${content.sentBy}`, {
          when: when(content.sentAt),
        });
      }
      if ('sentAt' in content) {
        const by = 'filledBy' in content ? content.filledBy : 'patient';
        return t(`record.filed.${by}`, {when: when(content.sentAt)});
      }
      const signedThatDay =
        lockedAt && format.dateOf(lockedAt) === format.dateOf(at);
      return signedThatDay ? '' : t('record.written', {when: when(at)});
    }

    /** Who wrote, edited and signed it, and when. */
    function stamps(entry: Entry): string[] {
      const {content, lockedAt} = entry;
      const signature = signatureOf(content);
      const [edit] = content.kind === 'note' ? content.edits.slice(-1) : [];
      const signedAt = lockedAt ? ` · ${when(lockedAt)}` : '';
      return [
        origin(entry),
        edit ? t('record.edited', {when: when(edit.at)}) : '',
        signature ? t('record.signer', signature) + signedAt : '',
      ].filter(Boolean);
    }

    /** Oldest first. */
    const edits = (content: EntryContent) =>
      (content.kind === 'note' ? content.edits : []).map(({at, before}) => ({
        title: t(before[0] ? 'record.editedFrom' : 'record.edited', {
          when: when(at),
        }),
        lines: before.map(line => ({
          ...line,
          text: line.text || t('record.wasBlank'),
        })),
      }));

    return {when, title, lines, stamps, edits};
  }, [t, format, fileWords, dates]);
}

export const subjectText = (content: EntryContent<'diagnosis' | 'goal'>) =>
  'code' in content ? `${content.code} · ${content.text}` : content.text;
