export interface DatePickerProps {
  mode?: 'date' | 'time';
  /** These three are calendar dates, such as `2027-01-07`. A time has only a value, such as `09:30`. */
  value: string;
  min?: string;
  max?: string;
  title: string;
  onPick(date: string): void;
  onClose(): void;
}
