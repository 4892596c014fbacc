import {zodResolver} from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect, useState} from 'react';
import {Controller, useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import type {User} from '../../../../domain/account/user';
import {ACCOUNT_FORMATS} from '../../../../domain/payments/earnings/accountNumber';
import {
  ACCOUNT_KINDS,
  bankAccountSchema,
  type BankAccount,
} from '../../../../domain/payments/earnings/bankAccount';
import {countrySchema} from '../../../../domain/core/places';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Choice} from '../../../components/Choice';
import type {FieldProps} from '../../../components/Field';
import {IconLine} from '../../../components/IconLine';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {SelectField} from '../../../components/SelectField';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {
  usePayoutDetailsQuery,
  useSavePayoutDetailsMutation,
} from '../../../store/payments';
import {useUser} from '../../../hooks/useUser';
import {describeFailure, showSuccess} from '../../../utils/toast';
import {TherapistCountryField} from '../../../components/TherapistCountryField';
import {useCurrentFailure} from '../../../hooks/useCurrentFailure';
import {useLateFailure} from '../../../hooks/useLateFailure';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {AccountReview} from './AccountReview';

const blankAccount = ({country, displayName}: User): BankAccount => ({
  country: countrySchema.catch('ES').parse(country),
  holder: displayName,
  taxId: '',
  otherId: false,
  bank: '',
  branch: '',
  kind: country === 'ES' ? 'checking' : 'savings',
  number: '',
});

export function PayoutAccountScreen() {
  const {t} = useTranslation();
  const details = usePayoutDetailsQuery({});
  const [save, {isLoading, error}] = useSavePayoutDetailsMutation();
  const blank = blankAccount(useUser());
  const {control, handleSubmit, reset, formState} = useForm({
    resolver: zodResolver(bankAccountSchema),
    values: {...blank, ...details.data?.account},
    resetOptions: {keepDirtyValues: true},
  });
  const country = useController({
    control,
    name: 'country',
    rules: {deps: ['number', 'branch', 'taxId']},
  }).field;
  const kind = useController({control, name: 'kind'}).field;
  const otherId = useController({
    control,
    name: 'otherId',
    rules: {deps: 'taxId'},
  }).field;
  const {standard, branch} = ACCOUNT_FORMATS[country.value] ?? {};
  const [reviewed, setReviewed] = useState<BankAccount>();
  const run = useLateFailure();
  const typed = useWatch({control});
  const failure = useCurrentFailure(error, typed);
  const guard = useLeaveGuard(formState.isDirty, typed, {
    restore: edits =>
      reset(edits, {keepDefaultValues: true, keepDirtyValues: false}),
  });

  const isInvalid = details.data?.problem === 'invalid';
  useEffect(() => {
    if (isInvalid) {
      // Marks what is wrong with the stored account, until it is put right.
      handleSubmit(() => {})();
    }
  }, [isInvalid, handleSubmit]);

  async function submit(account: BankAccount) {
    setReviewed(undefined);
    if (!(await run(() => save(account))).error) {
      showSuccess(t('earnings.account.saved'));
      guard.leave();
    }
  }

  const textField = (
    name: 'holder' | 'taxId' | 'bank' | 'branch' | 'number',
    props: FieldProps & Pick<TextInputProps, 'autoCapitalize' | 'inputMode'>,
  ) => (
    <Controller
      control={control}
      name={name}
      render={({field, fieldState}) => (
        <TextField
          {...props}
          label={props.label ?? t(`earnings.account.${name}`)}
          autoCorrect={false}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          error={
            fieldState.error &&
            (field.value?.trim()
              ? fieldState.error.message
              : t(`earnings.account.blank.${name}`))
          }
        />
      )}
    />
  );

  return (
    <Screen
      title={t('earnings.account.title')}
      footer={
        details.data && (
          <>
            {failure && (
              <Banner tone="danger" text={describeFailure(failure)} />
            )}
            {Object.keys(formState.errors).length > 0 && (
              <Text variant="small" tone="danger" centered>
                {t('earnings.account.check')}
              </Text>
            )}
            <Button
              label={t('common.save')}
              busy={isLoading}
              onPress={handleSubmit(account => setReviewed(account))}
            />
          </>
        )
      }>
      <Loaded query={details}>
        {() => (
          <>
            <TherapistCountryField
              kind="bankCountry"
              label={t('earnings.account.country')}
              value={country.value}
              onChange={country.onChange}
            />
            {textField('bank', {
              hint:
                standard || branch ? undefined : t('earnings.account.bankHint'),
              autoCapitalize: 'words',
            })}
            {branch &&
              textField('branch', {
                label: t(`earnings.account.${branch}`),
                inputMode: 'numeric',
              })}
            <SelectField
              label={t('earnings.account.kind')}
              options={ACCOUNT_KINDS.map(value => ({
                value,
                label: t(`earnings.account.kinds.${value}`),
              }))}
              value={kind.value}
              onChange={kind.onChange}
            />
            {textField('number', {
              label: standard,
              autoCapitalize: 'characters',
            })}
            {textField('holder', {autoCapitalize: 'words'})}
            {textField('taxId', {autoCapitalize: 'characters'})}
            <Choice
              role="checkbox"
              label={t('earnings.account.otherId')}
              selected={!!otherId.value}
              onPress={() => otherId.onChange(!otherId.value)}
            />
            <IconLine icon={Lock} variant="small" color="muted">
              {t('earnings.account.privacy')}
            </IconLine>
          </>
        )}
      </Loaded>
      {reviewed && (
        <AccountReview
          account={reviewed}
          onConfirm={() => submit(reviewed)}
          onClose={() => setReviewed(undefined)}
        />
      )}
      {guard.sheet}
    </Screen>
  );
}
