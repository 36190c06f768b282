import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { normalizeBarcode, type Barcode } from '@/core/barcode/barcode';
import { FormTextField } from '@/features/forms/fields';
import { FormSheet } from '@/features/forms/FormSheet';
import { useSchemaForm } from '@/features/forms/useSchemaForm';

export function BarcodeEntrySheet({
  onSubmit,
}: {
  onSubmit(barcode: Barcode): void;
}): ReactElement {
  const { t } = useTranslation();
  const barcodeSchema = z
    .string()
    .transform((text) => normalizeBarcode(text))
    .pipe(z.custom<Barcode>((barcode) => barcode !== null, t('scanner.invalidCode')));
  const form = useSchemaForm(z.object({ barcode: barcodeSchema }), { barcode: '' });

  return (
    <FormSheet
      title={t('scanner.typeBarcode')}
      form={form}
      saveLabel={t('scanner.lookUp')}
      onSave={async ({ barcode }) => {
        onSubmit(barcode);
        return true;
      }}
    >
      <FormTextField
        control={form.control}
        name="barcode"
        label={t('scanner.digitsLabel')}
        icon={ScanBarcode}
        inputMode="numeric"
      />
    </FormSheet>
  );
}
