import { useStore } from 'zustand';

import { sheets, type Sheet } from '../browser/sheets';
import type { SmsControls } from '../standIns/sms';
import type { PhoneProps } from './kit';

function composer({
  numbers,
  text,
  close,
}: NonNullable<SmsControls['sheet']>): Sheet {
  return {
    title: 'New Message',
    body: `To ${numbers.join(', ')}`,
    quote: text,
    options: [
      { label: 'Send', primary: true, choose: () => close(true) },
      { label: 'Cancel', choose: () => close(false) },
    ],
  };
}

const takeFocus = (element: HTMLElement | null) => element?.focus();

export function Sheets({ phone }: PhoneProps) {
  const asked = useStore(sheets, (open) => open.at(-1));
  const draft = useStore(phone.sms.controls, (state) => state.sheet);
  const sheet = draft ? composer(draft) : asked;
  if (!sheet) return null;

  return (
    <div className="scrim">
      <div
        ref={takeFocus}
        tabIndex={-1}
        className="sheet"
        role="dialog"
        aria-label={sheet.title}
      >
        <h2>{sheet.title}</h2>
        <p>{sheet.body}</p>
        {sheet.quote && <blockquote>{sheet.quote}</blockquote>}
        {sheet.options.map(({ label, detail, primary, choose }) => (
          <button
            key={label}
            className={primary ? 'primary' : undefined}
            onClick={choose}
          >
            {label} {detail && <small>{detail}</small>}
          </button>
        ))}
      </div>
    </div>
  );
}
