import { useId, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { BrowserPhone } from '../browser/services';

export type PhoneProps = { phone: BrowserPhone };

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Readout({
  label,
  value,
  note,
  loud,
}: {
  label: string;
  value: string;
  note: string;
  loud?: boolean;
}) {
  const id = useId();
  return (
    <div className="readout" data-loud={loud}>
      <label htmlFor={id}>{label}</label>
      <output id={id} aria-live="off">
        {value}
      </output>
      <small>{note}</small>
    </div>
  );
}

type ChoiceProps<State, Field extends keyof State> = {
  label: string;
  store: StoreApi<State>;
  field: Field;
  /** Each option's label, and the value that it stands for. */
  options: Record<string, State[Field]>;
  onChange?(): void;
};

/** Radio buttons for one field of a stand-in's controls. */
export function Choice<State, Field extends keyof State>({
  label,
  store,
  field,
  options,
  onChange,
}: ChoiceProps<State, Field>) {
  const id = useId();
  const chosen = useStore(store, (state) => state[field]);

  function choose(value: State[Field]): void {
    store.setState((state) => ({ ...state, [field]: value }));
    onChange?.();
  }

  return (
    <div className="row" role="radiogroup" aria-labelledby={id}>
      <span id={id}>{label}</span>
      <div className="segments">
        {Object.entries(options).map(([name, value]) => (
          <label key={name}>
            <input
              type="radio"
              name={id}
              checked={value === chosen}
              onChange={() => choose(value)}
            />
            {name}
          </label>
        ))}
      </div>
    </div>
  );
}

export function Actions({
  label,
  actions,
}: {
  label: string;
  actions: Record<string, () => void>;
}) {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="actions">
        {Object.entries(actions).map(([name, act]) => (
          <button key={name} onClick={act}>
            {name}
          </button>
        ))}
      </div>
    </div>
  );
}
