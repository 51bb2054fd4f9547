import type {Coordinates} from './location';

/** A childless diagonal gradient, top left to bottom right, that fills its parent. */
export interface GradientProps {
  colors: readonly string[];
}

/** A view-only map that fills its parent. */
export interface ZoneMapProps {
  center: Coordinates;
  radiusM: number;
}

/** Dates are `YYYY-MM-DD` strings, so the phone's time zone cannot shift them. */
export interface DatePickerProps {
  value: string;
  minimumDate: string;
  maximumDate: string;
  locale: string;
  onChange(date: string): void;
  onDismiss(): void;
}

/** Times are wall-clock `HH:mm` strings with no date or zone. */
export interface TimePickerProps {
  value: string;
  locale: string;
  onChange(time: string): void;
  onDismiss(): void;
}
