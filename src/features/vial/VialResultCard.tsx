import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { roundToDecimals } from '@/core/numbers';
import type { DrawVolume, VialInput, VialResult } from '@/core/vial/vialCalculation';
import { Card } from '@/design/Card';
import { Column } from '@/design/layout';
import { useAnnouncement } from '@/design/screenReader';
import { Text } from '@/design/Text';
import { useFormatters } from '@/i18n/useFormatters';

import { SyringeDrawing } from './SyringeDrawing';

const ML_DECIMAL_COUNT = 4;
const UNIT_DECIMAL_COUNT = 2;

function useMlFormatter(): (ml: number) => string {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatters();
  return (ml) => formatQuantity(formatNumber(ml, ML_DECIMAL_COUNT), t('units.ml'));
}

function Volume({ ml, units }: DrawVolume): ReactElement {
  const { t } = useTranslation();
  const formatMl = useMlFormatter();
  return (
    <>
      <Text variant="caption" color="secondaryText" isCentered>
        {t('vial.drawUpTo')}
      </Text>
      <Text variant="figure" color="dose" isCentered>
        {t('vial.units', { count: roundToDecimals(units, UNIT_DECIMAL_COUNT) })}
      </Text>
      <Text variant="heading" isCentered>
        {formatMl(ml)}
      </Text>
    </>
  );
}

function Arithmetic({ input, ml }: { input: VialInput; ml: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDose, formatDoseValue, formatQuantity } = useFormatters();
  const formatMl = useMlFormatter();
  const isExact = roundToDecimals(ml, ML_DECIMAL_COUNT) === ml;
  return (
    <Column gap="none">
      <Text variant="caption" color="secondaryText" isCentered>
        {t(isExact ? 'vial.arithmetic' : 'vial.roundedArithmetic', {
          dose: formatDose(input.doseMg),
          strength: formatQuantity(formatDoseValue(input.strengthMgPerMl), t('vial.mgPerMl')),
          volume: formatMl(ml),
        })}
      </Text>
      <Text variant="caption" color="secondaryText" isCentered>
        {t('vial.scale')}
      </Text>
    </Column>
  );
}

export function VialResultCard({
  input,
  result,
}: {
  input: VialInput;
  result: VialResult;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatMl = useMlFormatter();
  const units = result.status === 'fits' ? result.units : null;
  useAnnouncement(result.status === 'over_capacity' ? t('vial.overCapacityTitle') : undefined);
  return (
    <Card>
      <Column aria-live="polite" gap="none" justify="center" style={styles.headline}>
        {result.status === 'fits' && <Volume {...result} />}
        {result.status === 'invalid' && (
          <Text color="secondaryText" isCentered>
            {t('vial.prompt')}
          </Text>
        )}
        {result.status === 'over_capacity' && (
          <Column role="alert" gap="xs">
            <Text variant="heading" color="calories" isCentered>
              {t('vial.overCapacityTitle')}
            </Text>
            <Text isCentered>
              {t('vial.overCapacityMessage', { capacity: formatMl(input.syringe.capacityMl) })}
            </Text>
          </Column>
        )}
      </Column>
      <SyringeDrawing
        syringe={input.syringe}
        units={units}
        label={
          units === null
            ? t('vial.emptySyringe')
            : t('vial.filledSyringe', { mark: formatNumber(units, UNIT_DECIMAL_COUNT) })
        }
      />
      {result.status !== 'invalid' && <Arithmetic input={input} ml={result.ml} />}
    </Card>
  );
}

/** The height of `Volume`, so that the syringe stays still while the user types. */
const styles = StyleSheet.create({ headline: { minHeight: 88 } });
