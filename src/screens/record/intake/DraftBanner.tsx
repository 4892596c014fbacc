import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {DiscardSheet} from '../../sealing/items/DiscardSheet';

interface DraftBannerProps {
  text: string;
  onDiscard(): void;
}

/** Says that a draft differs from what stands, and offers to go back to that. */
export function DraftBanner({text, onDiscard}: DraftBannerProps) {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Banner
        text={text}
        action={{label: t('sealing.discard'), onPress: () => setAsking(true)}}
      />
      <DiscardSheet
        visible={asking}
        onDiscard={onDiscard}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
