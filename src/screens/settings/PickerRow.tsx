import { type ReactNode, useState } from 'react';

import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { SheetOption } from '../../components/sheet/SheetOption';

interface PickerRowProps<Value> {
  icon: IconName;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  renderPreview?(value: Value): ReactNode;
  onSelect(value: Value): void;
}

/** Shows a setting's value and opens a sheet to choose another. */
export function PickerRow<Value extends string>({
  icon,
  title,
  values,
  selectedValue,
  getLabel,
  renderPreview,
  onSelect,
}: PickerRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value): void {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={getLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {values.map((value) => (
          <SheetOption
            key={value}
            label={getLabel(value)}
            leading={renderPreview?.(value)}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </Sheet>
    </>
  );
}
