import {zodResolver} from '@hookform/resolvers/zod';
import UserPen from 'lucide-react-native/icons/user-pen';
import {useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {changeNameCall} from '../../../domain/account/user';
import {Banner} from '../../components/Banner';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {TextField} from '../../components/TextField';
import {useChangeNameMutation} from '../../store/account';
import {useUser} from '../../hooks/useUser';
import {useOnline} from '../../hooks/useOnline';
import {showSuccess} from '../../utils/toast';
import {useLateFailure} from '../../hooks/useLateFailure';
import {SettingRow} from './SettingRow';

/** The form belongs to the row, so that what was typed outlasts a closing of the sheet. */
export function NameRow() {
  const {t} = useTranslation();
  const {displayName} = useUser();
  const online = useOnline();
  const run = useLateFailure();
  const [open, setOpen] = useState(false);
  const [changeName, {isLoading, error}] = useChangeNameMutation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(changeNameCall.input),
    values: {displayName},
  });

  const save = handleSubmit(async name => {
    if (!(await run(() => changeName(name))).error) {
      showSuccess(t('settings.name.saved'));
      setOpen(false);
    }
  });

  return (
    <>
      <SettingRow
        icon={UserPen}
        title={t('settings.name.title')}
        detail={displayName}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        visible={open}
        title={t('settings.name.change')}
        failure={online ? error : undefined}
        confirm={{
          label: t('common.save'),
          busy: isLoading,
          disabled: !online,
          onPress: save,
        }}
        onClose={() => setOpen(false)}>
        <Controller
          control={control}
          name="displayName"
          render={({field, fieldState}) => (
            <TextField
              label={t('account.name')}
              hint={t('settings.name.hint')}
              autoComplete="name"
              autoCapitalize="words"
              readOnly={isLoading}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        {!online && <Banner tone="neutral" text={t('settings.name.offline')} />}
      </ConfirmSheet>
    </>
  );
}
