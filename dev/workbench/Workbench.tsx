import { clsx } from 'clsx';
import { useState } from 'react';
import { Sidebar } from './Sidebar';
import { Stage } from './Stage';
import { SwitchPanel } from './SwitchPanel';
import { usePhone } from './usePhone';

export interface Addresses {
  apiUrl: string;
  phoneUrls: readonly [string, string];
}

export function Workbench({ apiUrl, phoneUrls }: Addresses) {
  const first = usePhone(phoneUrls[0]);
  const second = usePhone(phoneUrls[1]);
  const [isPaired, setPaired] = useState(false);
  const [chosen, choose] = useState(first.origin);
  const phones = isPaired ? [first, second] : [first];
  const current = phones.find(({ origin }) => origin === chosen) ?? first;

  function togglePair() {
    setPaired(!isPaired);
    second.restart();
    choose(second.origin);
  }

  return (
    <div className="flex h-dvh bg-tile text-sm text-ink">
      <Sidebar apiUrl={apiUrl} onSignIn={(values) => current.send({ kind: 'signIn', values })} />
      <Stage phones={phones} marked={isPaired ? current : undefined} />
      <aside className="hidden w-72 shrink-0 flex-col gap-4 overflow-y-auto border-l border-rule bg-white p-5 lg:flex">
        {isPaired && (
          <div className="flex rounded-full bg-tile p-1">
            {phones.map((phone, index) => (
              <button
                key={phone.origin}
                aria-pressed={phone === current}
                onClick={() => choose(phone.origin)}
                className={clsx(
                  'h-8 flex-1 rounded-full font-bold',
                  phone === current && 'bg-brand',
                )}
              >
                Phone {index + 1}
              </button>
            ))}
          </div>
        )}
        {phones.map((phone) => (
          <div key={phone.origin} hidden={phone !== current}>
            <SwitchPanel phone={phone} />
          </div>
        ))}
        <div className="mt-auto grid gap-2 font-bold">
          <button
            onClick={current.restart}
            className="h-10 rounded-full border border-ink hover:bg-tile"
          >
            Restart the app
          </button>
          <button
            onClick={togglePair}
            className="h-10 rounded-full bg-ink text-white hover:bg-dusk"
          >
            {isPaired ? 'Put the second phone away' : 'Add a second phone'}
          </button>
        </div>
      </aside>
    </div>
  );
}
