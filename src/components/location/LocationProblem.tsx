import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import type { LocationTarget } from '@/store/locationRequestStore';

import { LocationAccessSheet } from './LocationAccessSheet';

interface LocationProblemProps {
  targets: LocationTarget[];
  /** Applies to the Retry notice. */
  style?: StyleProp<ViewStyle>;
}

/** Shows why a location request for one of `targets` failed, and the way out. */
export function LocationProblem({ targets, style }: LocationProblemProps): ReactElement | null {
  const t = useTranslate();
  const failure = useAppStore('locationRequest', (state) =>
    targets.map((target) => state[target]?.failure).find(Boolean),
  );
  const retryFailures = useAppStore('locationRequest', (state) => state.retryFailures);
  const dismissFailures = useAppStore('locationRequest', (state) => state.dismissFailures);

  if (!failure) return null;
  if (failure === 'noFix') {
    return (
      <Notice
        icon="locate-outline"
        tone="warning"
        title={t('location.noFix')}
        action={{ label: t('common.retry'), onPress: () => retryFailures(targets) }}
        style={style}
      />
    );
  }
  return (
    <LocationAccessSheet
      problem={failure}
      onAccessChange={() => retryFailures(targets)}
      onClose={() => dismissFailures(targets)}
    />
  );
}
