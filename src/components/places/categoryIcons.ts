import type { IconName } from '@/components/ui/Icon';
import type { PlaceMatch } from '@/domain/places/types';

export const categoryIcons: Record<PlaceMatch['category'], IconName> = {
  attraction: 'camera',
  barangay: 'flag',
  business: 'briefcase',
  church: 'flame',
  food: 'restaurant',
  government: 'business',
  hospital: 'medkit',
  hotel: 'bed',
  junction: 'git-merge',
  mall: 'bag-handle',
  market: 'storefront',
  park: 'leaf',
  school: 'school',
  street: 'trail-sign',
  subdivision: 'home',
  terminal: 'bus',
};
