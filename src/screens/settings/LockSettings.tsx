import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Toggle} from '../../components/Toggle';
import {
  LOCK_MINUTES,
  USUAL_LOCK_MINUTES,
  type PhoneChoices,
} from '../../services/account/phoneChoices';
import {usePhoneChoices} from '../../hooks/usePreferences';
import {useOwnerCheck} from '../account/useOwnerCheck';
import {ChoiceRow, SettingLabel} from './SettingRow';
import {SettingsCard} from './SettingsCard';

export function LockSettings() {
  const {t} = useTranslation();
  const {lockMinutes, choose} = usePhoneChoices();
  const owner = useOwnerCheck();
  const [needsCode, setNeedsCode] = useState(false);
  const problem = needsCode ? t('lock.needsCode') : owner.problem;

  /** Every change asks first: nobody turns on a lock that they cannot open, or loosens someone else's. */
  async function change(minutes: PhoneChoices['lockMinutes']) {
    const answer = await owner.ask();
    setNeedsCode(answer === 'noCode' && minutes !== null);
    if (answer === 'confirmed' || (answer === 'noCode' && minutes === null)) {
      choose({lockMinutes: minutes, lockDeclined: minutes === null});
    }
  }

  return (
    <>
      <SettingsCard title={t('settings.security')}>
        <Toggle
          label={t('lock.title')}
          on={lockMinutes !== null}
          disabled={owner.asking}
          onChange={on => change(on ? USUAL_LOCK_MINUTES : null)}>
          <SettingLabel
            icon={LockKeyhole}
            title={t('lock.title')}
            detail={t('lock.hint')}
          />
        </Toggle>
        {lockMinutes !== null && (
          <ChoiceRow
            icon={Timer}
            title={t('lock.when')}
            options={LOCK_MINUTES.map(count => ({
              value: count,
              label: t('lock.after', {count}),
            }))}
            value={lockMinutes}
            onChange={change}
          />
        )}
      </SettingsCard>
      {problem && <Banner tone="warning" text={problem} />}
    </>
  );
}
