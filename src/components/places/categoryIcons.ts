import type { IconName } from '@/components/ui/Icon';
import type { PlaceCategory } from '@/domain/places/types';

/** In the order in which place search offers the categories. */
export const categoryIcons: Record<PlaceCategory, IconName> = {
  mall: 'bag-handle',
  market: 'storefront',
  terminal: 'bus',
  school: 'school',
  hospital: 'medkit',
  government: 'business',
  church: 'flame',
  park: 'leaf',
  attraction: 'camera',
  barangay: 'flag',
  subdivision: 'home',
  junction: 'git-merge',
  hotel: 'bed',
  food: 'restaurant',
  business: 'briefcase',
  street: 'trail-sign',
};
