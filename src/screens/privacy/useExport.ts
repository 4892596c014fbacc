import {useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {gatherExport} from '../../services/privacy/exportData';
import {useRecordExportMutation} from '../../store/privacy';
import {useFormat} from '../../hooks/useFormat';
import {useShareFile} from '../../hooks/useShareFile';
import {serverNow} from '../../services/core/clock';

type ExportState =
  | {step: 'idle' | 'dismissed'}
  | {step: 'gathering'; percent: number}
  | {step: 'shared'; unreadable: number}
  | {step: 'failed'; failure: unknown};

/** The file's text is never put in the store or in state: it lives only until it is shared. */
export function useExport() {
  const services = useServices();
  const format = useFormat();
  const shareFile = useShareFile();
  const [recordExport] = useRecordExportMutation();
  const [state, setState] = useState<ExportState>({step: 'idle'});

  async function run(): Promise<ExportState> {
    const show = (share: number) =>
      setState({step: 'gathering', percent: Math.round(100 * share)});
    show(0);
    const {text, unreadable, notesUpTo} = await gatherExport(services, show);
    const shared = await shareFile({
      name: `amaina-${format.dateOf(serverNow())}.json`,
      mimeType: 'application/json',
      text,
    });
    if (!shared) {
      return {step: 'dismissed'};
    }
    await recordExport({notesUpTo}).unwrap();
    return {step: 'shared', unreadable};
  }

  return {
    state,
    start: () =>
      run().then(setState, failure => setState({step: 'failed', failure})),
  };
}
