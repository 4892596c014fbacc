import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FILE_MAX_MB, type SealedFile} from '../../../../domain/core/files/file';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {InRowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {useServices} from '../../../context/ServicesContext';
import {useIsShown} from '../../../hooks/useIsShown';
import {useVault} from '../../../hooks/useVault';
import type {FileSource} from '../../../services/device/files';
import {describeFailure} from '../../../utils/toast';
import {FileProgress} from './FileProgress';
import {useFileWork} from './useFileWork';

const SOURCES = [
  ['photos', ImageIcon],
  ['documents', FileText],
] as const;

interface FileSheetProps {
  title: string;
  /** The file is then sealed and on the phone, and nothing has been sent. */
  onSealed(file: SealedFile): void;
  onClose(): void;
}

/** Picks a photo or a PDF and seals it. It is open for as long as it is mounted. */
export function FileSheet({title, onSealed, onClose}: FileSheetProps) {
  const {t} = useTranslation();
  const device = useServices().files;
  const {files} = useVault();
  const {percent, run, stop} = useFileWork();
  const isShown = useIsShown();
  const [failure, setFailure] = useState<unknown>();

  async function choose(source: FileSource) {
    setFailure(undefined);
    const picked = await device.pickFile(source);
    if (!picked || !isShown()) {
      return picked?.close();
    }
    const file = await run(onProgress => files.seal(picked, onProgress));
    if (file) {
      onSealed(file);
    }
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      {failure ? (
        <Banner tone="danger" text={describeFailure(failure)} />
      ) : null}
      {percent === undefined ? (
        <InRowGroup value>
          <Column gap={0}>
            {SOURCES.map(([source, icon]) => (
              <ListRow
                key={source}
                icon={icon}
                title={t(`files.sources.${source}`)}
                subtitle={t(`files.sources.${source}Text`, {
                  megabytes: FILE_MAX_MB,
                })}
                onPress={() => choose(source).catch(setFailure)}
              />
            ))}
          </Column>
        </InRowGroup>
      ) : (
        <>
          <FileProgress of="sealing" percent={percent} />
          <Button variant="text" label={t('common.cancel')} onPress={stop} />
        </>
      )}
    </Sheet>
  );
}
