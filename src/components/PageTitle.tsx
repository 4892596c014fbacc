import type {ReactNode} from 'react';
import {Text} from './Text';

/** The large heading that opens a screen's content. */
export const PageTitle = ({children}: {children: ReactNode}) => (
  <Text variant="title" role="heading" aria-level={2}>
    {children}
  </Text>
);
