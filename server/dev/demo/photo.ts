import sharp from 'sharp';

const OPEN_DOOR_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <radialGradient id="torch"><stop stop-color="#b9b49a"/><stop offset="1" stop-color="#14181f"/></radialGradient>
  <rect width="800" height="600" fill="url(#torch)"/><rect y="500" width="800" height="100" fill="#23262b"/>
  <rect x="300" y="130" width="200" height="370" fill="#07090c"/><path d="M300 130l160 25v365l-160-20z" fill="#4c6272"/>
  <rect x="420" y="330" width="30" height="8" fill="#d9d9d9"/></svg>`;

export const OPEN_DOOR_JPEG = await sharp(Buffer.from(OPEN_DOOR_SVG)).jpeg().toBuffer();
