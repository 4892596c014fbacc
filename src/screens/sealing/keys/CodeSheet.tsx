import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../components/Sheet';
import {useKeys} from '../../../hooks/useKeys';
import {CodeForm} from './CodeForm';

/** Asks for a recovery code that this phone lacks. */
export function CodeSheet(sheet: {visible: boolean; onClose(): void}) {
  const {t} = useTranslation();
  const hasNewest = useKeys().status === 'ready';

  return (
    <Sheet
      {...sheet}
      title={t(hasNewest ? 'sealing.enterOldCode' : 'sealing.lockedTitle')}>
      <CodeForm onDone={sheet.onClose} />
    </Sheet>
  );
}
