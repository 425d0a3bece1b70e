import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  label: string;
  options: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet of the others. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" className="gap-2">
          {options.map((option) => (
            <OptionRow
              key={option.value}
              icon={option.icon}
              label={option.label}
              isSelected={option === selectedOption}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
