import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Notice} from '../../domain/notices/notice';
import {useServices} from '../context/ServicesContext';
import {describeNotice} from '../utils/describeNotice';
import {showInfo} from '../utils/toast';

/** Receives notices for as long as a role's tabs are mounted, and opens the screen that each is about. */
export function useNotices(): void {
  const {push} = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    const open = (notice: Notice) => {
      switch (notice.kind) {
        case 'lowAvailability':
          return navigation.navigate('Availability');
      }
    };
    return push.onMessage(({notice, event}) => {
      if (event === 'opened') {
        open(notice);
      } else if (event === 'withheld') {
        showInfo(describeNotice(notice).body);
      }
    });
  }, [push, navigation]);
}
