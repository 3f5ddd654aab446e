export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:MM. A browser gives an empty string while it is half typed. */
  value: string;
  onChange: (value: string) => void;
}
