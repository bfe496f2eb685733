import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';

interface HeroCardProps {
  label: string;
  /** Content in the onHero colours. */
  children: ReactNode;
}

export function HeroCard({ label, children }: HeroCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="rounded-card" style={{ boxShadow: `0 8px 16px ${colors.heroShadow}` }}>
      <View className="overflow-hidden rounded-card">
        <BrandGradient>
          <View className="gap-2 px-5 py-4">
            <AppText role="heading" variant="label" color="onHeroSecondary">
              {label}
            </AppText>
            {children}
          </View>
        </BrandGradient>
      </View>
    </View>
  );
}
