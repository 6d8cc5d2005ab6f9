import { use, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useDevice } from '../device';
import { colors, fonts, sizes } from '../theme';
import { InSheetContext } from './Sheet';

/** A bare text input. Inside a sheet it is the one that lifts the sheet above the keyboard. */
export function Input({ label, style, ...rest }: TextInputProps & { label: string }): ReactNode {
  const { SheetTextInput } = useDevice();
  const Control = use(InSheetContext) ? SheetTextInput : TextInput;
  return (
    <Control
      aria-label={label}
      placeholderTextColor={colors.faint}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, !rest.value && styles.blank, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    padding: 0,
    fontFamily: fonts.semibold,
    fontSize: 17,
    color: colors.navy,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  blank: { fontFamily: fonts.regular, fontSize: 15 },
});
