import {useEffect, useEffectEvent} from 'react';
import type {DatePickerProps} from '../../../src/services/device/datePicker';
import {systemDialog} from './systemDialog';

export function DatePicker({
  mode = 'date',
  value,
  min,
  max,
  title,
  onPick,
  onClose,
}: DatePickerProps) {
  const open = useEffectEvent(async () => {
    const date = await systemDialog<string>(`Pick a ${mode}`, answer => (
      <form action={form => answer(String(form.get('date')))}>
        <h2>{title}</h2>
        <label>
          {mode === 'date' ? 'Date' : 'Time'}{' '}
          <input
            name="date"
            type={mode}
            required
            defaultValue={value}
            min={min}
            max={max}
          />
        </label>
        <div className="buttons">
          <button>OK</button>
          <button type="button" onClick={() => answer(null)}>
            Cancel
          </button>
        </div>
      </form>
    ));
    return date ? onPick(date) : onClose();
  });

  useEffect(() => {
    open();
  }, []);

  return null;
}
