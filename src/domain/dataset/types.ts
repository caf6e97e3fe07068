export type {
  Area,
  AreaId,
  Dataset,
  FareRule,
  Landmark,
  LandmarkCategory,
  Manifest,
  ReleaseInfo,
  RouteLine,
  VehicleKind,
} from '@/api/types.gen';
