import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { Icon } from './Icon';

interface CardProps {
  /** Adds the gradient header band. */
  header?: { title: string; icon: LucideIcon };
  /** Layout classes only, such as `flex-1`. */
  className?: string;
  /** The rows of the card. A divider separates each direct child from the next. */
  children: ReactNode;
}

export function Card({ header, className = '', children }: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className={`overflow-hidden rounded-card border border-border bg-surface ${className}`}>
      {header && (
        <BrandGradient>
          <View className="min-h-8 flex-row items-center gap-2 px-4 py-1.5">
            <Icon icon={header.icon} color="onHero" size={14} />
            <AppText role="heading" variant="label" color="onHero" className="shrink">
              {header.title}
            </AppText>
          </View>
        </BrandGradient>
      )}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
