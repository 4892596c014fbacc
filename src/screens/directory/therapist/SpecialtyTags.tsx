import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Specialty} from '../../../../domain/directory/listing';
import {Row} from '../../../components/Layout';
import {Tag} from '../../../components/Tag';

export const SpecialtyTags = memo(function Tags({
  specialties,
}: {
  specialties: Specialty[];
}) {
  const {t} = useTranslation();

  return (
    <Row wrap>
      {specialties.map(specialty => (
        <Tag key={specialty} label={t(`labels.specialties.${specialty}`)} />
      ))}
    </Row>
  );
});
