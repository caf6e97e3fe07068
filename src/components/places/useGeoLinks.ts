import { useEffect, useEffectEvent, useRef } from 'react';

import { usePlaceResolver } from '@/components/saved/useSavedPlaces';
import { parseLocationText } from '@/domain/places/locationText';
import { toPlainPlace } from '@/domain/places/placeMatch';
import { useAppStore, useServices, useStores } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';

/**
 * Opens a geo: link from another app as the destination. During guidance, the link waits until the
 * rider returns to Plan. For the Plan screen, which stays mounted.
 */
export function useGeoLinks(): void {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { subscribeToLinks } = useServices();
  const { dataset, placeSelection, toast } = useStores();
  const hasAddressIndex = useAppStore('dataset', (state) => state.addressIndex !== null);
  const resolvePlace = usePlaceResolver();
  const pendingLink = useRef<string | null>(null);

  function isGuiding(): boolean {
    return navigation.getState().routes.some(({ name }) => name === 'Guidance');
  }

  const openPendingLink = useEffectEvent(() => {
    const link = pendingLink.current;
    if (link === null || !hasAddressIndex || isGuiding()) return;
    pendingLink.current = null;
    const location = parseLocationText(link, dataset.getState().dataset.areas);
    navigation.navigate('Plan', undefined, { pop: true });
    if (location.kind === 'point') {
      placeSelection.getState().setPlace('to', resolvePlace(toPlainPlace(location.match)));
    } else {
      // Place search lists the matches of a name, or explains why the link has no place.
      const query = location.kind === 'address' ? location.words : link;
      navigation.navigate('PlaceSearch', { target: 'to', query });
    }
  });

  const receiveLink = useEffectEvent((link: string) => {
    // A development build is launched by a link of its own.
    if (!link.startsWith('geo:')) return;
    pendingLink.current = link;
    if (isGuiding()) {
      toast.getState().showToast({ kind: 'info', message: t('placeSearch.linkDeferred') });
    } else {
      openPendingLink();
    }
  });

  useEffect(() => subscribeToLinks((link) => receiveLink(link)), [subscribeToLinks]);
  // After a cold start, the link arrives before the index that gives its point an address.
  useEffect(() => openPendingLink(), [hasAddressIndex]);
  useEffect(() => navigation.addListener('focus', () => openPendingLink()), [navigation]);
}
