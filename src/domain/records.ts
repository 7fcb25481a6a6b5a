import type { Assessment, Health, Measurement, Tree, User } from '@/services/api/generated';

export type * from '@/services/api/generated';

export type UnitSystem = User['units'];
export type TreeStatus = Tree['status'];
export type Exposure = Assessment['exposure'];
export type MeasurementSource = Measurement['source'];
export type Priority = Health['priority'];
