import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { PRESSED_STYLE, SPACING, TARGET_SIZE } from '../theme.ts';
import { ChoicePressable } from './ChoicePressable.tsx';
import { FieldFrame, type FieldProps } from './FieldFrame.tsx';

interface CheckboxInputProps extends FieldProps {
  value: boolean | undefined;
  onChange(value: boolean): void;
}

/** A checkbox whose whole row is the target. */
export function CheckboxInput({ value = false, onChange, label, hint, error, isDisabled }: CheckboxInputProps) {
  return (
    <FieldFrame label={label} error={error} isLabelHidden>
      <ChoicePressable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [styles.row, (pressed || isDisabled) && PRESSED_STYLE]}
      >
        <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} color={value ? 'info' : 'muted'} size={26} />
        <View style={styles.text}>
          <Text>{label}</Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </View>
      </ChoicePressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: TARGET_SIZE },
  text: { flexShrink: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
});
