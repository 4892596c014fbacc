import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  awaitsServer,
  type Entry,
  type Line,
} from '../../../../domain/record/entry';
import type {TimelineRow} from '../../../../domain/record/timeline';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconLine} from '../../../components/IconLine';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {FileView} from '../../sealing/files/FileView';
import {FilledFormView} from '../../../components/forms/FilledFormView';
import {RefusedChange} from '../../sealing/items/RefusedChange';
import {EntryHeading} from './EntryHeading';
import {Inset} from './Inset';
import {SentAnswers} from './SentAnswers';
import {useEntryWords} from './useEntryWords';

export function Stamps({entry}: {entry: Entry}) {
  return (
    <Text variant="small" color="muted">
      {useEntryWords().stamps(entry).join('\n')}
    </Text>
  );
}

const Lines = ({lines}: {lines: Line[]}) =>
  lines.map(({id, label, text}) => (
    <Column key={id} gap={2}>
      {label ? (
        <Text variant="label" color="muted">
          {label}
        </Text>
      ) : null}
      <Text selectable>{text}</Text>
    </Column>
  ));

function WholeEntry({patientId, entry}: {patientId: string; entry: Entry}) {
  const {t} = useTranslation();
  const words = useEntryWords();
  const [showsEdits, setShowsEdits] = useState(false);
  const {content} = entry;
  const edits = words.edits(content);

  return (
    <>
      <Card>
        <EntryHeading patientId={patientId} entry={entry} />
        {content.kind === 'answer' || content.kind === 'intake' ? (
          <SentAnswers filled={content} />
        ) : 'form' in content ? (
          <FilledFormView filled={content} />
        ) : 'file' in content ? (
          <FileView file={content.file} />
        ) : (
          <Lines lines={words.lines(content)} />
        )}
        {'private' in content && content.private && (
          <IconLine icon={EyeOff} variant="caption" color="muted">
            {t('forms.private')}
          </IconLine>
        )}
        <Stamps entry={entry} />
        {entry.state === 'queued' && awaitsServer(entry) && (
          <Banner tone="neutral" text={t('record.waitingText')} />
        )}
        {showsEdits &&
          edits.map(({title, lines}, at) => (
            <Inset key={at} title={title}>
              <Lines lines={lines} />
            </Inset>
          ))}
        {!showsEdits && edits.length > 0 && (
          <Button
            variant="text"
            label={t('record.seeEdits', {count: edits.length})}
            onPress={() => setShowsEdits(true)}
          />
        )}
      </Card>
      <RefusedChange item={entry} />
    </>
  );
}

/** An entry in full, and then its addenda. It also shows over the call. */
export const EntryView = ({
  patientId,
  row,
}: {
  patientId: string;
  row: TimelineRow;
}) =>
  [row.entry, ...row.addenda].map(entry => (
    <WholeEntry key={entry.id} patientId={patientId} entry={entry} />
  ));
