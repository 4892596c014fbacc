import {useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {gatherExport} from '../../services/privacy/exportData';
import {useRecordExportMutation} from '../../store/privacy';
import {useFormat} from '../../hooks/useFormat';
import {useShareFile} from '../../hooks/useShareFile';
import {useOnline} from '../../hooks/useOnline';
import {useSide} from '../../hooks/useUser';
import {serverNow} from '../../services/core/clock';
import {useArchive} from '../record/documents/useArchive';

type ExportState =
  | {step: 'idle' | 'dismissed'}
  | {step: 'gathering'; percent: number}
  | {step: 'writing'; done: number; total: number}
  | {step: 'shared'; unreadable: number; onlyRecords: boolean}
  | {step: 'failed'; failure: unknown};

/** A patient gets their data, and a therapist an archive that holds it. The file is never put in the store or in state: it lives only until it is shared. */
export function useExport() {
  const services = useServices();
  const format = useFormat();
  const shareFile = useShareFile();
  const online = useOnline();
  const side = useSide();
  const makeArchive = useArchive();
  const [recordExport] = useRecordExportMutation();
  const [state, setState] = useState<ExportState>({step: 'idle'});

  async function gather() {
    const show = (share: number) =>
      setState({step: 'gathering', percent: Math.round(100 * share)});
    show(0);
    if (online) {
      const {text, ...counts} = await gatherExport(services, show);
      const name = `amaina-${format.dateOf(serverNow())}.json`;
      return {...counts, file: {name, mimeType: 'application/json', text}};
    }
  }

  async function run(): Promise<ExportState> {
    const data = await gather();
    const made =
      side === 'therapist'
        ? await makeArchive(data?.file, (done, total) =>
            setState({step: 'writing', done, total}),
          )
        : data;
    if (!made || !(await shareFile(made.file))) {
      return {step: 'dismissed'};
    }
    if (data) {
      await recordExport({notesUpTo: data.notesUpTo}).unwrap();
    }
    const {unreadable} = data ?? made;
    return {step: 'shared', unreadable, onlyRecords: !data};
  }

  return {
    state,
    start: () =>
      run().then(setState, failure => setState({step: 'failed', failure})),
  };
}
