import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Spread, Text } from '../kit';

type Props = { title: string; subtitle?: string; trailing?: ReactNode };

export function ScreenTitle({ title, subtitle, trailing }: Props) {
  return (
    <View>
      <Spread>
        <Text heading={1} variant="largeTitle">
          {title}
        </Text>
        {trailing}
      </Spread>
      {subtitle !== undefined && (
        <Text variant="detail" color="detail">
          {subtitle}
        </Text>
      )}
    </View>
  );
}
