import type { Switches } from '../phone/protocol';
import { Choice, Group, Lamp, Toggle } from './controls';
import { Truck } from './Truck';
import type { Phone } from './usePhone';

const SYSTEMS: Record<Switches['system'], string> = { android: 'Android', ios: 'iOS' };
const PERMISSIONS: Record<Switches['locationAccess'], string> = {
  undetermined: 'Not asked yet',
  granted: 'Precise',
  approximate: 'Approximate',
  denied: 'Denied',
  servicesOff: 'Services off',
};

export function SwitchPanel({ phone }: { phone: Phone }) {
  const { switches, flip, gps, awake, link } = phone;
  const bound = <Name extends keyof Switches>(name: Name) => ({
    value: switches[name],
    onChange: (value: Switches[Name]) => flip({ [name]: value }),
  });

  return (
    <div className="grid gap-4">
      <Group title="Phone">
        <Toggle label="Coverage" {...bound('coverage')} />
        <Toggle label="App in the foreground" {...bound('foreground')} />
        <Toggle label="Storage is full" {...bound('storageFull')} />
        <Toggle label="Navigator apps installed" {...bound('navigatorApps')} />
        <Choice label="System" options={Object.entries(SYSTEMS)} {...bound('system')} />
      </Group>
      <Group title="Location">
        <Choice
          label="Permission"
          options={Object.entries(PERMISSIONS)}
          {...bound('locationAccess')}
        />
        <Truck onMove={(point) => flip({ position: { ...point, accuracyM: 8 } })} />
      </Group>
      <Group title="What the app is doing">
        <Lamp label="Using the GPS" on={gps} />
        <Lamp label="Keeping the screen on" on={awake} />
        {link && (
          <p className="py-1 text-soft">
            Last link opened
            <output className="mt-1 block break-all rounded-lg bg-tile p-2 text-xs text-ink">
              {link}
            </output>
          </p>
        )}
      </Group>
    </div>
  );
}
