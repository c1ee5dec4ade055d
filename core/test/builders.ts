/** Valid payloads for tests. Each builder takes the fields that its test is about. */

export function buildDose(fields = {}) {
  const date = fields.date ?? fields.takenAt?.slice(0, 10) ?? '2027-01-01';
  return {
    drug: 'semaglutide',
    form: 'injection',
    productId: 'wegovy',
    doseMg: 1,
    takenAt: `${date}T13:00:00.000Z`,
    date,
    timeZone: 'America/New_York',
    site: 'armL',
    ...fields,
  };
}

export function buildPlan(fields = {}) {
  return {
    drug: 'semaglutide',
    form: 'injection',
    productId: 'wegovy',
    doseMg: 1,
    intervalDays: 7,
    lastDoseAt: '2027-01-01T13:00:00.000Z',
    activeFrom: '2027-01-01',
    ...fields,
  };
}

export function buildProfile(fields = {}) {
  return {
    sex: 'female',
    birthYear: 1987,
    heightCm: 165,
    startDate: '2027-01-01',
    startWeightKg: 90,
    goalWeightKg: 75,
    activity: 'moderate',
    ...fields,
  };
}

export function buildTargets(fields = {}) {
  return {
    kcal: 1855,
    proteinG: 108,
    carbsG: 217,
    fatG: 62,
    fiberG: 25,
    waterMl: 3150,
    computedAt: '2027-01-01T13:00:00.000Z',
    ...fields,
  };
}

export function buildMeal(fields = {}) {
  return {
    date: '2027-01-08',
    slot: 'lunch',
    name: 'Chicken salad',
    kcal: 300,
    proteinG: 30,
    carbsG: 18,
    fatG: 12,
    source: 'text',
    photoKey: null,
    libraryItemId: null,
    ...fields,
  };
}

export function buildSideEffect(fields = {}) {
  return { date: '2027-01-08', symptom: 'nausea', severity: 1, note: null, ...fields };
}
