import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Text} from '../../../components/Text';

interface SkyWordsProps {
  title: string;
  text?: string;
  /** Seconds that run down. A screen reader is spared them. */
  count?: number;
}

/** An exercise's instruction. A screen reader says each new one, wherever its focus is. */
export function SkyWords({title, text, count}: SkyWordsProps) {
  const spoken = text ? `${title}. ${text}` : title;
  const said = useRef(spoken);

  useEffect(() => {
    if (said.current !== spoken) {
      said.current = spoken;
      AccessibilityInfo.announceForAccessibility(spoken);
    }
  }, [spoken]);

  return (
    <>
      <Text variant="title" role="heading" aria-level={2} centered>
        {title}
      </Text>
      {text ? (
        <Text tone="info" centered>
          {text}
        </Text>
      ) : (
        <Text aria-hidden variant="title" tone="info" centered>
          {count}
        </Text>
      )}
    </>
  );
}
