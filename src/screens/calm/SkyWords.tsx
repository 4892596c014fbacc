import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Text} from '../../components/Text';

interface SkyWordsProps {
  title: string;
  text: string;
  /** What a screen reader says when the words change, if not all of them. */
  spoken?: string;
}

/** An exercise's instruction. A screen reader says each new one, wherever its focus is. */
export function SkyWords({
  title,
  text,
  spoken = `${title}. ${text}`,
}: SkyWordsProps) {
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
      <Text tone="info" centered>
        {text}
      </Text>
    </>
  );
}
