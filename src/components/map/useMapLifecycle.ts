import { useIsFocused, useRoute } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import type { MapViewHandle } from '@/services/map/types';

/** Outlasts a transition between screens. */
export const RELEASE_DELAY_MS = 700;
/** A screen that gains the focus is attached by then, and one that loses it is not yet detached. */
export const FOCUS_DELAY_MS = 200;
const SNAPSHOT_TIMEOUT_MS = 1500;

/** A `leaving` map is still mounted, for the transition to the `active` one. */
type MapStatus = 'active' | 'leaving' | 'released';

interface MountedMaps {
  activeMapId: string | null;
  leavingMapId: string | null;
}

/** Each native map holds its own copy of the base map, so the process keeps only these two. */
const mountedMaps = createStore<MountedMaps>(() => ({ activeMapId: null, leavingMapId: null }));

function useDelayedFocus(): boolean {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  useEffect(() => {
    if (isFocused === wasFocused) return;
    const timer = setTimeout(() => setWasFocused(isFocused), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, wasFocused]);
  return wasFocused;
}

/** A map stays mounted, also under screens without a map, until another map gains the focus. */
export function useMapLifecycle(): { status: MapStatus; isVisible: boolean } {
  const mapId = useId();
  const isFocused = useIsFocused();
  const wasFocused = useDelayedFocus();
  const isInForeground = useIsInForeground();
  const status = useStore(mountedMaps, ({ activeMapId, leavingMapId }): MapStatus => {
    if (isFocused || mapId === activeMapId) return 'active';
    return mapId === leavingMapId ? 'leaving' : 'released';
  });

  useEffect(() => {
    const { activeMapId } = mountedMaps.getState();
    if (isFocused && mapId !== activeMapId) {
      mountedMaps.setState({ activeMapId: mapId, leavingMapId: activeMapId });
    }
  }, [isFocused, mapId]);

  useEffect(() => {
    if (status !== 'leaving') return;
    const timer = setTimeout(() => mountedMaps.setState({ leavingMapId: null }), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return { status, isVisible: isFocused && wasFocused && isInForeground };
}

/**
 * Returns a picture of a released map. It stands in during a swipe back, and until the map that
 * replaces it has been drawn.
 */
export function useMapSnapshot(
  mapRef: RefObject<MapViewHandle | null>,
  status: MapStatus,
): [uri: string | undefined, clearSnapshot: () => void] {
  const navigation = useAppNavigation();
  const routeKey = useRoute().key;
  const wasFocused = useDelayedFocus();
  const hasTransitions = !useReducedMotion();
  const pendingUriRef = useRef<string>(undefined);
  const [uri, setUri] = useState<string>();
  const clearSnapshot = useCallback(() => setUri(undefined), []);

  const takeSnapshot = useEffectEvent(async () => {
    // A map that is off screen gives a black picture, and a popped screen needs none.
    const isBelowTopScreen = navigation.getState().routes.at(-2)?.key === routeKey;
    if (isBelowTopScreen && wasFocused && hasTransitions) {
      pendingUriRef.current = await mapRef.current?.takeSnapshot();
    }
  });

  useEffect(() => {
    if (status === 'released') setUri(pendingUriRef.current);
    if (status !== 'leaving') return;
    pendingUriRef.current = undefined;
    // Android rejects for a map that has not drawn yet. The land colour then stands in.
    takeSnapshot().catch(() => undefined);
  }, [status]);

  useEffect(() => {
    if (status !== 'active' || !uri) return;
    const timer = setTimeout(clearSnapshot, SNAPSHOT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, uri, clearSnapshot]);

  return [uri, clearSnapshot];
}
