/** One choice of a select field, segmented control or row of chips. */
export interface Option<Value extends string> {
  value: Value;
  label: string;
}
