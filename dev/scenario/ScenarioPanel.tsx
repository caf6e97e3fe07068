import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Hint } from '@/components/ui/Hint';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { LocationAccess } from '@/services/location/types';
import { spacing } from '@/theme/metrics';

import { previewConnectivity } from '../previewConnectivity';
import { ChoiceField, SwitchField } from './ScenarioFields';
import { scenarioStore, type ScenarioSettings } from './scenarioStore';

const PLAYBACK_RATES = [1, 5, 10, 30].map((value) => ({ value, label: `${value}×` }));

const ACCESS_CHOICES: { value: LocationAccess; label: string }[] = [
  { value: 'granted', label: 'Granted' },
  { value: 'permissionDenied', label: 'Denied' },
  { value: 'servicesOff', label: 'Services off' },
  { value: 'approximate', label: 'Approximate' },
];

const RECEPTION_CHOICES: { value: ScenarioSettings['reception']; label: string }[] = [
  { value: 'exact', label: 'Exact' },
  { value: 'jumping', label: 'Jumping' },
  { value: 'weak', label: 'Weak' },
  { value: 'unusable', label: 'Unusable' },
];

function RiderControls(): ReactElement {
  const { option, isPlaying, playbackRate, reception, isOffRoute, playOverrun } =
    useStore(scenarioStore);
  if (!option) return <Hint text="Start guidance in the app to play a trip." />;
  return (
    <>
      <Button
        isCompact
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause trip' : 'Play trip'}
        onPress={() => scenarioStore.setState({ isPlaying: !isPlaying })}
      />
      <ChoiceField
        label="Speed"
        choices={PLAYBACK_RATES}
        value={playbackRate}
        onChange={(value) => scenarioStore.setState({ playbackRate: value })}
      />
      <ChoiceField
        label="GPS fixes"
        choices={RECEPTION_CHOICES}
        value={reception}
        onChange={(value) => scenarioStore.setState({ reception: value })}
      />
      <SwitchField
        label="Go off route"
        value={isOffRoute}
        onChange={(value) => scenarioStore.setState({ isOffRoute: value })}
      />
      <View style={layoutStyles.wrappingRow}>
        <Button isCompact variant="neutral" label="Wrong way" onPress={() => playOverrun('from')} />
        <Button
          isCompact
          variant="neutral"
          label="Miss drop-off"
          onPress={() => playOverrun('to')}
        />
      </View>
    </>
  );
}

/** Drives the preview's stand-ins from outside the app. */
export function ScenarioPanel(): ReactElement {
  const access = useStore(scenarioStore, (state) => state.access);
  const hasSignal = useStore(scenarioStore, (state) => state.hasSignal);
  const isOnline = useStore(previewConnectivity, (state) => state.isOnline);
  return (
    <Card role="complementary" aria-label="Scenario" style={styles.panel}>
      <AppText variant="header">Scenario</AppText>
      <RiderControls />
      <Divider />
      <SwitchField
        label="Lose the signal"
        value={!hasSignal}
        onChange={(value) => scenarioStore.setState({ hasSignal: !value })}
      />
      <SwitchField
        label="Go offline"
        value={!isOnline}
        onChange={(value) => previewConnectivity.setState({ isOnline: !value })}
      />
      <ChoiceField
        label="Location access"
        choices={ACCESS_CHOICES}
        value={access}
        onChange={(value) => scenarioStore.setState({ access: value })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { width: 280, gap: spacing.md, padding: spacing.gutter },
});
