import type { LatLng } from '@/domain/geo/coordinates';
import { createFakeLocation, createFix } from '@test/fakes/location';

const PUBLIC_PLAZA: LatLng = [10.6696, 122.9463];

export const previewLocation = createFakeLocation({ currentFix: createFix(PUBLIC_PLAZA) });
