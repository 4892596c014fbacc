import Archive from 'lucide-react-native/icons/archive';
import FileDown from 'lucide-react-native/icons/file-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Choice} from '../../../components/Choice';
import {Column} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useKeys} from '../../../hooks/useKeys';
import {useMakeAndShare} from '../../../hooks/useShareFile';
import {usePatient} from '../../../hooks/useThreads';
import type {ScreenProps} from '../../../types/routes';
import {PatientLine} from '../entries/PatientLine';
import {useCertificate} from './useCertificate';
import {useRecordPdf} from './useRecordPdf';

const KINDS = ['full', 'copy', 'certificate'] as const;

export function PatientDocumentsScreen({
  navigation,
  route,
}: ScreenProps<'PatientDocuments'>) {
  const {t} = useTranslation();
  const {patientId} = route.params;
  const patientName = usePatient(patientId).data?.patientName ?? '';
  const keys = useKeys();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('full');
  const isCertificate = kind === 'certificate';
  const {busy, share} = useMakeAndShare();
  const record = useRecordPdf({patientId, patientName}, share);
  const certificate = useCertificate(patientId, patientName, !isCertificate);
  const isReady = isCertificate
    ? certificate.isPossible
    : patientName && keys.status !== 'loading';

  return (
    <Screen
      title={t('documents.title')}
      footer={
        <>
          {isCertificate && certificate.banner}
          <Button
            icon={FileDown}
            label={t(busy ? 'documents.creating' : 'documents.create')}
            busy={busy}
            disabled={!isReady}
            onPress={() =>
              isCertificate ? share(certificate.make) : record.start(kind)
            }
          />
        </>
      }>
      <PatientLine patientId={patientId} />
      <Column role="radiogroup" aria-label={t('documents.title')}>
        {KINDS.map(one => (
          <Choice
            key={one}
            role="radio"
            label={t(`documents.${one}.choice`)}
            description={t(`documents.${one}.about`)}
            selected={one === kind}
            disabled={busy}
            onPress={() => setKind(one)}
          />
        ))}
      </Column>
      {isCertificate && certificate.fields}
      <Text variant="small" color="muted">
        {t('documents.intro')}
      </Text>
      <ListRow
        icon={Archive}
        title={t('documents.archive.row')}
        subtitle={t('documents.archive.about')}
        onPress={() => navigation.navigate('ExportData')}
      />
      {record.sheet}
    </Screen>
  );
}
