import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from './class-names';

export function Divider(): ReactElement {
  return <View className="ml-4 h-px bg-border" />;
}

interface CardProps {
  children: ReactNode;
  /** Draws an inset divider between direct children. */
  hasDividers?: boolean;
  className?: string;
}

export function Card({ children, hasDividers = true, className }: CardProps): ReactElement {
  return (
    <View className={mergeClasses('overflow-hidden rounded-card bg-card', className)}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {hasDividers && index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
