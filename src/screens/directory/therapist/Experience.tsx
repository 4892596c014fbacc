import {useTranslation} from 'react-i18next';
import type {Listing} from '../../../../domain/directory/listing';
import {Text} from '../../../components/Text';
import {serverNow} from '../../../services/core/clock';

/** `Psicóloga · 9 años de experiencia` */
export function Experience({
  gender,
  practisingSince,
}: Pick<Listing, 'gender' | 'practisingSince'>) {
  const {t} = useTranslation();
  const profession = t(`background.profession.${gender ?? 'nonBinary'}`);
  const count = practisingSince
    ? new Date(serverNow()).getUTCFullYear() - practisingSince
    : 0;

  return (
    <Text variant="small" color="muted">
      {count > 0
        ? `${profession} · ${t('background.experience', {count})}`
        : profession}
    </Text>
  );
}
