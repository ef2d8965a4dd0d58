// Drawings of a fictional person and ID card, which the simulated camera sees.

const PORTRAIT = `
  <path d="M-190 330c0-120 70-180 190-180s190 60 190 180z" fill="#2B3FA8"/>
  <path d="M-42 90h84v66a42 42 0 0 1-84 0z" fill="#B07A52"/>
  <ellipse rx="104" ry="128" fill="#C68E63"/>
  <path d="M-110 10c-24-120 40-160 110-160s134 40 110 160c-8-44-24-70-48-86-44 24-96 26-140 16-18 18-28 42-32 70z" fill="#171B2E"/>
  <circle cx="-40" cy="4" r="10" fill="#171B2E"/>
  <circle cx="40" cy="4" r="10" fill="#171B2E"/>
  <path d="M-36 60q36 34 72 0" fill="none" stroke="#171B2E" stroke-width="9" stroke-linecap="round"/>`;

const ID_CARD = `
  <rect width="960" height="960" fill="#555A6E"/>
  <g transform="translate(-144 -144) scale(1.3)">
  <rect x="170" y="284" width="620" height="392" rx="28" fill="#F6F4EF"/>
  <path d="M170 364v-52a28 28 0 0 1 28-28h564a28 28 0 0 1 28 28v52z" fill="#1A2466"/>
  <text x="202" y="336" font-size="32" font-weight="700" fill="#FFFFFF">SAMPLE ID · NOT VALID</text>
  <rect x="202" y="396" width="190" height="248" rx="12" fill="#E6E9FA"/>
  <g transform="translate(297 499) scale(.44)">${PORTRAIT}</g>
  <g font-size="20" fill="#555A6E">
    <text x="424" y="424">Name</text><text x="424" y="508">Issued by</text><text x="424" y="592">Number</text>
  </g>
  <g font-size="30" font-weight="700" fill="#171B2E">
    <text x="424" y="460">Juan Halimbawa</text><text x="424" y="544">Office of Examples</text>
    <text x="424" y="628">0000-0000-0000</text>
  </g>
  </g>`;

const SELFIE = `
  <rect width="960" height="960" fill="#E6E9FA"/>
  <g transform="translate(480 432) scale(1.6)">${PORTRAIT}</g>
  <text x="480" y="852" text-anchor="middle" font-size="32" font-weight="700" fill="#FFFFFF">SAMPLE SELFIE</text>`;

function createSvgUri(content: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="960" font-family="sans-serif">${content}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export const SAMPLE_PHOTO_URIS = { back: createSvgUri(ID_CARD), front: createSvgUri(SELFIE) };
