import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {hourDropped} from '../../../store/chosenHourSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import type {ScreenProps} from '../../../types/routes';
import {OperatorNote} from '../../account/OperatorNote';
import {SignInButtons} from '../../account/SignInButtons';
import {SlotSummary} from './SlotSummary';

export function SignInToBookScreen({navigation}: ScreenProps<'SignInToBook'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hour = useAppSelector(state => state.chosenHour);

  // Only Back fires this. Signing in replaces the whole stack.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(hourDropped())),
    [navigation, dispatch],
  );

  return (
    <Screen title={t('visitor.title')} footer={<SignInButtons />}>
      {hour && (
        <Card>
          <SlotSummary therapist={hour} slot={hour.slot} />
        </Card>
      )}
      <Text>{t('visitor.text')}</Text>
      <Banner text={t('visitor.notHeld')} />
      <OperatorNote />
    </Screen>
  );
}
