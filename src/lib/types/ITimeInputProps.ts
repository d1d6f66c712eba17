export interface ITimeInputProps {
  label: string;
  /** Wall-clock minutes after midnight, 0–1439. */
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
  onSubmit?: () => void;
}
