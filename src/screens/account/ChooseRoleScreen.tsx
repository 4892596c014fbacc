import {zodResolver} from '@hookform/resolvers/zod';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {chooseRoleCall} from '../../../domain/account/user';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Choice} from '../../components/Choice';
import {Field} from '../../components/Field';
import {Column} from '../../components/Layout';
import {PageTitle} from '../../components/PageTitle';
import {Screen} from '../../components/Screen';
import {SelectField} from '../../components/SelectField';
import {TextField} from '../../components/TextField';
import {useSignOut} from '../../components/useSignOut';
import {useChooseRoleMutation} from '../../store/account';
import {useAppSelector} from '../../store/hooks';
import {describeFailure} from '../../utils/toast';
import {useCountryOptions} from '../../hooks/useCountryOptions';
import {useFormat} from '../../hooks/useFormat';
import {useCrisisCountry} from '../../hooks/useCrisisCountry';
import {InvitationPrompt} from '../../components/InvitationPrompt';
import {ChosenHourBanner} from './ChosenHourBanner';
import {CountryLimits} from './CountryLimits';

const ROLES = [
  {value: 'patient', icon: HeartHandshake},
  {value: 'therapist', icon: BriefcaseMedical},
] as const;

/** The form checks only what it shows. Were the rest wrong, the server's refusal would say so. */
const formSchema = chooseRoleCall.input.omit({language: true, timezone: true});

export function ChooseRoleScreen() {
  const {t} = useTranslation();
  const {language, timeZone} = useFormat();
  const countries = useCountryOptions();
  const crisisCountry = useCrisisCountry();
  const [chooseRole, {isLoading, error}] = useChooseRoleMutation();
  const signOut = useSignOut();
  const displayName = useAppSelector(({account}) =>
    account.status === 'needsRole' ? account.suggestedName : '',
  );
  const isInvited = useAppSelector(({invitation}) => !!invitation.link);
  const hasHour = useAppSelector(({chosenHour}) => !!chosenHour);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      role: 'patient' as const,
      displayName,
      country: crisisCountry.country,
      adult: false,
    },
  });
  const role = useController({control, name: 'role'});
  const name = useController({control, name: 'displayName'});
  const country = useController({control, name: 'country'});
  const adult = useController({control, name: 'adult'});

  return (
    <Screen
      footer={
        <>
          {error && <Banner tone="danger" text={describeFailure(error)} />}
          {country.fieldState.error && (
            <Field error={country.fieldState.error.message} />
          )}
          <Field error={adult.fieldState.error?.message}>
            <Choice
              role="checkbox"
              label={t('account.adult')}
              selected={adult.field.value}
              onPress={() => adult.field.onChange(!adult.field.value)}
            />
          </Field>
          <Button
            label={t(`account.roles.${role.field.value}.confirm`)}
            busy={isLoading}
            onPress={handleSubmit(choice =>
              chooseRole({...choice, language, timezone: timeZone}),
            )}
          />
        </>
      }>
      <PageTitle>{t('account.joinTitle')}</PageTitle>
      <Field label={t('account.role')} hint={t('account.roleHint')}>
        <Column role="radiogroup" aria-label={t('account.role')}>
          {ROLES.map(({value, icon}) => (
            <Choice
              key={value}
              role="radio"
              icon={icon}
              label={t(`account.roles.${value}.title`)}
              description={t(`account.roles.${value}.text`)}
              selected={role.field.value === value}
              onPress={() => role.field.onChange(value)}
            />
          ))}
        </Column>
      </Field>
      {(isInvited || (role.field.value === 'patient' && !hasHour)) && (
        <InvitationPrompt />
      )}
      <ChosenHourBanner />
      <TextField
        label={t('account.name')}
        autoComplete="name"
        autoCapitalize="words"
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
      />
      <SelectField
        label={t('account.country')}
        hint={t('account.countryHint')}
        options={countries.anywhere}
        value={country.field.value}
        onChange={next => {
          crisisCountry.forget();
          country.field.onChange(next);
        }}
      />
      <CountryLimits role={role.field.value} country={country.field.value} />
      <Button
        variant="text"
        label={t('account.otherAccount')}
        onPress={signOut.start}
      />
      {signOut.sheet}
    </Screen>
  );
}
