import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { getCalendarDate, getClockTime, type ClockTime } from '../calendar/timeZone';

/** Assumes that no zone changes its offset and changes it back within the first interval. */
const INTERVALS_MS = [14 * millisecondsInDay, millisecondsInDay, millisecondsInHour];

/** A "wall-clock" value is a local date and time, encoded as if it were UTC. */
export interface ZoneConverter {
  isValidZone(timeZone: string): boolean;
  toWallClockMs(instantMs: number, timeZone: string): number;
  toInstantMs(wallClockMs: number, timeZone: string): number;
}

export function formatClockTime(wallClockMs: number): ClockTime {
  return new Date(wallClockMs).toISOString().slice(11, 16);
}

function floorToMultiple(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

/**
 * Intl is too slow on Hermes to call for each row. The converter samples the offset at both ends
 * of an interval, caches it, and uses a shorter interval only where the two differ.
 */
export function createZoneConverter(): ZoneConverter {
  const offsetsMs = new Map<string, number>();
  const validZones = new Set<string>();

  function sampleOffsetMs(instantMs: number, timeZone: string): number {
    const key = `${timeZone} ${instantMs}`;
    let offsetMs = offsetsMs.get(key);
    if (offsetMs === undefined) {
      const instant = new Date(instantMs);
      const wallClock = `${getCalendarDate(instant, timeZone)}T${getClockTime(instant, timeZone)}Z`;
      offsetMs = Date.parse(wallClock) - instantMs;
      offsetsMs.set(key, offsetMs);
    }
    return offsetMs;
  }

  function getOffsetMs(instantMs: number, timeZone: string): number {
    for (const intervalMs of INTERVALS_MS) {
      const startMs = floorToMultiple(instantMs, intervalMs);
      const offsetMs = sampleOffsetMs(startMs, timeZone);
      if (offsetMs === sampleOffsetMs(startMs + intervalMs, timeZone)) return offsetMs;
    }
    return sampleOffsetMs(floorToMultiple(instantMs, millisecondsInMinute), timeZone);
  }

  return {
    isValidZone(timeZone) {
      if (!validZones.has(timeZone) && Number.isNaN(getTimezoneOffset(timeZone, 0))) return false;
      validZones.add(timeZone);
      return true;
    },
    toWallClockMs: (instantMs, timeZone) => instantMs + getOffsetMs(instantMs, timeZone),
    toInstantMs(wallClockMs, timeZone) {
      const estimateMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);
      return wallClockMs - getOffsetMs(estimateMs, timeZone);
    },
  };
}
