export const PAGE_MARGIN_PT = 36;

/** The regions whose paper size is US Letter in Unicode CLDR's `measurementData`. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): { widthPt: number; heightPt: number } {
  return LETTER_REGIONS.includes(regionCode ?? '')
    ? { widthPt: 612, heightPt: 792 }
    : { widthPt: 595, heightPt: 842 };
}
