import { DropDown, Option } from './DropDown';

/** A drop-down of a few `options`, each `{ value, label }`. */
export function OneOf({ label, options, value, invalid, onChange }) {
  const current = options.find((option) => option.value === value);
  return (
    <DropDown label={label} text={current?.label ?? 'Choose'} invalid={invalid}>
      <div role="listbox" aria-label={label}>
        {options.map((option) => (
          <Option
            key={String(option.value)}
            title={option.label}
            selected={option === current}
            onChoose={() => onChange(option.value)}
          />
        ))}
      </div>
    </DropDown>
  );
}
