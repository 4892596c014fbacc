import {useTranslation} from 'react-i18next';
import type {Residence} from '../../../../domain/core/places';
import {lengthOf, tidyLine} from '../../../../domain/core/text';
import {readPhoneNumber} from '../../../../domain/core/phoneNumber';
import {NAME_MAX, isNobody, type Person} from '../../../../domain/safety/plan';
import {useHomeCountry} from '../../../hooks/useHomeCountry';

export interface PersonReading {
  /** What would be dialled. */
  number?: string;
  nameError?: string;
  numberError?: string;
  /** Ready to be saved. Null when both fields are blank, and undefined while either is wrong. */
  person?: Person | null;
}

/** Reads a name and a number as they were typed. One with no country code is from `place`, or else the account's country. */
export function usePersonReader({
  place,
  shortCodes,
}: {
  place?: Residence;
  shortCodes?: boolean;
}) {
  const {t} = useTranslation();
  const residence = useHomeCountry();
  const home = place ?? residence;
  const country = t(`labels.countries.${home}`);

  function problemWith(name: string) {
    const over = lengthOf(name) - NAME_MAX;
    if (over > 0) {
      return t('sealing.over', {count: over, max: NAME_MAX});
    }
    return name ? undefined : t('safetyPlan.person.nameMissing');
  }

  return (typed: Person): PersonReading => {
    if (isNobody(typed)) {
      return {person: null};
    }
    const name = tidyLine(typed.name);
    const nameError = problemWith(name);
    const phone = readPhoneNumber(typed.number, {home, shortCodes});
    if ('problem' in phone) {
      const words = {character: '', country, ...phone};
      return {
        nameError,
        numberError: t(`safetyPlan.numberProblems.${phone.problem}`, words),
      };
    }
    return {
      ...phone,
      nameError,
      person: nameError ? undefined : {name, ...phone},
    };
  };
}
