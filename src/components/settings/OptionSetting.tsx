import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '../ui/ChoiceRow';
import { Divided } from '../ui/Divided';
import { LinkRow } from '../ui/LinkRow';
import { Sheet } from '../ui/Sheet';

const SHEET_HEIGHT = 240;

interface Props<Option extends string> {
  icon: LucideIcon;
  title: string;
  options: readonly Option[];
  getLabel(option: Option): string;
  value: Option;
  onChange(option: Option): void;
}

/** A settings row that opens a sheet of radio buttons. */
export function OptionSetting<Option extends string>({
  icon,
  title,
  options,
  getLabel,
  value,
  onChange,
}: Props<Option>): ReactElement {
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon={icon}
        label={title}
        value={getLabel(value)}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={title}
          height={SHEET_HEIGHT}
          onClose={() => setSheetOpen(false)}
          renderContent={(dismiss) => (
            <View role="radiogroup" aria-label={title}>
              <Divided>
                {options.map((option) => (
                  <ChoiceRow
                    key={option}
                    role="radio"
                    label={getLabel(option)}
                    isChecked={option === value}
                    onPress={() => {
                      onChange(option);
                      dismiss();
                    }}
                  />
                ))}
              </Divided>
            </View>
          )}
        />
      )}
    </>
  );
}
