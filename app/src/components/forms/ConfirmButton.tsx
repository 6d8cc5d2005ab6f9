import { useState, type ReactNode } from 'react';
import { Button, ConfirmSheet, type ButtonProps } from '../index';

interface Props extends Omit<ButtonProps, 'onPress'> {
  question: string;
  consequence: string;
  /** The answer that acts. It is red unless it has a look of its own. */
  yes: Pick<ButtonProps, 'label' | 'look'>;
  onConfirm: (closeQuestion: () => void) => void;
  children?: ReactNode;
}

/** A button for an act that cannot be undone. It asks first. */
export function ConfirmButton({
  question,
  consequence,
  yes,
  busy,
  onConfirm,
  children,
  ...button
}: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Button look="link" {...button} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={close}
        title={question}
        text={consequence}
        confirm={{ look: 'danger', icon: button.icon, ...yes, busy, onPress: () => onConfirm(close) }}
      >
        {children}
      </ConfirmSheet>
    </>
  );
}
