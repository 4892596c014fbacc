import {memo} from 'react';
import type {Entry, EntryContent, Line} from '../../../../domain/record/entry';
import {excerptOf, type TimelineRow} from '../../../../domain/record/timeline';
import {isRiskAnswer} from '../../../../domain/core/forms/form';
import {isScale} from '../../../../domain/record/scales/score';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {ItemCard} from '../../sealing/items/ItemCard';
import {QueuedLine} from '../../sealing/items/QueuedLine';
import {RefusedChange} from '../../sealing/items/RefusedChange';
import {EntryHeading} from './EntryHeading';
import {Stamps} from './EntryView';
import {Inset} from './Inset';
import {useEntryWords} from './useEntryWords';

/** The lines that a search found, or else the opening one, any risk and the plan. Of a scale, only a risk answer. */
function previewOf(
  content: EntryContent,
  lines: Line[],
  search: string,
): Line[] {
  const found = lines.flatMap(line => {
    const text = search && excerptOf(line.text, search);
    return text ? {...line, text} : [];
  });
  const opening = lines.find(({id}) => id === 'reason') ?? lines[0];
  const hasSigns = 'answers' in content && content.answers.signs === 'present';
  const shown =
    'form' in content && isScale(content.form)
      ? content.form.questions
          .filter(one => isRiskAnswer(one, content.answers[one.id]))
          .map(({id}) => id)
      : [opening?.id, hasSigns && 'signs', 'level', 'plan'];
  return found[0] ? found : lines.filter(({id}) => shown.includes(id));
}

/** A note's opening words read well without their question. */
const UNLABELLED = ['brought', 'reason', 'text'];

interface EntryCardProps {
  patientId: string;
  row: TimelineRow;
  search?: string;
  onOpen(entry: Entry): void;
}

/** An entry in a few lines, with its addenda. */
export const EntryCard = memo(function Preview({
  patientId,
  row: {entry, addenda},
  search = '',
  onOpen,
}: EntryCardProps) {
  const words = useEntryWords();
  const preview = (content: EntryContent) =>
    previewOf(content, words.lines(content), search);
  const isNote = entry.content.kind === 'note';
  const isLabelled = ({id, label}: Line) =>
    label && !(isNote && UNLABELLED.includes(id));

  return (
    <>
      <ItemCard item={entry} onOpen={() => onOpen(entry)}>
        <Column>
          <EntryHeading patientId={patientId} entry={entry} />
          {preview(entry.content).map(line => (
            <Text key={line.id} numberOfLines={4}>
              {isLabelled(line) ? (
                <Text color="muted">
                  {line.label}
                  {line.label.endsWith('?') ? ' ' : ': '}
                </Text>
              ) : null}
              {line.text}
            </Text>
          ))}
          <Stamps entry={entry} />
        </Column>
        {addenda.map(({id, at, lockedAt = at, state, content}) => (
          <Inset
            key={id}
            title={`${words.title(content)} · ${words.when(lockedAt)}`}>
            <Text variant="small" numberOfLines={4}>
              {preview(content)[0]?.text}
            </Text>
            {state === 'queued' && <QueuedLine />}
          </Inset>
        ))}
      </ItemCard>
      {addenda.map(addendum => (
        <RefusedChange key={addendum.id} item={addendum} />
      ))}
    </>
  );
});
