import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import type {EmergencyDetails} from '../../../domain/safety/sharing';
import type {Item} from '../../../domain/sealing/changes';
import {Banner} from '../../components/Banner';
import {DialRow} from '../crisis/DialRow';
import {Place} from './Place';
import {SharedWhen} from './SharedWhen';

export function SealedForOldKey({name}: {name: string}) {
  const {t} = useTranslation();

  return (
    <Banner
      tone="warning"
      icon={Lock}
      text={t('sharing.help.unreadable', {name})}
    />
  );
}

interface ReceivedDetailsProps {
  item: Item<EmergencyDetails>;
  /** The patient's. */
  name: string;
}

/** A patient's place and contact, as their therapist sees them. */
export function ReceivedDetails({item, name}: ReceivedDetailsProps) {
  const {t} = useTranslation();
  const {content} = item;

  return content ? (
    <>
      <Place {...content} />
      <SharedWhen item={item} />
      {content.contact && (
        <DialRow {...content.contact} notes={[t('sharing.editor.contact')]} />
      )}
    </>
  ) : (
    <SealedForOldKey name={name} />
  );
}
