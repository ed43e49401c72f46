import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '~/theme/colors';
import type { IconName } from '~/theme/icons';
import { radii, spacing } from '~/theme/tokens';
import { themedStyles } from '~/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

/** With less room than this for the words, the accessory drops below them. */
const MIN_WORDS_WIDTH = 104;

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  iconColor?: ColorName;
  value?: string;
  accessory?: ReactNode;
  onPress?(): void;
  /** Colours a row that acts in place, which has no chevron. */
  action?: 'tint' | 'error';
  /** Makes the whole row a switch. */
  checked?: boolean;
};

export function Row({
  title,
  detail,
  icon,
  action,
  iconColor = action ?? 'tint',
  value,
  accessory,
  onPress,
  checked,
}: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isSwitch = checked !== undefined;

  const content = (
    <>
      {icon && (
        <View style={styles.tile}>
          <Icon name={icon} color={iconColor} />
        </View>
      )}
      <View style={styles.body}>
        <View
          style={[styles.words, { flexBasis: MIN_WORDS_WIDTH * fontScale }]}
        >
          <Text variant={action ? 'bodyStrong' : 'body'} color={action}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="detail">
              {detail}
            </Text>
          )}
        </View>
        {value !== undefined && <Text variant="bodyStrong">{value}</Text>}
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </>
  );

  return onPress ? (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {isSwitch && <Toggle on={checked} />}
      {!isSwitch && !action && <Icon name="chevron-forward" color="detail" />}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    paddingVertical: 10,
  },
  tile: {
    width: 32,
    height: 32,
    marginEnd: spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.muted,
    borderRadius: radii.small,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  accessory: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
