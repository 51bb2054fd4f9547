import {type TimeZone, useListTimeZonesQuery} from '../../api/generatedApi';
import {findTimeZone} from './timeZones';

/** Undefined while the list loads, and for a `name` that it does not contain. */
export function useTimeZone(name: string): TimeZone | undefined {
  const {data: zones = []} = useListTimeZonesQuery();
  return findTimeZone(zones, name);
}
