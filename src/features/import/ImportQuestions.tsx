import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UNITS } from '@/core/entities';
import type { ImportAnalysis } from '@/core/import/analyzeImport';
import type { ImportAnswers } from '@/core/import/planImport';
import { findProduct } from '@/core/medication/catalog';
import { Card } from '@/design/Card';
import { ChipGroup, type ChipGroupProps } from '@/design/Chip';
import { OptionList } from '@/design/OptionList';
import { Text } from '@/design/Text';
import { useFormatters } from '@/i18n/useFormatters';

interface ImportQuestionsProps {
  analysis: ImportAnalysis;
  answers: ImportAnswers;
  onChange(answers: ImportAnswers): void;
}

function QuestionCard({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {label}
      </Text>
      {children}
    </Card>
  );
}

function ChipQuestion<Value extends string | number>(props: ChipGroupProps<Value>): ReactElement {
  return (
    <QuestionCard label={props.label}>
      <ChipGroup {...props} isLabelHidden fills />
    </QuestionCard>
  );
}

/** Asks what the file leaves open, with the file's own values as the options. */
export function ImportQuestions({
  analysis,
  answers,
  onChange,
}: ImportQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatQuantity } = useFormatters();
  const { dateOrders, unitlessWeight, medicationChoices } = analysis;
  const openChoices = [...medicationChoices].filter(([, { options }]) => options.length > 1);

  return (
    <>
      {dateOrders.length > 1 && (
        <QuestionCard label={t('importer.questions.dateOrder')}>
          <OptionList
            label={t('importer.questions.dateOrder')}
            options={dateOrders.map(({ order, example }) => ({
              value: order,
              title: t(`importer.dateOrders.${order}`),
              description: example
                ? t('importer.dateExample', {
                    text: example.text,
                    date: formatDate(example.localDate),
                  })
                : undefined,
            }))}
            value={answers.dateOrder}
            onChange={(dateOrder) => onChange({ ...answers, dateOrder })}
          />
        </QuestionCard>
      )}
      {unitlessWeight !== null && (
        <ChipQuestion
          label={t('importer.questions.units')}
          options={UNITS.map((units) => ({
            value: units,
            label: formatQuantity(formatNumber(unitlessWeight, 1), t(`units.${units}`)),
          }))}
          value={answers.units}
          onChange={(units) => onChange({ ...answers, units })}
        />
      )}
      {openChoices.map(([key, { name, options }]) => (
        <ChipQuestion
          key={key}
          label={t('importer.questions.medication', { name })}
          options={options.map((option, index) => ({
            value: index,
            label: findProduct(option) ? option.brand : t('medication.custom'),
          }))}
          value={answers.medicationIndexes?.[key]}
          onChange={(index) =>
            onChange({
              ...answers,
              medicationIndexes: { ...answers.medicationIndexes, [key]: index },
            })
          }
        />
      ))}
    </>
  );
}
