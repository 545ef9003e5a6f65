import { clsx } from 'clsx';
import { useCallback, useState } from 'react';
import type { Phone } from './usePhone';

interface Size {
  width: number;
  height: number;
}

const PHONE = { width: 390, shortest: 640, tallest: 844 };
const MARGIN = 32;
/** Tailwind's `lg`, below which the side panels are hidden. */
const DESKTOP = '(min-width: 1024px)';

const turned = ({ width, height }: Size): Size => ({ width: height, height: width });

/** Phones in their frames, scaled down together when the room is too small. */
function framed(phones: Phone[], room: Size) {
  const height = Math.min(Math.max(room.height - 2 * MARGIN, PHONE.shortest), PHONE.tallest);
  const upright = { width: PHONE.width, height };
  const sizes = phones.map(({ orientation }) =>
    orientation === 'portrait' ? upright : turned(upright),
  );
  const width = sizes.reduce((sum, size) => sum + size.width + 1.5 * MARGIN, MARGIN);
  const scale = Math.min(1, room.width / width, room.height / (height + MARGIN));
  return { sizes, transform: scale < 1 ? `scale(${scale})` : 'none' };
}

/** The page is the phone's screen, so a landscape app lies on its side, as on a real one. */
function fullPage([phone]: Phone[], room: Size) {
  const isTurned = phone?.orientation === 'landscape' && room.height > room.width;
  return {
    sizes: [isTurned ? turned(room) : room],
    transform: isTurned ? 'rotate(90deg)' : 'none',
  };
}

export function Stage({ phones, marked }: { phones: Phone[]; marked?: Phone }) {
  const [room, setRoom] = useState<Size>({ width: innerWidth, height: innerHeight });
  const measure = useCallback((stage: HTMLElement) => {
    const resizes = new ResizeObserver(() =>
      setRoom({ width: stage.clientWidth, height: stage.clientHeight }),
    );
    resizes.observe(stage);
    return () => resizes.disconnect();
  }, []);
  const { sizes, transform } = (matchMedia(DESKTOP).matches ? framed : fullPage)(phones, room);

  return (
    <main ref={measure} className="flex min-w-0 flex-1 items-center justify-center overflow-clip">
      <div className="flex shrink-0 items-center gap-12" style={{ transform }}>
        {phones.map(({ origin, launches, attach, switches }, index) => (
          <div
            key={origin}
            hidden={!sizes[index]}
            className={clsx(
              'relative overflow-clip bg-ink ring-ink lg:rounded-3xl lg:shadow-2xl lg:ring-8',
              origin === marked?.origin && 'outline-4 outline-offset-8 outline-brand lg:outline',
            )}
          >
            <iframe
              key={launches}
              ref={attach}
              title={`Phone ${index + 1}`}
              src={origin}
              allow="camera; clipboard-write"
              style={sizes[index]}
              className="bg-white"
            />
            {!switches.foreground && (
              <p className="absolute inset-0 grid place-items-center bg-night/90 text-lg text-white">
                Arriero is in the background
              </p>
            )}
          </div>
        ))}
      </div>
    </main>
  );
}
