import type { ReactElement, ReactNode } from 'react';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface GroupProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Group({ title, hint, children }: GroupProps): ReactElement {
  return (
    <section className="panel-card" aria-label={title}>
      <h2>{title}</h2>
      {hint && <p className="panel-hint">{hint}</p>}
      {children}
    </section>
  );
}

export function Row({ children }: { children: ReactNode }): ReactElement {
  return <div className="panel-row">{children}</div>;
}

interface ActionProps {
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function Action({ label, onPress, isPrimary, isDisabled }: ActionProps): ReactElement {
  return (
    <button
      type="button"
      className={isPrimary ? 'panel-button panel-button-primary' : 'panel-button'}
      disabled={isDisabled}
      onClick={() => onPress()}
    >
      {label}
    </button>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <label className="panel-toggle">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

interface FieldProps<Value extends string> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: Option<Value>[] }): ReactElement {
  return (
    <label className="panel-field">
      <span>{label}</span>
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}

export function TextInput({
  label,
  value,
  type = 'text',
  onChange,
}: FieldProps<string> & { type?: 'text' | 'datetime-local' }): ReactElement {
  return (
    <label className="panel-field">
      <span>{label}</span>
      <input type={type} value={value} onChange={({ target }) => onChange(target.value)} />
    </label>
  );
}

interface ItemProps {
  title: string;
  detail: string;
  iconUri?: string | null;
  children?: ReactNode;
}

export function Item({ title, detail, iconUri, children }: ItemProps): ReactElement {
  return (
    <div className="panel-item">
      {iconUri && <img src={iconUri} alt="" />}
      <div>
        <strong>{title}</strong>
        <span>{detail}</span>
      </div>
      {children}
    </div>
  );
}

export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return Object.entries<string>(labels).map(([value, label]) => ({ value: value as Value, label }));
}
