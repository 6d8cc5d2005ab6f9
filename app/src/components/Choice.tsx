import type { ReactNode } from 'react';
import { useAccent } from '../context/preferences';
import { colors } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow, spokenRow, type RowContent } from './ListRow';
import { WithSpeaker } from './Speaker';
import { Touchable } from './Touchable';

export function RadioMark({ selected }: { selected: boolean }): ReactNode {
  const { strong } = useAccent();
  return (
    <Icon
      name={selected ? 'radio-button-on' : 'radio-button-off'}
      size={24}
      color={selected ? strong : colors.faint}
    />
  );
}

interface Props extends RowContent {
  selected: boolean;
  onSelect: () => void;
  /** Shown under the row while it is selected. */
  children?: ReactNode;
}

/** One card among several, of which one is chosen. */
export function Choice({ selected, onSelect, children, ...content }: Props): ReactNode {
  return (
    <Card selected={selected}>
      <WithSpeaker label={content.title} spoken={spokenRow(content)}>
        <Touchable role="radio" aria-checked={selected} label={content.title} onPress={onSelect}>
          <ListRow {...content} trailing={<RadioMark selected={selected} />} />
        </Touchable>
      </WithSpeaker>
      {selected && children}
    </Card>
  );
}
