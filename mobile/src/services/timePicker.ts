/** A control that shows a time of day and lets the user change it. */
export interface TimePickerProps {
  /** "HH:mm". */
  value: string;
  onChange(value: string): void;
  accessibilityLabel: string;
}
