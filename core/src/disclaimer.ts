export const DISCLAIMER =
  'Weektide is not a medical device and gives no diagnosis or treatment. ' +
  'Always follow your prescriber.';
