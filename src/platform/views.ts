export interface DateTimePickerProps {
  /** The accessibility label, such as "Due date". */
  label: string;
  /** Milliseconds since the Unix epoch, as are the bounds. */
  value: number;
  minimumValue?: number;
  maximumValue?: number;
  /** iOS draws the picker inline and reports each change. Android reports once, after its dialogs. */
  onChange(value: number): void;
  /** Called when Android's dialogs have closed. The parent then unmounts the picker. */
  onClose(): void;
}

export interface WebViewProps {
  url: string;
  onLoadEnd(): void;
  onError(): void;
}
