import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {isBlocked, type Thread} from '../../../domain/messages/thread';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/Sheet';
import {ReportPatientSheet} from '../support/cases/ReportPatientSheet';
import {BlockPatientSheet} from './BlockPatientSheet';

/** How a therapist reports or blocks a patient, from a header or, `inPage`, from a screen's content. */
export function PatientMenu({
  thread,
  inPage,
}: {
  thread: Thread;
  inPage?: boolean;
}) {
  const {t} = useTranslation();
  const [sheet, setSheet] = useState<'menu' | 'report' | 'block'>();
  const hide = () => setSheet(undefined);
  const button = {
    label: t('support.menu'),
    onPress() {
      Keyboard.dismiss();
      setSheet('menu');
    },
  };

  return (
    <>
      {inPage ? (
        <Button variant="text" icon={Flag} {...button} />
      ) : (
        <IconButton icon={EllipsisVertical} color="onBar" {...button} />
      )}
      <Sheet
        visible={sheet === 'menu'}
        title={thread.patientName}
        onClose={hide}>
        <Button
          variant="outline"
          icon={Flag}
          label={t('support.report.action')}
          onPress={() => setSheet('report')}
        />
        {!isBlocked(thread) && (
          <Button
            variant="outline"
            icon={Ban}
            label={t('support.block.action')}
            onPress={() => setSheet('block')}
          />
        )}
      </Sheet>
      <ReportPatientSheet
        thread={thread}
        visible={sheet === 'report'}
        onClose={hide}
      />
      {sheet === 'block' && (
        <BlockPatientSheet thread={thread} onClose={hide} />
      )}
    </>
  );
}
