import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {MessageSheet} from '../../../components/MessageSheet';
import {useUser} from '../../../hooks/useUser';
import {serverNow} from '../../../services/core/clock';
import {hourDropped} from '../../../store/chosenHourSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {showInfo} from '../../../utils/toast';

/** Takes a patient to the hour that they chose as a visitor, and tells anyone else that it was not booked. */
export function ChosenHourOpener() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isPatient = useUser().role === 'patient';
  const hour = useAppSelector(state => state.chosenHour);

  useEffect(() => {
    if (hour && isPatient) {
      const {therapistId, startAt} = hour.slot;
      dispatch(hourDropped());
      // Beneath Checkout, for choosing again if the hour has gone.
      navigation.navigate('TherapistProfile', {therapistId});
      if (startAt > serverNow()) {
        navigation.navigate('Checkout', hour.slot);
      } else {
        showInfo(t('visitor.passed'));
      }
    }
  }, [navigation, dispatch, t, hour, isPatient]);

  return hour && !isPatient ? (
    <MessageSheet
      title={t('visitor.notPatient.title')}
      text={t('visitor.notPatient.text', {name: hour.name})}
      onClose={() => dispatch(hourDropped())}
    />
  ) : null;
}
