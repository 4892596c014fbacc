import {Linking, Share} from 'react-native';
import type {DeviceLinks} from '../services/device/links';

export const links: DeviceLinks = {
  watch(onLink) {
    Linking.getInitialURL().then(link => link && onLink(link));
    Linking.addEventListener('url', ({url}) => onLink(url));
  },
  async share(message) {
    await Share.share({message});
  },
};
