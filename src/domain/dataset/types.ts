import type { components } from '@/api/schema';

type Schemas = components['schemas'];

export type Area = Schemas['Area'];
export type AreaId = Schemas['AreaId'];
export type Dataset = Schemas['Dataset'];
export type FareRule = Schemas['FareRule'];
export type Landmark = Schemas['Landmark'];
export type LandmarkCategory = Schemas['LandmarkCategory'];
export type Manifest = Schemas['Manifest'];
export type ReleaseInfo = Schemas['ReleaseInfo'];
export type RouteLine = Schemas['RouteLine'];
export type VehicleKind = Schemas['VehicleKind'];
