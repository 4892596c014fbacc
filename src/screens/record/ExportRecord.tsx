import FileDown from 'lucide-react-native/icons/file-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {fold} from '../../../domain/core/text';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {useServices} from '../../context/ServicesContext';
import {readRecord} from '../../services/record/clinicalRecord';
import {showFailure} from '../../utils/toast';
import {useFormat} from '../../hooks/useFormat';
import {useShareFile} from '../../hooks/useShareFile';
import {serverNow} from '../../services/core/clock';

const underlined = (title: string, mark: string) =>
  `${title}\n${mark.repeat(title.length)}`;

/** Shares one patient's sessions and notes as a text file, oldest first. */
export function ExportRecord({patientId}: {patientId: string}) {
  const {t} = useTranslation();
  const services = useServices();
  const shareFile = useShareFile();
  const format = useFormat();
  const [busy, setBusy] = useState(false);
  const when = (instant: number) =>
    `${format.date(instant, 'withYear')}, ${format.time(instant)}`;

  async function share() {
    const {thread, sessions, notes} = await readRecord(services, patientId);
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
      ...notes.map(({at, content}) => {
        const session = sessions.find(({id}) => id === content?.bookingId);
        const about = session
          ? ` · ${t('record.ofSession', {when: when(session.startAt)})}`
          : '';
        return `${underlined(when(at) + about, '-')}\n${content?.text ?? t('sealing.unreadable')}`;
      }),
    ];
    await shareFile({
      name: `${fold(thread.patientName).replace(/\W+/g, '-')}-${format.dateOf(serverNow())}.txt`,
      mimeType: 'text/plain',
      text: `${blocks.join('\n\n')}\n`,
    });
  }

  return (
    <Field hint={t('record.exportHint')}>
      <Button
        variant="outline"
        icon={FileDown}
        label={t('record.export')}
        busy={busy}
        onPress={async () => {
          setBusy(true);
          await share().catch(showFailure);
          setBusy(false);
        }}
      />
    </Field>
  );
}
