import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MS_PER_DAY, MS_PER_HOUR } from '@/core/localDate';
import { ChipGroup } from '@/design/Chip';
import { Row } from '@/design/layout';
import { Text } from '@/design/Text';
import { useServices } from '@/services/useServices';

import { listModeControls, saveDevSettings, type DevServices } from '../devSettings';
import { loadSampleLog, SAMPLE_LOG_NAMES } from '../samples/loadSampleLog';

const CLOCK_STEPS_MS: Record<string, number> = {
  '−1 day': -MS_PER_DAY,
  '+1 hour': MS_PER_HOUR,
  '+1 day': MS_PER_DAY,
  '+1 week': 7 * MS_PER_DAY,
};
const REAL_TIME = 'real time';

interface DevPanelProps {
  onClose(): void;
  /** Mounts the app again, as a launch does. */
  onRelaunch(): void;
}

interface ActionGroupProps<Name> {
  label: string;
  names: readonly Name[];
  selectedName?: Name;
  onPress(name: Name): void;
}

function ActionGroup<Name extends string>({
  label,
  names,
  selectedName,
  onPress,
}: ActionGroupProps<Name>): ReactElement {
  return (
    <ChipGroup
      label={label}
      options={names.map((name) => ({ value: name, label: name }))}
      value={selectedName}
      onChange={onPress}
    />
  );
}

export function DevPanel({ onClose, onRelaunch }: DevPanelProps): ReactElement {
  // The controls are mutable objects, which the React Compiler would memoize.
  'use no memo';
  const services = useServices() as DevServices;
  const { clock, database } = services;
  const [status, setStatus] = useState('Ready');

  async function applyChange(description: string, change: () => unknown): Promise<void> {
    setStatus(`Applying ${description}…`);
    await change();
    await saveDevSettings(services);
    setStatus(`Applied ${description}`);
  }

  function moveClock(step: string): void {
    clock.setNow(
      step === REAL_TIME ? new Date() : new Date(clock.getNow().getTime() + CLOCK_STEPS_MS[step]),
    );
    onRelaunch();
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Row justify="space-between">
        <Text variant="title">Dev panel</Text>
        <Text color="secondaryText">{status}</Text>
      </Row>
      <ActionGroup
        label="App"
        names={['close panel', 'relaunch']}
        onPress={(name) => (name === 'relaunch' ? onRelaunch() : onClose())}
      />
      <ActionGroup
        label="Sample log (replaces the current one)"
        names={SAMPLE_LOG_NAMES}
        onPress={(name) => applyChange(name, () => loadSampleLog(database, name, clock.getNow()))}
      />
      <ActionGroup
        label={`Clock: ${clock.getNow().toLocaleString()}`}
        names={[...Object.keys(CLOCK_STEPS_MS), REAL_TIME]}
        onPress={(step) => applyChange(step, () => moveClock(step))}
      />
      {listModeControls(services).map(([name, control]) => (
        <ActionGroup
          key={name}
          label={name}
          names={control.modes}
          selectedName={control.getMode()}
          onPress={(mode) => applyChange(mode, () => control.setMode(mode))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { ...StyleSheet.absoluteFill, backgroundColor: 'white' },
  content: { padding: 16, paddingVertical: 56, gap: 16 },
});
