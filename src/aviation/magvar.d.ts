declare module 'magvar' {
  /** `when` is a date or a decimal year. Returns the declination in degrees, east positive. */
  export function magvar(
    latitude: number,
    longitude: number,
    altitudeKm?: number,
    when?: Date | number,
  ): number;
}
