import {useNavigation} from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import {memo} from 'react';
import {ListRow} from '../../components/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {HourTag} from './HourTag';
import type {ReservedHour} from '../../hooks/useOpenPlans';

/** A plan's unpaid hour, among a day's sessions. */
export const ReservedRow = memo(function Reserved({
  hour,
  now,
}: {
  hour: ReservedHour;
  now: number;
}) {
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <ListRow
      icon={Repeat}
      title={format.time(hour.startAt)}
      subtitle={hour.patientName}
      trailing={<HourTag plan={hour.keptBy} at={hour.startAt} now={now} />}
      onPress={() => navigation.navigate('CarePlan', {planId: hour.keptBy.id})}
    />
  );
});
