import type {Residence} from '../../domain/core/places';
import {useOptionalUser} from '../store/store';
import {device} from '../utils/device';

export const useHomeCountry = (): Residence =>
  useOptionalUser()?.country ?? device.country;
