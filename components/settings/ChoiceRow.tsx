import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ToneName } from '@/constants/colors';

import { SheetRow } from './SheetRow';

export interface Choice<Value> {
  value: Value;
  label: string;
  description: string;
  icon: string;
}

interface ChoiceRowProps<Value> {
  title: string;
  icon: string;
  tone: ToneName;
  /** Shown under the title of the sheet. */
  explanation?: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose?: () => void;
}

/** A row that shows the selected choice and opens a sheet of all choices. A choice applies at once. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  tone,
  explanation,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceRowProps<Value>): ReactNode {
  function renderSheet(closeSheet: () => void): ReactNode {
    function handleClose(): void {
      onClose?.();
      closeSheet();
    }

    return (
      <Sheet
        title={title}
        subtitle={explanation}
        onClose={handleClose}
        footer={<Button label="Done" onPress={handleClose} />}
      >
        <View role="radiogroup" aria-label={title}>
          <ListGroup>
            {choices.map((choice) => (
              <ListRow
                key={choice.value}
                icon={choice.icon}
                tone={choice.value === value ? tone : 'neutral'}
                title={choice.label}
                subtitle={choice.description}
                isSelected={choice.value === value}
                onPress={() => onChange(choice.value)}
              />
            ))}
          </ListGroup>
        </View>
      </Sheet>
    );
  }

  const selectedLabel = choices.find((choice) => choice.value === value)?.label;
  return <SheetRow icon={icon} tone={tone} title={title} value={selectedLabel} renderSheet={renderSheet} />;
}
