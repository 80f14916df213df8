import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from './class-names';
import { Highlight } from './highlight';
import { Text } from './text';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
  className?: string;
}

/** A titled group of cards or controls. */
export function Section({ title, footer, children, className }: SectionProps): ReactElement {
  return (
    <View className={mergeClasses('gap-2', className)}>
      {title !== undefined && (
        <Text role="heading" variant="overline" tone="muted" className="px-1">
          {title}
        </Text>
      )}
      {children}
      {footer !== undefined && (
        <Text variant="footnote" tone="muted" className="px-1">
          {footer}
        </Text>
      )}
      <Highlight title={title} className="-inset-x-2 -bottom-2 top-5 bg-transparent" />
    </View>
  );
}
