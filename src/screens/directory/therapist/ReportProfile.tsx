import Flag from 'lucide-react-native/icons/flag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Listing} from '../../../../domain/directory/listing';
import {Button} from '../../../components/Button';
import {ReportSheet} from './ReportSheet';

export function ReportProfile({listing}: {listing: Listing}) {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Button
        variant="text"
        icon={Flag}
        label={t('reports.action')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReportSheet therapist={listing} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
