import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {usePdf} from '../../../hooks/usePdf';
import type {useMakeAndShare} from '../../../hooks/useShareFile';
import {useVault} from '../../../hooks/useVault';
import {
  readRecord,
  type Patient,
} from '../../../services/record/clinicalRecord';
import {CodeForm} from '../../sealing/keys/CodeForm';
import {recordContents, type Version} from './recordContents';
import {useWording} from './useWording';

/** Shares a record as a PDF. Where a key is missing, its `sheet` asks for the recovery code first. */
export function useRecordPdf(
  patient: Patient,
  share: ReturnType<typeof useMakeAndShare>['share'],
) {
  const wording = useWording();
  const {t} = wording;
  const services = useServices();
  const {keyring} = useVault();
  const makePdf = usePdf();
  const [waiting, setWaiting] = useState<Version>();

  function start(version: Version, {mayAsk = true} = {}) {
    setWaiting(undefined);
    return share(async () => {
      const record = await readRecord(services, patient);
      const {status, lacksOldKey} = keyring.state.get();
      if (mayAsk && record.locked && (status === 'needsCode' || lacksOldKey)) {
        setWaiting(version);
      } else {
        return makePdf(recordContents(record, version, wording));
      }
    });
  }

  const sheet = waiting && (
    <Sheet
      visible
      title={t('record.codeFirst.title')}
      onClose={() => setWaiting(undefined)}>
      <Text>{t('record.codeFirst.text')}</Text>
      <CodeForm onDone={() => start(waiting)} />
      <Button
        variant="text"
        label={t('record.codeFirst.without')}
        onPress={() => start(waiting, {mayAsk: false})}
      />
    </Sheet>
  );

  return {start, sheet};
}
