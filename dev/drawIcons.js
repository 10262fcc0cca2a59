// Redraws the app's icon, splash logo and favicon: node dev/drawIcons.js
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const pin = (color, scale) => `
  <g transform="translate(512 512) scale(${scale})" fill="${color}">
    <path fill-rule="evenodd" d="M0-300a200 200 0 0 1 200 200C200 30 70 210 22 282a27 27 0 0 1-44 0C-70 210-200 30-200-100A200 200 0 0 1 0-300Zm0 105a95 95 0 1 0 0 190 95 95 0 0 0 0-190Z"/>
    <circle cy="-100" r="46"/>
  </g>`;

const DRAWINGS = {
  icon: `
    <linearGradient id="navy" x2="0.6" y2="1"><stop stop-color="#2750A0"/><stop offset="1" stop-color="#152C4F"/></linearGradient>
    <rect width="1024" height="1024" fill="url(#navy)"/>${pin('#FFFFFF', 1.05)}`,
  'adaptive-icon': pin('#FFFFFF', 0.75),
  logo: `<rect width="1024" height="1024" rx="290" fill="#FFFFFF"/>${pin('#1A56DB', 0.9)}`,
};

for (const [name, drawing] of Object.entries(DRAWINGS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).toFile(
    fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)),
  );
}
