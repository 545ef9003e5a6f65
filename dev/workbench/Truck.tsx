import { useEffect, useEffectEvent, useState } from 'react';
import type { Point } from '@arriero/core/navigation/directions';
import { lengthOf, pointAlong, ROADS, type RoadName } from '../demo/roads';
import { Choice, Toggle } from './controls';

const KM_PER_HOUR = 90;

export function Truck({ onMove }: { onMove: (point: Point) => void }) {
  const [{ road, metres }, setTrip] = useState({ road: 'Alzira → Lyon' as RoadName, metres: 0 });
  const [isDriving, setDriving] = useState(false);
  const length = lengthOf(road);

  function place(road: RoadName, metres: number) {
    setTrip({ road, metres });
    onMove(pointAlong(road, metres));
  }

  const driveASecond = useEffectEvent(() =>
    place(road, Math.min(metres + KM_PER_HOUR / 3.6, length)),
  );
  useEffect(() => {
    if (!isDriving) return;
    const engine = setInterval(driveASecond, 1000);
    return () => clearInterval(engine);
  }, [isDriving]);

  return (
    <>
      <Choice
        label="Route"
        value={road}
        options={Object.keys(ROADS).map((name) => [name, name])}
        onChange={(name) => place(name, 0)}
      />
      <Toggle label={`Drive at ${KM_PER_HOUR} km/h`} value={isDriving} onChange={setDriving} />
      <input
        type="range"
        aria-label="Distance driven"
        max={length}
        value={metres}
        onChange={({ target }) => place(road, target.valueAsNumber)}
        className="mt-1 w-full accent-ink"
      />
      <p className="text-xs tabular-nums text-soft">
        {(metres / 1000).toFixed(1)} of {Math.round(length / 1000)} km
      </p>
    </>
  );
}
