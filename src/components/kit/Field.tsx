import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { radii, sizes, spacing } from '~/theme/tokens';
import { maxFontScale, typeRamp } from '~/theme/typography';
import { themedStyles } from '~/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

type Props = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  /** Says how valid text was understood. */
  confirmation?: string;
};

export function Field({ label, error, confirmation, ...input }: Props) {
  const styles = useStyles();
  const note = error ?? confirmation;
  const tone = error ? 'error' : 'good';
  useAnnouncement(note);

  return (
    <View style={styles.field}>
      <Text
        aria-hidden
        variant="captionStrong"
        color="detail"
        style={styles.label}
      >
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        maxFontSizeMultiplier={maxFontScale('body')}
        style={[styles.input, error !== undefined && styles.invalid]}
        {...input}
      />
      {note !== undefined && (
        <View role={error ? 'alert' : 'status'} style={styles.note}>
          <Icon
            name={error ? 'alert-circle' : 'checkmark-circle'}
            color={tone}
          />
          <Text variant="caption" color={tone}>
            {note}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: spacing.xs, marginTop: spacing.xxs },
  label: { textTransform: 'uppercase', letterSpacing: 0.4 },
  input: {
    ...typeRamp.body,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    color: palette.text,
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderWidth: sizes.hairline,
    borderRadius: radii.control,
  },
  invalid: { borderColor: palette.error },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
