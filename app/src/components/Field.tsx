import { useState, type ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { useReadAloud } from '../hooks/useSpeak';
import { colors, fonts, radii, sizes, space, tones } from '../theme';
import { Icon, type IconName } from './Icon';
import { Input } from './Input';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  hint?: string | undefined;
  error?: string | false | null | undefined;
}

export function FieldError({ error }: Pick<FieldProps, 'error'>): ReactNode {
  useReadAloud(error || undefined);
  return error ? (
    <Text variant="label" role="alert" color={tones.bad.text}>
      {error}
    </Text>
  ) : null;
}

export function Field({
  label,
  icon,
  prefix,
  suffix,
  hint,
  error,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <Column style={styles.field}>
      <Text variant="label">{label}</Text>
      <Row gap="sm" style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
        {icon && <Icon name={icon} size={20} color={colors.faint} />}
        {prefix ? (
          <Text variant="strong" color={colors.faint}>
            {prefix}
          </Text>
        ) : null}
        <Input
          label={label}
          style={input.multiline && styles.multiline}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {suffix ? (
          <Text variant="strong" color={colors.faint}>
            {suffix}
          </Text>
        ) : null}
      </Row>
      <FieldError error={error} />
      {hint && !error ? <Text variant="small">{hint}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.button,
    paddingHorizontal: space.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.white,
  },
  focused: { borderColor: colors.aqua, boxShadow: `0 0 0 1px ${colors.aqua}` },
  wrong: { borderColor: tones.bad.text, boxShadow: `0 0 0 1px ${tones.bad.text}` },
  multiline: {
    minHeight: 112,
    paddingVertical: space.md,
    textAlignVertical: 'top',
    fontFamily: fonts.regular,
    fontSize: 15,
  },
});
