import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Person} from '../../../../domain/safety/plan';
import {TextField} from '../../../components/TextField';
import type {PersonReading} from './usePersonReader';

interface PersonFieldsProps {
  typed: Person;
  reading: PersonReading;
  /** Save has been tried, so a blank field is an error too. */
  tried: boolean;
  onChange(typed: Person): void;
}

/** An Argentine mobile written with neither its 15 nor its 9 looks like a landline. */
const MAY_LACK_NINE = /^\+54 [1-3]/;

export function PersonFields({
  typed,
  reading: {number, nameError, numberError},
  tried,
  onChange,
}: PersonFieldsProps) {
  const {t} = useTranslation();
  const [typing, setTyping] = useState(false);
  const judged = tried || (typed.number !== '' && !typing);
  const dialled =
    number &&
    t(
      `safetyPlan.person.${MAY_LACK_NINE.test(number) ? 'dialsLandline' : 'dials'}`,
      {number},
    );

  return (
    <>
      <TextField
        label={t('safetyPlan.person.name')}
        placeholder={t('safetyPlan.person.nameExample')}
        error={tried || typed.name.trim() ? nameError : undefined}
        autoComplete="off"
        value={typed.name}
        onChangeText={name => onChange({...typed, name})}
      />
      <TextField
        label={t('safetyPlan.person.number')}
        hint={dialled ?? t('safetyPlan.person.numberHint')}
        error={judged ? numberError : undefined}
        inputMode="tel"
        autoComplete="off"
        value={typed.number}
        onChangeText={text => {
          setTyping(true);
          onChange({...typed, number: text});
        }}
        onBlur={() => setTyping(false)}
      />
    </>
  );
}
