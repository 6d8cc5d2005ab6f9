import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../theme';
import { FieldError, type FieldProps } from './Field';
import { Input } from './Input';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props extends Pick<FieldProps, 'label' | 'error' | 'autoFocus'> {
  length: number;
  value: string;
  onChange: (digits: string) => void;
  onComplete?: (digits: string) => void;
  secret?: boolean;
}

/** One box a digit. A single unseen input lies over them, so pasting and SMS autofill work. */
export function CodeInput({
  label,
  length,
  value,
  onChange,
  onComplete,
  secret,
  error,
  autoFocus = true,
}: Props): ReactNode {
  return (
    <Column gap="sm">
      <View>
        <Row gap="sm" justify="center" aria-hidden>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[styles.box, index === value.length && styles.next, Boolean(error) && styles.wrong]}
            >
              <Text variant="display" allowFontScaling={false}>
                {secret && index < value.length ? '•' : value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <Input
          label={label}
          value={value}
          inputMode="numeric"
          autoComplete={secret ? 'off' : 'one-time-code'}
          secureTextEntry={secret}
          autoFocus={autoFocus}
          caretHidden
          style={styles.input}
          onChangeText={(text) => {
            const digits = text.replace(/\D/g, '').slice(0, length);
            onChange(digits);
            if (digits.length === length && digits !== value) onComplete?.(digits);
          }}
        />
      </View>
      <FieldError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    maxWidth: 64,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.strongBorder,
    backgroundColor: colors.white,
  },
  next: { borderColor: colors.blue },
  wrong: { borderColor: tones.bad.text },
  // iOS gives no touches to a view that is wholly transparent.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: colors.clear },
});
