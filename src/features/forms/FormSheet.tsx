import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design/Button';
import { Text } from '@/design/Text';
import { useIsLargeText } from '@/design/textSpace';
import { Sheet } from '@/features/overlays/Sheet';
import { useSheet } from '@/features/overlays/useSheet';

interface FormSheetProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  saveLabel: string;
  /** Resolves to true to close the sheet. On false the form keeps its input. */
  onSave(values: Output): Promise<boolean>;
  /** Adds a Delete button. Resolves to true to close the sheet. */
  onDelete?: () => Promise<boolean>;
  /** A caption above the Save button. With large text it scrolls with the fields. */
  footnote?: string;
  /** The field that takes the focus once the sheet is open. */
  initialFocusName?: Path<Input>;
  children: ReactNode;
}

/** A sheet with a form: it saves once for a double tap, and asks before it discards input. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  saveLabel,
  onSave,
  onDelete,
  footnote,
  initialFocusName,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const { isDirty } = useFormState({ control: form.control });
  const isLargeText = useIsLargeText();
  const isSavingOrSaved = useRef(false);

  async function saveValues(values: Output): Promise<void> {
    if (isSavingOrSaved.current) return;
    isSavingOrSaved.current = true;
    if (await onSave(values)) closeSheet();
    else isSavingOrSaved.current = false;
  }

  async function deleteEntry(): Promise<void> {
    if (await onDelete?.()) closeSheet();
  }

  const footnoteText = !!footnote && (
    <Text variant="caption" color="secondaryText" isCentered>
      {footnote}
    </Text>
  );
  const footer = (
    <>
      {!isLargeText && footnoteText}
      <Button label={saveLabel} onPress={() => void form.handleSubmit(saveValues)()} />
    </>
  );
  return (
    <Sheet
      title={title}
      hasUnsavedInput={isDirty}
      footer={footer}
      onOpened={initialFocusName && (() => form.setFocus(initialFocusName))}
    >
      {children}
      {isLargeText && footnoteText}
      {onDelete && (
        <Button
          label={t('common.delete')}
          icon={Trash}
          variant="plain"
          tone="symptom"
          isCompact
          onPress={deleteEntry}
        />
      )}
    </Sheet>
  );
}
