import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Row } from './Layout';

interface Props {
  label: string;
  /** The label, unless given. */
  placeholder?: string | undefined;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  trailing?: ReactNode;
}

export function SearchBar({
  label,
  placeholder = label,
  value,
  onChange,
  onSubmit,
  autoFocus,
  trailing,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.bar}>
      <Icon name="search-outline" color={colors.faint} />
      <Input
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={1.1}
      />
      {value ? (
        <IconButton look="bare" icon="close-circle" label={t('common.clear')} onPress={() => onChange('')} />
      ) : (
        trailing
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.button,
    paddingLeft: space.lg,
    paddingRight: 3,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.white,
  },
});
