import coefficients from './coefficients.json';
import type { BikeSetup } from '../profiles/types';

const { atmosphereBar, zeroCelsiusInKelvin } = coefficients;

/** At constant volume, absolute pressure is proportional to absolute temperature. */
function convertGaugePressure(bar: number, fromC: number | null, toC: number | null): number {
  if (fromC === null || toC === null || fromC === toC) return bar;
  const ratio = (toC + zeroCelsiusInKelvin) / (fromC + zeroCelsiusInKelvin);
  return (bar + atmosphereBar) * ratio - atmosphereBar;
}

/** Returns `rideBar` unchanged unless both temperatures are set. */
export function convertToPumpPressure(rideBar: number, setup: BikeSetup): number {
  return convertGaugePressure(rideBar, setup.rideTempC, setup.pumpTempC);
}

/** Returns `pumpBar` unchanged unless both temperatures are set. */
export function convertToRidePressure(pumpBar: number, setup: BikeSetup): number {
  return convertGaugePressure(pumpBar, setup.pumpTempC, setup.rideTempC);
}
