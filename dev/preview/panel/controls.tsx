import type {ReactElement} from 'react';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Toggle({label, value, onChange}: ControlProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

export function Select<Value extends string>(
  props: ControlProps<Value> & {options: Value[]},
): ReactElement {
  return (
    <label>
      {props.label}
      <select value={props.value} onChange={event => props.onChange(event.target.value as Value)}>
        {props.options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
