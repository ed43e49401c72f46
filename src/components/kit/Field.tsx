import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useKeyboardShown } from '~/hooks/useKeyboardShown';
import { radii, sizes, spacing } from '~/theme/tokens';
import { maxFontScale, typeRamp } from '~/theme/typography';
import { themedStyles, usePalette } from '~/theme/useTheme';

import { Icon } from './Icon';
import { ScrollTarget } from './ScrollTarget';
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
  const { primary } = usePalette();
  const keyboardShown = useKeyboardShown();
  const [focused, setFocused] = useState(false);
  const note = error ?? confirmation;
  const tone = error ? 'error' : 'good';
  useAnnouncement(note);

  return (
    <ScrollTarget
      animated
      active={focused && keyboardShown}
      style={styles.field}
    >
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
        selectionColor={primary}
        style={[
          styles.input,
          focused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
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
    </ScrollTarget>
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
  focused: {
    borderColor: palette.tint,
    outlineColor: palette.tint,
    outlineStyle: 'solid',
    outlineWidth: sizes.hairline,
  },
  invalid: { borderColor: palette.error, outlineColor: palette.error },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
