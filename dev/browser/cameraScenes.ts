import type { CameraMode } from '@/services/camera/cameraServices';

const PLATE = `
  <circle cx="600" cy="735" r="400" fill="#00000030"/>
  <circle cx="600" cy="720" r="400" fill="#F8FAFC"/>
  <circle cx="600" cy="720" r="315" fill="#EAEEF4"/>
  <ellipse cx="715" cy="610" rx="150" ry="125" fill="#FFF8E4" stroke="#E9DDBC" stroke-width="8" stroke-dasharray="14 10"/>
  <g transform="rotate(14 460 700)">
    <rect x="360" y="510" width="195" height="370" rx="98" fill="#D9985A"/>
    <path d="M395 610l125 -25M395 680l125 -25M395 750l125 -25M400 815l115 -22" stroke="#8A4B1F" stroke-width="16" stroke-linecap="round"/>
  </g>
  <path d="M640 860h0M730 820h0M790 840h0M700 915h0M600 925h0" stroke="#2F7D3B" stroke-width="115" stroke-linecap="round"/>
  <path d="M630 845h0M725 805h0M798 830h0M700 902h0M592 915h0" stroke="#4FA352" stroke-width="58" stroke-linecap="round"/>`;

const LABEL_ROWS = [
  ['Total Fat 7g', '9%'],
  ['Saturated Fat 2g', '10%'],
  ['Sodium 140mg', '6%'],
  ['Total Carbohydrate 22g', '8%'],
  ['Dietary Fiber 5g', '18%'],
  ['Protein 15g', ''],
];

const LABEL = `
  <g transform="translate(280 330)" font-family="Arial, sans-serif" font-size="36">
    <rect width="640" height="830" rx="12" fill="#FFFFFF"/>
    <text x="30" y="95" font-size="70" font-weight="bold">Nutrition Facts</text>
    <text x="30" y="170">Serving size 1 bar (55g)</text>
    <path d="M30 205h580M30 325h580" stroke="#000000" stroke-width="14"/>
    <g font-size="60" font-weight="bold">
      <text x="30" y="287">Calories</text><text x="610" y="287" text-anchor="end">210</text>
    </g>
    <text x="610" y="372" font-size="28" text-anchor="end">% Daily Value</text>
    ${LABEL_ROWS.map(
      ([nutrient, dailyValue], index) => `
      <g transform="translate(30 ${390 + index * 70})">
        <rect width="580" height="2"/>
        <text y="48">${nutrient}</text><text x="580" y="48" text-anchor="end">${dailyValue}</text>
      </g>`,
    ).join('')}
  </g>`;

const BARCODE = `
  <rect x="290" y="620" width="620" height="300" rx="16" fill="#FFFFFF"/>
  <path d="M340 770h520" stroke="#0F172A" stroke-width="210" stroke-dasharray="6 6 6 18 12 6 18 12 6 6 24 6 6 12 12 18"/>`;

function buildSceneUri(content: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600"><rect width="1200" height="1600" fill="#7A5C43"/>${content}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** The label is legible, so the server's own OCR reads it. Its figures are invented. */
export const SCENE_URIS: Record<CameraMode, string> = {
  photo: buildSceneUri(PLATE),
  label: buildSceneUri(LABEL),
  barcode: buildSceneUri(BARCODE),
};
