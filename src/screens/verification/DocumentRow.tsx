import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CredentialDocument} from '../../../domain/verification/documents';
import {useServices} from '../../context/ServicesContext';
import {downloadDocument} from '../../services/verification/profileFiles';
import {showFailure} from '../../utils/toast';
import {useFileWords} from '../../hooks/useFileWords';
import {useIsShown} from '../../hooks/useIsShown';
import {ListRow} from '../../components/ListRow';

interface DocumentRowProps {
  therapistId: string;
  document: CredentialDocument;
  trailing?: ReactNode;
  action?: ReactNode;
}

/** A credential that opens in the device's viewer. The viewer's copy never outlives the row. */
export function DocumentRow({therapistId, document, ...row}: DocumentRowProps) {
  const {t} = useTranslation();
  const words = useFileWords();
  const services = useServices();
  const {files} = services;
  const [share, setShare] = useState<number>();
  const isShown = useIsShown();
  const {name, type} = document;

  useEffect(
    () => () => {
      files.forgetViewed();
    },
    [files],
  );

  const open = async () => {
    setShare(0);
    try {
      const base64 = await downloadDocument(
        services,
        therapistId,
        document,
        setShare,
      );
      if (isShown()) {
        await files.view({name, type, base64});
      }
    } catch (failure) {
      showFailure(failure);
    }
    setShare(undefined);
  };

  return (
    <ListRow
      {...row}
      icon={type === 'pdf' ? FileText : FileImage}
      title={name.replaceAll('_', ' ')}
      subtitle={
        share === undefined
          ? words.facts(document)
          : t('profile.documents.opening', {percent: Math.round(100 * share)})
      }
      onPress={() => share === undefined && open()}
    />
  );
}
