import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileCheck from 'lucide-react-native/icons/file-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import {isStaff} from '../../../domain/core/role';
import {AccountSummary} from '../../components/AccountSummary';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {useSignOut} from '../../components/useSignOut';
import {THEMES} from '../../services/account/phoneChoices';
import {useUser} from '../../hooks/useUser';
import {useOnline} from '../../hooks/useOnline';
import type {ScreenProps} from '../../types/routes';
import {useCountryOptions} from '../../hooks/useCountryOptions';
import {useLanguage} from '../../hooks/useLanguage';
import {usePhoneChoices, useSavePreferences} from '../../hooks/usePreferences';
import {useCrisisCountry} from '../../hooks/useCrisisCountry';
import {IntakeOfferRow} from '../record/intake/therapist/IntakeOfferRow';
import {NoticeSettings} from '../notices/NoticeSettings';
import {AboutSettings} from './AboutSettings';
import {LockSettings} from './LockSettings';
import {NameRow} from './NameRow';
import {ChoiceRow, SettingRow} from './SettingRow';
import {SettingsCard} from './SettingsCard';
import {useZoneChoice} from './useZoneChoice';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const user = useUser();
  const online = useOnline();
  const language = useLanguage();
  const zone = useZoneChoice();
  const countries = useCountryOptions();
  const crisisCountry = useCrisisCountry();
  const save = useSavePreferences();
  const phone = usePhoneChoices();
  const signOut = useSignOut();

  return (
    <Screen title={t('settings.title')}>
      <Card>
        <AccountSummary user={user} />
      </Card>
      <SettingsCard title={t('settings.preferences')}>
        {user.role === 'patient' && <NameRow />}
        <ChoiceRow
          icon={Languages}
          title={t('account.language')}
          {...language}
        />
        <ChoiceRow
          icon={MapPin}
          title={t('account.country')}
          options={countries.anywhere}
          value={user.country}
          onChange={country => {
            crisisCountry.forget();
            save({country});
          }}
        />
        <ChoiceRow icon={Clock} title={t('settings.zone')} {...zone} />
        <ChoiceRow
          icon={SunMoon}
          title={t('settings.theme')}
          options={THEMES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={phone.theme}
          onChange={theme => phone.choose({theme})}
        />
      </SettingsCard>
      {!online && <Banner text={t('settings.offline')} />}
      {user.role === 'therapist' && <IntakeOfferRow />}
      <NoticeSettings />
      <LockSettings />
      <SettingsCard title={t('settings.privacy')}>
        <SettingRow
          icon={Eye}
          title={t('whoSeesWhat.title')}
          onPress={() => navigation.navigate('WhoSeesWhat')}
        />
        {user.role === 'patient' && (
          <SettingRow
            icon={FileCheck}
            title={t('settings.consents.title')}
            onPress={() => navigation.navigate('Consents')}
          />
        )}
        {user.role === 'patient' && (
          <SettingRow
            icon={CreditCard}
            title={t('savedCard.manage')}
            onPress={() => navigation.navigate('Payments')}
          />
        )}
        {!isStaff(user.role) && (
          <SettingRow
            icon={KeyRound}
            title={t('sealing.title')}
            onPress={() => navigation.navigate('RecoveryCode')}
          />
        )}
        {!isStaff(user.role) && (
          <SettingRow
            icon={Download}
            title={t('privacy.export.title')}
            onPress={() => navigation.navigate('ExportData')}
          />
        )}
        {!isStaff(user.role) && (
          <SettingRow
            icon={UserX}
            title={t('privacy.delete.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </SettingsCard>
      <AboutSettings />
      <Button
        variant="outline"
        icon={LogOut}
        label={t('account.signOut')}
        onPress={signOut.start}
      />
      {signOut.sheet}
    </Screen>
  );
}
