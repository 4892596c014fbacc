import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {ScrollArea} from '../../../components/ScrollArea';

interface PanelPageProps {
  /** The way back to the list that it opened from. */
  back?: Pick<ButtonProps, 'label' | 'onPress'>;
  children: ReactNode;
}

export function PanelPage({back, children}: PanelPageProps) {
  return (
    <ScrollArea contentContainerStyle={pageStyles.content}>
      {back && (
        <Button
          {...back}
          variant="text"
          icon={ChevronLeft}
          style={pageStyles.back}
        />
      )}
      {children}
    </ScrollArea>
  );
}

export const pageStyles = StyleSheet.create({
  content: {gap: 12, padding: 16},
  back: {alignSelf: 'flex-start', marginVertical: -10, paddingHorizontal: 0},
});
