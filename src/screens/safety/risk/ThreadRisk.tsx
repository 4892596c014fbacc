import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Thread} from '../../../../domain/messages/thread';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {useRisk, useRiskMarks} from './useRisk';

/** Over a thread that has a mark. Only its button takes the mark off Home, since a glance between two sessions is no review. */
export function RiskBanner({thread}: {thread: Thread}) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const {review} = useRisk();
  const mark = useRiskMarks().find(({id}) => id === thread.id);

  return mark ? (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      text={t('risk.toReview', {when: format.dayAndTime(mark.at, now)})}
      action={{label: t('risk.reviewed'), onPress: () => review(mark)}}
    />
  ) : null;
}

/** Under a message that may speak of a risk, reviewed or not. */
export function RiskNote({onDetails}: {onDetails(): void}) {
  const {t} = useTranslation();

  return (
    <Column style={styles.note}>
      <Tag tone="danger" label={t('risk.mark')} />
      <Button
        variant="danger"
        icon={Siren}
        label={t('risk.details')}
        onPress={onDetails}
      />
    </Column>
  );
}

const styles = StyleSheet.create({note: {alignItems: 'flex-start'}});
