import { useState } from 'react';

import {
  Column,
  Divided,
  Icon,
  type IconName,
  MenuRow,
  Row,
  type SelectProps,
  Sheet,
  Text,
  Touchable,
} from '@/components/ui';

/** A row that shows a setting's value and opens a sheet of its options. */
export function OptionRow<Value>({
  icon,
  label,
  options,
  value,
  onChange,
}: SelectProps<Value> & { icon: IconName }) {
  const [isOpen, setIsOpen] = useState(false);

  function chooseOption(chosenValue: Value) {
    setIsOpen(false);
    onChange(chosenValue);
  }

  return (
    <>
      <MenuRow
        icon={icon}
        title={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Column role="radiogroup" aria-label={label}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.label}
                role="radio"
                aria-checked={isSelected}
                label={option.label}
                onPress={() => chooseOption(option.value)}
              >
                <Divided>
                  <Row isSpread>
                    <Text
                      variant="reading"
                      color={isSelected ? 'indigo' : 'text'}
                      isBold={isSelected}
                    >
                      {option.label}
                    </Text>
                    {isSelected && <Icon name="check" color="indigo" isHeavy />}
                  </Row>
                </Divided>
              </Touchable>
            );
          })}
        </Column>
      </Sheet>
    </>
  );
}
