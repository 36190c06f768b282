import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/design/ListRow';
import type { Option } from '@/design/OptionList';
import { OptionSheet } from '@/features/overlays/OptionSheet';
import { useSheet } from '@/features/overlays/useSheet';

interface OptionRowProps<Value> extends Pick<ListRowProps, 'title' | 'icon' | 'tone'> {
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: Value): Promise<boolean>;
}

/** Shows a setting's current option and opens a sheet to change it. */
export function OptionRow<Value extends string>({
  options,
  value,
  onSelect,
  ...rowProps
}: OptionRowProps<Value>): ReactElement {
  const { openSheet } = useSheet();
  return (
    <ListRow
      {...rowProps}
      subtitle={options.find((option) => option.value === value)?.title}
      hasChevron
      onPress={() =>
        openSheet(
          <OptionSheet
            label={rowProps.title}
            options={options}
            value={value}
            onSelect={onSelect}
          />,
        )
      }
    />
  );
}
