import FileDown from 'lucide-react-native/icons/file-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {fold} from '../../../domain/core/text';
import type {Line} from '../../../domain/record/entry';
import {timelineOf} from '../../../domain/record/timeline';
import {isOpened} from '../../../domain/sealing/changes';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useServices} from '../../context/ServicesContext';
import {readRecord} from '../../services/record/clinicalRecord';
import {showFailure} from '../../utils/toast';
import {useFormat} from '../../hooks/useFormat';
import {useVault} from '../../hooks/useVault';
import {useShareFile} from '../../hooks/useShareFile';
import {serverNow} from '../../services/core/clock';
import {CodeForm} from '../sealing/keys/CodeForm';
import {useEntryWords} from './entries/useEntryWords';

const spelled = ({label, text}: Line) => (label ? `${label}: ${text}` : text);

const underlined = (title: string, mark: string) =>
  `${title}\n${mark.repeat(title.length)}`;

/** Shares one patient's sessions and notes as a text file, oldest first. */
export function ExportRecord({patientId}: {patientId: string}) {
  const {t} = useTranslation();
  const services = useServices();
  const shareFile = useShareFile();
  const format = useFormat();
  const {keyring} = useVault();
  const [busy, setBusy] = useState(false);
  const [askingCode, setAskingCode] = useState(false);
  const words = useEntryWords('withYear');
  const {when} = words;

  async function share(mayAsk: boolean) {
    const keys = keyring.state.get();
    if (mayAsk && keys.status === 'needsCode') {
      return setAskingCode(true);
    }
    const {thread, sessions, notes} = await readRecord(services, patientId);
    const locked = notes.filter(({content}) => !content).length;
    if (mayAsk && locked > 0 && keys.lacksOldKey) {
      return setAskingCode(true);
    }
    const blocks = [
      underlined(t('record.record.title', {name: thread.patientName}), '='),
      t('record.record.author', {name: thread.therapistName}),
      t('record.record.exported', {when: when(serverNow()), zone: format.zone}),
      underlined(t('sessions.tab'), '='),
      sessions
        .map(
          ({startAt, status}) =>
            `${when(startAt)} · ${t(`sessions.status.${status}`)}`,
        )
        .join('\n'),
      underlined(t('record.title'), '='),
      ...(locked > 0 ? [t('record.record.locked', {count: locked})] : []),
      ...timelineOf(notes.reverse().filter(isOpened))
        .reverse()
        .flatMap(({entry, addenda}) => [entry, ...addenda])
        .map(entry => {
          const {content} = entry;
          const session = sessions.find(
            ({id}) => 'bookingId' in content && id === content.bookingId,
          );
          return [
            underlined(`${when(entry.at)} · ${words.title(content)}`, '-'),
            ...(session
              ? [t('record.sessionOn', {date: when(session.startAt)})]
              : []),
            ...words.lines(content).map(spelled),
            ...words.stamps(entry),
            ...words
              .edits(content)
              .flatMap(({title, lines}) => [title, ...lines.map(spelled)]),
          ].join('\n');
        }),
    ];
    await shareFile({
      name: `${fold(thread.patientName).replace(/\W+/g, '-')}-${format.dateOf(serverNow())}.txt`,
      mimeType: 'text/plain',
      text: `${blocks.join('\n\n')}\n`,
    });
  }

  async function start({mayAsk}: {mayAsk: boolean}) {
    setAskingCode(false);
    setBusy(true);
    await share(mayAsk).catch(showFailure);
    setBusy(false);
  }

  return (
    <Field hint={t('record.exportHint')}>
      <Button
        variant="outline"
        icon={FileDown}
        label={t('record.export')}
        busy={busy}
        onPress={() => start({mayAsk: true})}
      />
      <Sheet
        visible={askingCode}
        title={t('record.codeFirst.title')}
        onClose={() => setAskingCode(false)}>
        <Text>{t('record.codeFirst.text')}</Text>
        <CodeForm onDone={() => start({mayAsk: true})} />
        <Button
          variant="text"
          label={t('record.codeFirst.without')}
          onPress={() => start({mayAsk: false})}
        />
      </Sheet>
    </Field>
  );
}
