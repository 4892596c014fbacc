import type {Residence} from '../../domain/core/places';
import {useOptionalUser} from './useUser';
import {deviceLocale} from '../i18n/deviceLocale';

export const useHomeCountry = (): Residence =>
  useOptionalUser()?.country ?? deviceLocale.country;
