import { useState } from 'react';
import { Modal } from 'react-native';
import type { DatePickerProps } from '@/services/device/device';
import './standIns.css';

/** The browser's own date field, in a dialog like the system's. */
export function DatePicker({ value, latest, onPick, onDismiss }: DatePickerProps) {
  const [date, setDate] = useState(value);
  return (
    <Modal transparent onRequestClose={onDismiss}>
      <div className="date-picker">
        <form action={() => onPick(date)}>
          <input
            type="date"
            required
            autoFocus
            max={latest}
            value={date}
            onChange={(event) => setDate(event.target.value)}
          />
          <button type="button" onClick={onDismiss}>
            ✕
          </button>
          <button type="submit">OK</button>
        </form>
      </div>
    </Modal>
  );
}
