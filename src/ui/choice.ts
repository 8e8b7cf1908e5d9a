import type { LucideIcon } from 'lucide-react-native';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}
