import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useKeys} from '../../../hooks/useKeys';
import {CodeSheet} from './CodeSheet';

/** Stands for all the items of a list that this phone cannot open, and offers the code where one is missing. */
export function LockedLine({count}: {count: number}) {
  const {t} = useTranslation();
  const {status, lacksOldKey} = useKeys();
  const [entering, setEntering] = useState(false);
  const lacksKey = lacksOldKey || status === 'needsCode';

  return (
    <>
      {count > 0 && (
        <Banner
          tone="neutral"
          icon={Lock}
          text={lacksKey ? t('sealing.locked') : t('sealing.damaged', {count})}
          action={
            lacksKey
              ? {
                  label: t('sealing.enterCode'),
                  onPress: () => setEntering(true),
                }
              : undefined
          }
        />
      )}
      <CodeSheet visible={entering} onClose={() => setEntering(false)} />
    </>
  );
}
