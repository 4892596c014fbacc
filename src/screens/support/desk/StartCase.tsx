import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {useStartCaseMutation} from '../../../store/support/desk';

interface StartCaseProps {
  personId: string;
  bookingId?: string;
}

/** Opens a case about a session, or else one in which to write to the person, and goes to it. */
export function StartCase(subject: StartCaseProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [start, {isLoading, error}] = useStartCaseMutation();
  const [requestId, setRequestId] = useState<string>();
  const kind = subject.bookingId ? 'review' : 'outreach';

  async function confirm(id: string) {
    const {data} = await start({requestId: id, ...subject});
    if (data) {
      setRequestId(undefined);
      if (navigation.isFocused()) {
        navigation.navigate('DeskCase', data);
      }
    }
  }

  return (
    <>
      <Button
        variant="outline"
        label={t(`lookUp.${kind}.action`)}
        onPress={() => setRequestId(uuid())}
      />
      {requestId && (
        <ConfirmSheet
          visible
          title={t(`lookUp.${kind}.action`)}
          text={t(`lookUp.${kind}.text`)}
          failure={error}
          confirm={{
            label: t('lookUp.confirm'),
            busy: isLoading,
            onPress: () => confirm(requestId),
          }}
          onClose={() => setRequestId(undefined)}
        />
      )}
    </>
  );
}
