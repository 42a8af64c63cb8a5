// English and Simplified Chinese group digits in the same way. Creating a formatter is slow on Android.
let numberFormat: Intl.NumberFormat | undefined;

export function formatNumber(value: number): string {
  numberFormat ??= new Intl.NumberFormat('en');
  return numberFormat.format(value);
}
