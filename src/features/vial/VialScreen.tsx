import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseNumber } from '@/core/parseNumber';
import { calculateDrawVolume, isPositiveNumber, SYRINGES } from '@/core/vial/vialCalculation';
import { Card } from '@/design/Card';
import { ChipGroup } from '@/design/Chip';
import { Notice } from '@/design/Notice';
import { Text } from '@/design/Text';
import { TextField, type TextFieldProps } from '@/design/TextField';
import { TileRow } from '@/design/TileRow';
import { Screen } from '@/features/layout/Screen';
import { useFormatters } from '@/i18n/useFormatters';

import { VialResultCard } from './VialResultCard';
import { BetweenMarksWarning, DoseChangeWarning } from './VialWarnings';

/** Holds an amount and its unit. */
const MIN_FIELD_WIDTH = 140;
const LABEL_CHARACTER_WIDTH = 7;

/** The fields stack where a label would wrap, which would leave their boxes misaligned. */
function getMinFieldWidth(labels: string[]): number {
  return Math.max(MIN_FIELD_WIDTH, ...labels.map((label) => label.length * LABEL_CHARACTER_WIDTH));
}

/** "0" and "0." are the start of a valid amount, so they are errors only once the field is left. */
function AmountField({ value, ...props }: TextFieldProps & { value: string }): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const amount = parseNumber(value);
  const isIncomplete = value === '' || (isFocused && parseNumber(`${value}0`) === 0);
  return (
    <TextField
      value={value}
      inputMode="decimal"
      maxLength={8}
      selectTextOnFocus
      error={isIncomplete || isPositiveNumber(amount) ? undefined : t('vial.positiveNumber')}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...props}
    />
  );
}

/** Converts a prescribed dose to a syringe mark. It prefills no dose and stores nothing. */
export function VialScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatters();
  const [strengthText, setStrengthText] = useState('');
  const [doseText, setDoseText] = useState('');
  const [syringeIndex, setSyringeIndex] = useState(0);
  const input = {
    strengthMgPerMl: parseNumber(strengthText) ?? NaN,
    doseMg: parseNumber(doseText) ?? NaN,
    syringe: SYRINGES[syringeIndex],
  };
  const result = calculateDrawVolume(input);

  return (
    <Screen title={t('shell.screens.vial')}>
      <Card>
        <TileRow minTileWidth={getMinFieldWidth([t('vial.strength'), t('vial.dose')])}>
          <AmountField
            label={t('vial.strength')}
            unit={t('vial.mgPerMl')}
            value={strengthText}
            onChangeText={setStrengthText}
          />
          <AmountField
            label={t('vial.dose')}
            unit={t('units.mg')}
            value={doseText}
            onChangeText={setDoseText}
          />
        </TileRow>
        <Text variant="caption" color="secondaryText">
          {t('vial.strengthHint')}
        </Text>
        <ChipGroup
          label={t('vial.syringe')}
          options={SYRINGES.map(({ capacityMl }, index) => ({
            value: index,
            label: formatQuantity(formatNumber(capacityMl, 1), t('units.ml')),
          }))}
          value={syringeIndex}
          onChange={setSyringeIndex}
          fills
        />
      </Card>
      {result.status !== 'invalid' && <DoseChangeWarning doseMg={input.doseMg} />}
      <VialResultCard input={input} result={result} />
      <BetweenMarksWarning result={result} />
      <Notice icon={Info} message={t('vial.checkEachVial')} />
    </Screen>
  );
}
