import {useTranslation} from 'react-i18next';
import {lengthOf} from '../../domain/core/text';

const NEAR = 0.9;

/** A field's counter as its text nears a limit, and its error past it. Nothing is ever cut. */
export function useLengthLimit(text: string, max: number) {
  const {t} = useTranslation();
  const length = lengthOf(text);

  return {
    counter:
      length >= max * NEAR ? t('sealing.counter', {length, max}) : undefined,
    error:
      length > max ? t('sealing.over', {count: length - max, max}) : undefined,
  };
}
