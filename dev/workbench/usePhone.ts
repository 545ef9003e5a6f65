import { useEffect, useState } from 'react';
import {
  INITIAL_SWITCHES,
  type Orientation,
  type PhoneCommand,
  type PhoneEvent,
  type Switches,
} from '../phone/protocol';

const JUST_STARTED = { orientation: 'portrait' as Orientation, gps: false, awake: false, link: '' };

/** The workbench's end of the line to the phone at `origin`. */
export function usePhone(origin: string) {
  const [frame, attach] = useState<HTMLIFrameElement | null>(null);
  const [launches, setLaunches] = useState(0);
  const [switches, setSwitches] = useState(INITIAL_SWITCHES);
  const [signs, setSigns] = useState(JUST_STARTED);

  useEffect(() => {
    function receive({ origin: sender, data }: MessageEvent<PhoneEvent>) {
      if (sender !== origin) return;
      const show = (sign: Partial<typeof signs>) => setSigns((shown) => ({ ...shown, ...sign }));
      if (data.kind === 'launch') setSigns(JUST_STARTED);
      if (data.kind === 'switches') setSwitches(data.switches);
      if (data.kind === 'orientation') show({ orientation: data.orientation });
      if (data.kind === 'link') show({ link: data.url });
      if (data.kind === 'gps' || data.kind === 'awake') show({ [data.kind]: data.on });
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [origin]);

  const send = (command: PhoneCommand) => frame?.contentWindow?.postMessage(command, origin);

  function flip(changes: Partial<Switches>) {
    setSwitches((before) => ({ ...before, ...changes }));
    send({ kind: 'flip', changes });
  }

  const restart = () => setLaunches(launches + 1);

  return { ...signs, origin, attach, launches, switches, send, flip, restart };
}
export type Phone = ReturnType<typeof usePhone>;
