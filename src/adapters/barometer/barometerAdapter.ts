export interface BarometerAdapter {
  isAvailable(): Promise<boolean>;
  /** Returns whether the app may read the sensor. */
  requestPermission(): Promise<boolean>;
  /** iOS reports about one sample a second. Returns a function that stops the reports. */
  watchPressure(listener: (pressureHpa: number) => void): () => void;
}
