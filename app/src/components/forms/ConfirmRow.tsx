import { useState, type ReactNode } from 'react';
import type { Tone } from '../../theme';
import { ConfirmSheet, ListRow, type IconName } from '../index';

interface Props {
  icon: IconName;
  tone?: Tone;
  label: string;
  question: string;
  consequence: string;
  busy?: boolean;
  onConfirm: () => void;
}

/** A row for an act that takes something away, the row included. It asks first. */
export function ConfirmRow({
  icon,
  tone = 'bad',
  label,
  question,
  consequence,
  busy,
  onConfirm,
}: Props): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow icon={icon} tone={tone} title={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={question}
        text={consequence}
        confirm={{ label, icon, busy, look: 'danger', onPress: onConfirm }}
      />
    </>
  );
}
