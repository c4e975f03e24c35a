export const BIKE_TYPES = ['road', 'gravel', 'mtb', 'fat'] as const;
export const TIRE_SYSTEMS = ['clincher', 'tubeless', 'tubular'] as const;
export const RIM_TYPES = ['hooked', 'hookless'] as const;
export const SURFACES = ['smooth', 'rough', 'gravelFine', 'gravelCoarse', 'offroad'] as const;
export const WHEELS = ['front', 'rear'] as const;

export type BikeType = (typeof BIKE_TYPES)[number];
export type TireSystem = (typeof TIRE_SYSTEMS)[number];
export type RimType = (typeof RIM_TYPES)[number];
export type Surface = (typeof SURFACES)[number];
export type Wheel = (typeof WHEELS)[number];

/** Every input of the pressure calculation. */
export interface BikeSetup {
  bikeType: BikeType;
  tireSystem: TireSystem;
  /** Applies to clinchers only. */
  hasTube: boolean;
  /** Does not apply to tubulars. */
  rimType: RimType;
  rimInnerWidthMm: number;
  frontWidthMm: number;
  rearWidthMm: number;
  /** Rider, bike and gear, without luggage. */
  totalWeightKg: number;
  frontLuggageKg: number;
  rearLuggageKg: number;
  surface: Surface;
  wet: boolean;
  rideTempC: number | null;
  pumpTempC: number | null;
  fineTuneFrontBar: number;
  fineTuneRearBar: number;
  /** The lower of the limits printed on the tire and on the rim. */
  printedMaxBar: number | null;
}

export interface Profile extends BikeSetup {
  id: string;
  name: string;
  sortIndex: number;
  createdAt: string;
  updatedAt: string;
}

/** The BikeSetup field that holds each per-wheel input. */
export const WHEEL_FIELDS = {
  front: { width: 'frontWidthMm', luggage: 'frontLuggageKg', fineTune: 'fineTuneFrontBar' },
  rear: { width: 'rearWidthMm', luggage: 'rearLuggageKg', fineTune: 'fineTuneRearBar' },
} as const;
