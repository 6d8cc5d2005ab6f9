import { parseFrancs } from '@furasira/contract/rules/money';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatFrancs } from '../../i18n/format';
import { colors, radii, space, tones } from '../../theme';
import { Input } from '../Input';
import { Row } from '../Layout';

interface Props {
  label: string;
  value: number | undefined;
  /** On each key. Undefined while the text is not a price. */
  onChange: (priceXof: number | undefined) => void;
  /** When the box is left. */
  onDone?: () => void;
  /** Draws it as wrong even when empty. */
  invalid?: boolean;
}

/** A price in a box, edited in place. Text that is not a price stays there, marked, until it is corrected. */
export function PriceInput({ label, value, onChange, onDone, invalid }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState('');
  const [focused, setFocused] = useState(false);
  const ownText = parseFrancs(typed) === value ? typed : undefined;
  const text = value === undefined ? (ownText ?? '') : (focused && ownText) || formatFrancs(value);
  const wrong = invalid || (!focused && value === undefined && text !== '');

  return (
    <Row style={{ width: 100 * Math.min(fontScale, 1.6) }}>
      <Input
        label={label}
        value={text}
        placeholder="F"
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        aria-invalid={wrong}
        style={[styles.box, focused && styles.focused, wrong && styles.wrong]}
        onChangeText={(next) => {
          setTyped(next);
          onChange(parseFrancs(next));
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          if (value !== undefined) setTyped('');
          onDone?.();
        }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.page,
    textAlign: 'center',
    fontSize: 15,
  },
  focused: { borderColor: colors.aqua, boxShadow: `0 0 0 1px ${colors.aqua}` },
  wrong: { borderColor: tones.bad.text, boxShadow: `0 0 0 1px ${tones.bad.text}` },
});
