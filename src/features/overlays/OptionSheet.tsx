import type { ReactElement } from 'react';

import { OptionList, type OptionListProps } from '@/design/OptionList';

import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

interface OptionSheetProps<Value> extends Omit<OptionListProps<Value>, 'onChange'> {
  /** Resolves to true to close the sheet. */
  onSelect(value: Value): Promise<boolean>;
}

/** A sheet that applies one choice at once. */
export function OptionSheet<Value extends string>({
  onSelect,
  ...listProps
}: OptionSheetProps<Value>): ReactElement {
  const { closeSheet } = useSheet();
  async function selectValue(value: Value): Promise<void> {
    if (await onSelect(value)) closeSheet();
  }
  return (
    <Sheet title={listProps.label}>
      <OptionList {...listProps} onChange={selectValue} />
    </Sheet>
  );
}
