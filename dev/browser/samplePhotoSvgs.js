// Each drawing is the content of a 1200 × 900 SVG, lying on a wooden table.
const SHADOW = 'style="filter: drop-shadow(10px 18px 16px rgba(40, 24, 8, 0.5))"';

const repeatSvg = (count, drawItem) =>
  Array.from({ length: count }, (_, index) => drawItem(index)).join('');

const drawGradient = (id, firstColor, lastColor) => `
  <linearGradient id="${id}" x2="1" y2="1">
    <stop stop-color="${firstColor}"/><stop offset="1" stop-color="${lastColor}"/>
  </linearGradient>`;

const drawTable = (lightColor, darkColor) => `
  ${drawGradient('table', lightColor, darkColor)}
  <rect width="1200" height="900" fill="url(#table)"/>
  <g fill="none" stroke="#3d2508">
    ${repeatSvg(70, (index) => `<path opacity="0.0${3 + (index % 5)}" stroke-width="${1 + (index % 3)}" d="M0 ${index * 13} q300 ${((index * 7) % 23) - 11} 600 0 t600 0"/>`)}
    ${repeatSvg(4, (index) => `<path opacity="0.25" stroke-width="3" d="M0 ${130 + index * 225} h1200"/>`)}
  </g>`;

const JACKET = `
  ${drawTable('#eadbc3', '#c9b08b')}${drawGradient('cloth', '#5f8fc6', '#294a78')}
  <g transform="rotate(-4 600 450)">
    <path ${SHADOW} fill="url(#cloth)" d="M515 150 400 190Q345 212 325 290L232 690l88 24 92-318-6 374q194 34 388 0l-6-374 92 318 88-24-93-400q-20-78-75-100L685 150Z"/>
    <path fill="#1d3557" d="M510 158q4-66 90-66t90 66q-30 62-90 78-60-16-90-78Z"/>
    <path fill="#12233c" d="M538 146q62-44 124 0-22 46-62 62-40-16-62-62Z"/>
    <g fill="none" stroke="#16304f" stroke-linecap="round">
      ${repeatSvg(6, (index) => `<path opacity="0.35" stroke-width="4" d="M414 ${290 + index * 78} q186 30 372 0"/>`)}
      <path opacity="0.5" stroke-width="4" d="M400 192q24 100 12 204M800 192q-24 100-12 204"/>
      <path stroke-width="9" d="m478 560-22 104M722 560l22 104M660 335h72"/>
      <path stroke-width="20" stroke-linecap="butt" d="m234 682 88 24M966 682l-88 24M406 762q194 34 388 0"/>
    </g>
    <path stroke="#cfd8e3" stroke-width="8" stroke-dasharray="4 3" d="M600 236v552"/>
    <path fill="none" stroke="#fff" stroke-width="2" d="M600 250q-30 20-52 62"/>
    <rect x="508" y="305" width="58" height="92" rx="6" fill="#f6f1e6" transform="rotate(16 540 310)"/>
    <rect x="592" y="238" width="16" height="44" rx="6" fill="#e8853d"/>
  </g>`;

const PARCEL = `
  ${drawTable('#8d7a68', '#54463a')}${drawGradient('card', '#ddb98a', '#b88c57')}
  <g transform="rotate(5 600 450)">
    <rect ${SHADOW} x="240" y="170" width="720" height="560" rx="8" fill="url(#card)"/>
    <path stroke="#7d5a30" stroke-width="3" d="M240 300h720"/>
    <rect x="240" y="258" width="720" height="84" fill="#9c6f3a" opacity="0.6"/>
    <rect x="520" y="390" width="380" height="290" rx="6" fill="#fbfaf6"/>
    <g fill="#23211f" font-family="sans-serif">
      <text x="546" y="442" font-size="34" font-weight="bold">RETURN</text>
      <text x="546" y="482" font-size="22">Returns Department</text>
      <text x="546" y="512" font-size="22">Dock 4, Warehouse Road</text>
      ${repeatSvg(36, (index) => `<rect x="${546 + index * 9.2}" y="545" width="${2 + ((index * index) % 7) * 0.9}" height="105"/>`)}
    </g>
    <path fill="none" stroke="#5c4122" stroke-width="9" opacity="0.7" d="M330 650v-80m-22 24 22-26 22 26M400 650v-80m-22 24 22-26 22 26M302 672h126"/>
  </g>`;

const drawShoe = (transform) => `
  <g ${SHADOW} transform="${transform}">
    <path fill="url(#mesh)" d="M10 210Q-6 90 30 22q24-10 40 14 50 60 120 0l30-36q24-4 36 22 90 100 250 136 70 18 74 62Z"/>
    <path fill="#25303a" d="M10 210Q2 150 8 110q90 20 120 104ZM470 150q104 18 110 70H440q0-44 30-70Z"/>
    <path fill="none" stroke="#fbe9d8" stroke-width="12" d="M170 205q50-70 130-90M225 208q44-52 116-66"/>
    ${repeatSvg(5, (index) => `<path stroke="#fff" stroke-width="8" stroke-linecap="round" d="m${268 + index * 32} ${36 + index * 21} -22 32"/>`)}
    ${repeatSvg(11, (index) => `<rect x="${24 + index * 48}" y="250" width="32" height="24" rx="5" fill="#25303a"/>`)}
    <path fill="#f4f1ea" d="M2 200q300 26 584 8 4 46-66 52H30Q-6 256 2 200Z"/>
  </g>`;

const SHOES = `
  ${drawTable('#d9d6cf', '#a9a59b')}${drawGradient('mesh', '#f08a4b', '#c2491f')}
  ${drawShoe('translate(290 160) rotate(-5)')}${drawShoe('translate(335 465) rotate(2)')}`;

const LAMP = `
  ${drawTable('#e3c9a0', '#b98f5c')}${drawGradient('enamel', '#4f9487', '#1f4d47')}
  <g ${SHADOW}>
    <path fill="none" stroke="#b9934a" stroke-width="20" stroke-linejoin="round" d="M500 740 380 430l270-240"/>
    <circle cx="380" cy="430" r="26" fill="#2b2b2b"/>
    <path fill="url(#enamel)" d="M340 790q0-70 160-70t160 70Z"/>
    <g transform="rotate(-32 680 190)">
      <circle cx="680" cy="380" r="48" fill="#fff6dc"/>
      <path fill="url(#enamel)" d="M640 130h80v70q110 40 120 180H520q10-140 120-180Z"/>
      <path fill="none" stroke="#e9f0ec" stroke-width="4" d="m740 378-14-44 20-26-16-38"/>
    </g>
  </g>`;

export const SAMPLE_PHOTO_SVGS = { jacket: JACKET, parcel: PARCEL, shoes: SHOES, lamp: LAMP };
