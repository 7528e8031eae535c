import { useEffect } from 'react';

import type { IsoDate } from '../../src/domain/dates/iso-date';
import type { DatePickerComponent, DatePickerProps } from '../../src/services/date-picker';

/** Drives the mounted picker. Call `selectDate` and `closePicker` inside `act`. */
export interface DatePickerController {
  /** Returns null while no picker is mounted. */
  readonly getMountedProps: () => DatePickerProps | null;
  readonly selectDate: (date: IsoDate) => void;
  readonly closePicker: () => void;
}

export interface FakeDatePicker {
  readonly DatePicker: DatePickerComponent;
  readonly datePickerController: DatePickerController;
}

export function createFakeDatePicker(): FakeDatePicker {
  const mountedProps = new Set<DatePickerProps>();

  function DatePicker(props: DatePickerProps): null {
    useEffect(() => {
      mountedProps.add(props);
      return () => {
        mountedProps.delete(props);
      };
    }, [props]);
    return null;
  }

  function getMountedProps(): DatePickerProps | null {
    return [...mountedProps].at(-1) ?? null;
  }

  function requireMountedProps(): DatePickerProps {
    const props = getMountedProps();
    if (!props) throw new Error('No DatePicker is mounted');
    return props;
  }

  return {
    DatePicker,
    datePickerController: {
      getMountedProps,
      selectDate: (date) => requireMountedProps().onSelect(date),
      closePicker: () => requireMountedProps().onClose(),
    },
  };
}
