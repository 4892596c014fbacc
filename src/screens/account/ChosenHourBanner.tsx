import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useFormat} from '../../hooks/useFormat';
import {hourDropped} from '../../store/chosenHourSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

export function ChosenHourBanner() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const hour = useAppSelector(state => state.chosenHour);

  return (
    hour && (
      <Banner
        icon={CalendarClock}
        text={t('visitor.waiting', {
          ...format.moment(hour.slot.startAt),
          name: hour.name,
        })}
        action={{
          label: t('visitor.discard'),
          onPress: () => dispatch(hourDropped()),
        }}
      />
    )
  );
}
