import { INJECTION_SITES, type Dose, type InjectionSite } from '../records/medication';
import { findLatestDose } from './doseHistory';

export const SITE_NAMES: Record<InjectionSite, string> = {
  armL: 'Left arm',
  armR: 'Right arm',
  thighL: 'Left thigh',
  thighR: 'Right thigh',
  abdL: 'Left abdomen',
  abdR: 'Right abdomen',
};

export function findLatestDoseAtSite(doses: Dose[], site: InjectionSite): Dose | undefined {
  return findLatestDose(doses.filter((dose) => dose.site === site));
}

/** Returns the least recently used site. Unused sites come first; ties follow `INJECTION_SITES`. */
export function getSuggestedSite(doses: Dose[]): InjectionSite {
  const usages = INJECTION_SITES.map((site) => {
    const dose = findLatestDoseAtSite(doses, site);
    return { site, lastUsedMs: dose ? Date.parse(dose.takenAt) : -Infinity };
  });
  return usages.reduce((oldest, usage) => (usage.lastUsedMs < oldest.lastUsedMs ? usage : oldest))
    .site;
}
