import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../Button.tsx';
import { Icon, type IconName } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { PRESSED_STYLE, SPACING, TARGET_SIZE } from '../theme.ts';
import { FieldFrame, type FieldProps, useInputBoxStyle } from './FieldFrame.tsx';

interface PickerFieldProps extends FieldProps {
  /** Empty or undefined while nothing is chosen. */
  valueText: string | undefined;
  icon: IconName;
  onPress(): void;
  /** Replaces the icon with a button that removes the value. */
  onClear?(): void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({ valueText, icon, onPress, onClear, ...fieldProps }: PickerFieldProps) {
  const { label, isLabelInside, isDisabled } = fieldProps;
  const t = useTranslate();
  const boxStyle = useInputBoxStyle(fieldProps);
  const text = valueText || t('common.choose');

  function openPicker(): void {
    // A text field would otherwise keep the focus, and its keyboard would cover the form after the picker closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...fieldProps}>
      <View>
        <Pressable
          role="button"
          aria-label={`${label}: ${text}`}
          disabled={isDisabled}
          onPress={openPicker}
          style={({ pressed }) => [boxStyle, styles.picker, onClear && styles.clearable, pressed && PRESSED_STYLE]}
        >
          <View style={styles.text}>
            {isLabelInside && <Text variant="caption">{label}</Text>}
            <Text color={valueText ? 'text' : 'muted'} numberOfLines={isLabelInside ? 1 : 2}>
              {text}
            </Text>
          </View>
          {!onClear && <Icon name={isDisabled ? 'lock-outline' : icon} />}
        </Pressable>
        {onClear && (
          <View style={styles.clearButton}>
            <IconButton icon="close" color="muted" label={t('common.clearField', { label })} onPress={onClear} />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: { justifyContent: 'space-between', gap: SPACING.xs, paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  clearable: { paddingRight: TARGET_SIZE },
  text: { flexShrink: 1, paddingVertical: 3 },
  clearButton: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
