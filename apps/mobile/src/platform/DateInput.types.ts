export interface DateInputProps {
  label: string;
  /** `yyyy-mm-dd`, or null for no date. */
  value: string | null;
  placeholder: string;
  textStyle: {
    color: string;
    fontFamily: string;
    fontSize: number;
    minHeight: number;
    padding: number;
  };
  onChange(date: string | null): void;
}
