import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Detail } from './Text';

/** Asks once more before an act that costs money or cannot be undone. */
export function ConfirmSheet({
  text,
  confirm,
  children,
  ...sheet
}: SheetProps & { text: string; confirm: ButtonProps }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet spoken={`${sheet.title} ${text}`} {...sheet}>
      <Detail variant="body">{text}</Detail>
      {children}
      <Button icon="checkmark-circle" {...confirm} />
      <Button look="neutral" icon="arrow-undo" label={t('common.goBack')} onPress={sheet.onClose} />
    </Sheet>
  );
}
