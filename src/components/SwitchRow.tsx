import type { ReactNode } from 'react';

import { ListRow, type ListRowContent } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends ListRowContent {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
