import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Commitment} from '../../domain/plans/commitments';
import {useFormat} from '../hooks/useFormat';
import {Banner} from './Banner';

/** Says what a patient already has at a proposed time, and leads to where that can be changed. */
export function ClashBanner({clash}: {clash: Commitment}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {kind, id, start} = clash;
  const open = {
    session: StackActions.push('SessionDetail', {bookingId: id}),
    planHour: StackActions.push('CarePlan', {planId: id}),
    hold: undefined,
  }[kind];

  return (
    <Banner
      tone="warning"
      text={t(`limits.clash.${kind}`, format.moment(start, 'short'))}
      action={
        open && {
          label: t('limits.clash.open'),
          onPress: () => navigation.dispatch(open),
        }
      }
    />
  );
}
