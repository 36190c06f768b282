import { useDrawerStatus } from 'expo-router/drawer';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Tully } from '@/design/coach/Tully';
import { HeaderGradient } from '@/design/HeaderGradient';
import { Icon } from '@/design/Icon';
import { Column, Divider, Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/design/tokens';
import { useMedicationSummary } from '@/features/medication/useMedicationName';
import { useCurrentMedicationQuery } from '@/features/medication/useMedications';

import { DRAWER_GROUPS } from './drawerEntries';

interface DrawerMenuProps {
  selectedName: string;
  onSelect(name: string): void;
}

function DrawerHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const summarizeMedication = useMedicationSummary();
  const { data: medication } = useCurrentMedicationQuery();
  return (
    <Row style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
      <HeaderGradient />
      <Tully width={72} />
      <Column gap="none" fills>
        <Text variant="title" color="onHeader">
          {t('common.appName')}
        </Text>
        {medication && (
          <Text variant="caption" color="onHeader" numberOfLines={2}>
            {summarizeMedication(medication)}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function DrawerMenu({ selectedName, onSelect }: DrawerMenuProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  return (
    <View role="navigation" aria-hidden={!isOpen} style={styles.menu}>
      <DrawerHeader />
      <ScrollView
        contentContainerStyle={[styles.entries, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {DRAWER_GROUPS.map((entries, groupIndex) => (
          <Fragment key={entries[0].name}>
            {groupIndex > 0 && <Divider />}
            <View>
              {entries.map(({ name, labelKey, icon, tone }) => {
                const isSelected = name === selectedName;
                return (
                  <Pressable
                    key={name}
                    role="link"
                    tabIndex={isOpen ? 0 : -1}
                    accessibilityState={{ selected: isSelected }}
                    onPress={() => onSelect(name)}
                    style={({ pressed }) => [
                      styles.entry,
                      (isSelected || pressed) && styles.selectedEntry,
                    ]}
                  >
                    <Icon icon={icon} color={tone} />
                    <Text
                      weight={isSelected ? 'bold' : 'semibold'}
                      onTint={isSelected ? 'primary' : undefined}
                    >
                      {t(labelKey)}
                    </Text>
                  </Pressable>
                );
              })}
            </View>
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  menu: { flex: 1 },
  header: { padding: spacing.lg },
  entries: { padding: spacing.md, gap: 6 },
  entry: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  selectedEntry: { backgroundColor: colors.tints.primary },
}));
