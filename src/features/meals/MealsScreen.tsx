import { router } from 'expo-router';
import BookMarked from 'lucide-react-native/icons/book-marked';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MEAL_SLOTS, type MealSlot } from '@/core/entities';
import { sumNutrition } from '@/core/meals/nutrition';
import { calculateProteinPacing } from '@/core/meals/proteinPacing';
import { Button, IconButton } from '@/design/Button';
import { Card, ListCard } from '@/design/Card';
import { Tully } from '@/design/coach/Tully';
import { Column, Row } from '@/design/layout';
import { ListRow } from '@/design/ListRow';
import { Text } from '@/design/Text';
import { useNow, useToday } from '@/features/data/clock';
import { QueryContent } from '@/features/layout/QueryContent';
import { Screen } from '@/features/layout/Screen';
import { useSheet } from '@/features/overlays/useSheet';
import { useProfile } from '@/features/profile/useProfile';
import { WaterCard } from '@/features/water/WaterCard';

import { AddMealSheet } from './AddMealSheet';
import { DayTotalsCard } from './DayTotalsCard';
import { FrequentStrip } from './FrequentStrip';
import type { MealDay } from './loadMealData';
import { openMealSource } from './openMealSource';
import { SlotCard } from './SlotCard';
import { useMealDestination } from './useMealDestination';
import { useFrequentFoodsQuery, useMealDayQuery } from './useMealQueries';
import { WeekStrip } from './WeekStrip';

const DAY_HEIGHT = 640;

function FirstMealCard({ onAdd }: { onAdd(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Tully width={76} />
        <Column gap="none" fills>
          <Text weight="bold">{t('meals.emptyTitle')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('meals.emptyMessage')}
          </Text>
        </Column>
      </Row>
      <Button label={t('meals.add')} icon={Plus} isCompact onPress={onAdd} />
    </Card>
  );
}

function DayContent({ day, onAdd }: { day: MealDay; onAdd(slot?: MealSlot): void }): ReactElement {
  const { proteinTargetG } = useProfile();
  const hour = useNow().getHours();
  const isToday = day.localDate === useToday();
  const pacing = isToday ? calculateProteinPacing(day.meals, proteinTargetG, hour) : null;
  const frequentQuery = useFrequentFoodsQuery();
  return (
    <>
      <DayTotalsCard totals={sumNutrition(day.meals)} isTargetMetToday={pacing?.status === 'met'} />
      <QueryContent query={frequentQuery} skeletonHeight={90}>
        {(frequentFoods) =>
          frequentFoods.length > 0 ? (
            <FrequentStrip frequentFoods={frequentFoods} localDate={day.localDate} />
          ) : (
            <FirstMealCard onAdd={() => onAdd()} />
          )
        }
      </QueryContent>
      {MEAL_SLOTS.map((slot) => (
        <SlotCard key={slot} slot={slot} day={day} pacing={pacing} onAdd={() => onAdd(slot)} />
      ))}
    </>
  );
}

export function MealsScreen(): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const today = useToday();
  const { localDate: requestedDate } = useMealDestination();
  // Undefined while today is selected, so that the screen follows midnight.
  const [otherDate, setOtherDate] = useState(requestedDate === today ? undefined : requestedDate);
  const localDate = otherDate ?? today;
  const dayQuery = useMealDayQuery(localDate);
  return (
    <Screen
      title={t('shell.screens.meals')}
      actions={
        <>
          <IconButton
            icon={ChefHat}
            label={t('shell.screens.recipes')}
            onPress={() => openMealSource('/recipes', { localDate: otherDate })}
          />
          <IconButton
            icon={ScanBarcode}
            label={t('meals.scan')}
            onPress={() => openMealSource('/scanner', { localDate: otherDate })}
          />
        </>
      }
    >
      <WeekStrip
        selectedDate={localDate}
        onSelect={(date) => setOtherDate(date === today ? undefined : date)}
      />
      <QueryContent query={dayQuery} skeletonHeight={DAY_HEIGHT}>
        {(day) => (
          <DayContent
            day={day}
            onAdd={(slot) => openSheet(<AddMealSheet localDate={otherDate} slot={slot} />)}
          />
        )}
      </QueryContent>
      <ListCard>
        <ListRow
          icon={BookMarked}
          tone="protein"
          title={t('foods.title')}
          hasChevron
          onPress={() => router.push('/foods')}
        />
      </ListCard>
      <WaterCard localDate={localDate} />
    </Screen>
  );
}
