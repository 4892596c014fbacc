import type {LucideIcon, LucideProps} from 'lucide-react-native';
import {memo} from 'react';

/** Draws a Lucide icon. Left to itself, one builds all its shapes again whenever its parent renders. */
export const Icon = memo(function Drawn({
  of: Shapes,
  ...look
}: LucideProps & {of: LucideIcon}) {
  return <Shapes {...look} />;
});
