import {useTranslation} from 'react-i18next';
import {Column} from '../../components/Layout';
import {Text} from '../../components/Text';
import {useOperatorLinks} from '../account/useOperatorLinks';
import {SettingRow} from './SettingRow';
import {SettingsCard} from './SettingsCard';

export function AboutSettings() {
  const {t} = useTranslation();
  const {runBy, links} = useOperatorLinks();

  return (
    <Column>
      <SettingsCard title={t('operator.about')}>
        {links.map(link => (
          <SettingRow key={link.title} {...link} />
        ))}
      </SettingsCard>
      <Text variant="small" color="muted" centered>
        {runBy}
      </Text>
    </Column>
  );
}
