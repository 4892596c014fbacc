import {useTranslation} from 'react-i18next';
import {readPhoneNumber} from '../../../../domain/safety/phoneNumber';
import {NAME_MAX, isNobody, type Person} from '../../../../domain/safety/plan';
import {lengthOf} from '../../../../domain/sealing/lists';
import {useHomeCountry} from '../../../hooks/useHomeCountry';

export interface PersonReading {
  /** What would be dialled. */
  number?: string;
  nameError?: string;
  numberError?: string;
  /** Ready to be saved. Null when both fields are blank, and undefined while either is wrong. */
  person?: Person | null;
}

/** Reads a name and a number as they were typed. */
export function usePersonReader(options: {shortCodes?: boolean} = {}) {
  const {t} = useTranslation();
  const home = useHomeCountry();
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
    const name = typed.name.trim();
    const nameError = problemWith(name);
    const phone = readPhoneNumber(typed.number, {home, ...options});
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
