import {useTranslation} from 'react-i18next';
import {Progress} from '../../../components/Progress';

interface FileProgressProps {
  of: 'sealing' | 'uploading' | 'opening' | 'copying';
  /** With none, nothing is drawn. */
  percent: number | undefined;
}

export function FileProgress({of, percent}: FileProgressProps) {
  const {t} = useTranslation();

  return percent === undefined ? null : (
    <Progress label={t(`files.${of}`, {percent})} done={percent} total={100} />
  );
}
