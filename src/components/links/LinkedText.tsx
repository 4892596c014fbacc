import {useMemo, useState} from 'react';
import {Keyboard, Text as Span, StyleSheet} from 'react-native';
import {linksIn, splitLinks, type WebLink} from '../../../domain/core/webLinks';
import {Column} from '../Layout';
import {Text, type TextProps} from '../Text';
import {LinkRow} from './LinkRow';
import {LinkSheet} from './LinkSheet';

const MOST_ROWS = 5;

/** What a person wrote, with its web links. Under it a row names each link's host, and is large enough for a thumb. */
export function LinkedText({
  children,
  ...look
}: Omit<TextProps, 'children'> & {children: string}) {
  const parts = useMemo(() => splitLinks(children), [children]);
  const [asked, setAsked] = useState<WebLink>();

  function ask(link: WebLink) {
    Keyboard.dismiss();
    setAsked(link);
  }

  return (
    <Column gap={6}>
      <Text {...look}>
        {parts.map(({text, link}, index) =>
          link ? (
            <Span
              key={index}
              role="link"
              style={styles.link}
              onPress={() => ask(link)}>
              {text}
            </Span>
          ) : (
            text
          ),
        )}
      </Text>
      {linksIn(parts)
        .slice(0, MOST_ROWS)
        .map(link => (
          <LinkRow key={link.url} link={link} onPress={() => ask(link)} />
        ))}
      {asked && <LinkSheet link={asked} onClose={() => setAsked(undefined)} />}
    </Column>
  );
}

const styles = StyleSheet.create({link: {textDecorationLine: 'underline'}});
